import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { KeywordFilterBar } from '../../components/keywords/KeywordFilterBar';
import { AppText } from '../../components/text/AppText';
import type { FolderId } from '../../domain/treeNode';
import { useColorTokens } from '../../hooks/useColorTokens';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { CORNER_RADII, ICON_SIZES, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppNavigation } from '../AppRouteParams';

interface SearchLauncherProps {
  folderId: FolderId;
}

/** Looks like the search screen's field and chips, and opens that screen. */
export const SearchLauncher = memo(function SearchLauncher({
  folderId,
}: SearchLauncherProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const colors = useColorTokens();
  const openSearch = (keywordIds?: string[]): void =>
    navigation.navigate('Search', { folderId, keywordIds });
  return (
    <View>
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <TouchTarget
          label={SEARCH_STRINGS.searchNotes}
          style={styles.placeholder}
          onPress={() => openSearch()}
        >
          <Search size={ICON_SIZES.field} color={colors.secondaryLabel} />
          <AppText tone="secondaryLabel" numberOfLines={1} style={styles.placeholderText}>
            {SEARCH_STRINGS.searchNotes}
          </AppText>
        </TouchTarget>
        <IconButton
          icon={ListFilter}
          label={SEARCH_STRINGS.filters}
          size={ICON_SIZES.field}
          color={colors.secondaryLabel}
          onPress={() => openSearch([])}
        />
      </View>
      <KeywordFilterBar
        onChange={(keywordIds) => keywordIds.length > 0 && openSearch(keywordIds)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING_SCALE.xs,
    padding: 1,
    borderRadius: CORNER_RADII.field,
  },
  placeholder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingStart: SPACING_SCALE.md,
  },
  placeholderText: { flex: 1 },
});
