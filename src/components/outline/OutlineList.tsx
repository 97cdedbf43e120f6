import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type ListRenderItem } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useScrollToIndex } from '../../hooks/useScrollToIndex';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { EmptyPlaceholder } from '../feedback/EmptyPlaceholder';
import type { OutlineRowData } from './listOutlineRows';

// The list scrolls to the current row only when more rows than this precede it.
const ROWS_ABOVE_CURRENT = 5;

interface OutlineListProps {
  rows: readonly OutlineRowData[];
  rowHeight: number;
  /** The list opens scrolled to this row. Later changes do not scroll it. */
  currentRowIndex: number;
  renderRow: ListRenderItem<OutlineRowData>;
}

export function OutlineList({
  rows,
  rowHeight,
  currentRowIndex,
  renderRow,
}: OutlineListProps): ReactElement {
  const colors = useColorTokens();
  const windowHeight = useWindowDimensions().height;
  const { scrollToIndex, listProps } = useScrollToIndex<OutlineRowData>();
  const [topRowIndex] = useState(Math.max(0, currentRowIndex - ROWS_ABOVE_CURRENT));
  // FlatList leaves the rows before initialScrollIndex blank until its first scroll event, which a
  // list that fits on the screen never receives.
  const [usesInitialScrollIndex] = useState(rows.length * rowHeight > windowHeight);

  useEffect(() => {
    if (!usesInitialScrollIndex && topRowIndex > 0) scrollToIndex(topRowIndex, 0);
  }, [usesInitialScrollIndex, topRowIndex, scrollToIndex]);

  return (
    <FlatList
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.node?.id ?? ''}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={usesInitialScrollIndex ? topRowIndex : 0}
      initialNumToRender={18}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<EmptyPlaceholder icon={SearchX} title={SEARCH_STRINGS.noResults} />}
      style={[styles.list, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginTop: SPACING_SCALE.md, borderRadius: CORNER_RADII.card },
});
