import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip, CHIP_BAR_PROPS } from '../../components/controls/Chip';
import { KeywordFilterBar } from '../../components/keywords/KeywordFilterBar';
import type { SearchFilters } from '../../domain/search/searchFilters';
import type { FolderId } from '../../domain/treeNode';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { HUES } from '../../theme/hues';

interface FilterBarProps {
  filters: SearchFilters;
  currentFolderId: FolderId;
  onChange: (filters: SearchFilters) => void;
}

export const FilterBar = memo(function FilterBar({
  filters,
  currentFolderId,
  onChange,
}: FilterBarProps): ReactElement {
  function renderChip<Name extends keyof SearchFilters>(
    icon: LucideIcon,
    text: string,
    name: Name,
    enabledValue: SearchFilters[Name],
  ): ReactElement {
    const isSelected = filters[name] === enabledValue;
    return (
      <Chip
        text={text}
        icon={icon}
        hue={isSelected ? HUES.blue : undefined}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : enabledValue })}
      />
    );
  }

  return (
    <>
      <ScrollView {...CHIP_BAR_PROPS}>
        {currentFolderId !== null &&
          renderChip(Folder, SEARCH_STRINGS.onlyThisFolder, 'folderId', currentFolderId)}
        {renderChip(Circle, SEARCH_STRINGS.hasUncheckedItems, 'hasUncheckedItems', true)}
        {renderChip(CircleCheck, SEARCH_STRINGS.hasCheckedItems, 'hasCheckedItems', true)}
        {renderChip(ImageIcon, SEARCH_STRINGS.hasPicture, 'hasPicture', true)}
      </ScrollView>
      <KeywordFilterBar
        selectedIds={filters.keywordIds}
        onChange={(keywordIds) => onChange({ ...filters, keywordIds })}
      />
    </>
  );
});
