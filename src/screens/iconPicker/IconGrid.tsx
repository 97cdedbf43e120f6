import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { usePagePadding } from '../../hooks/usePagePadding';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { CONTENT_COLUMN } from '../../theme/layoutTokens';
import { IconGridRow } from './IconGridRow';
import { listIconRows } from './listIconRows';

interface IconGridProps {
  header: ReactElement;
  query: string;
  color: string;
  selectedId: string | null;
  onSelect: (iconId: string) => void;
}

export function IconGrid({
  header,
  query,
  color,
  selectedId,
  onSelect,
}: IconGridProps): ReactElement {
  const columnCount = useWindowDimensions().width >= CONTENT_COLUMN.maxWidth ? 12 : 6;
  // Drawing the icons must not delay the transition, typing or a drag in the colour picker.
  const deferredQuery = useDeferredValue<string | null>(query, null);
  const deferredColor = useDeferredValue(color);
  const rows = useMemo(
    () => (deferredQuery === null ? [] : listIconRows(deferredQuery, columnCount)),
    [deferredQuery, columnCount],
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.iconIds.join()}
      renderItem={({ item: row }) => (
        <IconGridRow
          row={row}
          columnCount={columnCount}
          color={deferredColor}
          selectedId={row.iconIds.find((iconId) => iconId === selectedId)}
          onSelect={onSelect}
        />
      )}
      windowSize={3}
      maxToRenderPerBatch={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        deferredQuery === null ? null : (
          <EmptyPlaceholder icon={SearchX} title={SEARCH_STRINGS.noResults} />
        )
      }
      contentContainerStyle={usePagePadding()}
    />
  );
}
