import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { toggleSetMember } from '../../domain/toggleSetMember';
import { useAllKeywords } from '../../hooks/useKeywords';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { getKeywordHue, HUES } from '../../theme/hues';
import { Chip, CHIP_BAR_PROPS } from '../controls/Chip';

interface KeywordFilterBarProps {
  selectedIds?: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function KeywordFilterBar({
  selectedIds = [],
  onChange,
}: KeywordFilterBarProps): ReactElement | null {
  const keywords = useAllKeywords();
  // Keywords that were selected on arrival come first, so an active filter is never off screen.
  const [leadingIds] = useState(selectedIds);
  const orderedKeywords = useMemo(
    () => [
      ...keywords.filter(({ id }) => leadingIds.includes(id)),
      ...keywords.filter(({ id }) => !leadingIds.includes(id)),
    ],
    [keywords, leadingIds],
  );
  if (keywords.length === 0) return null;

  return (
    <FlatList
      {...CHIP_BAR_PROPS}
      data={orderedKeywords}
      initialNumToRender={5}
      windowSize={3}
      ListHeaderComponent={
        <Chip
          text={SEARCH_STRINGS.allKeywords}
          hue={HUES.blue}
          isSelected={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
      }
      renderItem={({ item: { id, name } }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Chip
            text={name}
            hue={getKeywordHue(id)}
            icon={isSelected ? Check : 'dot'}
            isSelected={isSelected}
            onPress={() => onChange([...toggleSetMember(selectedIds, id)])}
          />
        );
      }}
    />
  );
}
