import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { SearchFilters } from '../../domain/search/searchFilters';
import { useAppStores } from '../../hooks/useAppStores';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppScreenProps } from '../AppRouteParams';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';

function hasAnyFilter({ keywordIds = [], ...otherFilters }: SearchFilters): boolean {
  return keywordIds.length > 0 || Object.values(otherFilters).some(Boolean);
}

export function SearchScreen({ route }: AppScreenProps<'Search'>): ReactElement {
  const { folderId, keywordIds: initialKeywordIds } = route.params;
  const { searchActions } = useAppStores();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({ keywordIds: initialKeywordIds });
  const hasCriteria = query.trim() !== '' || hasAnyFilter(filters);
  // Searching pauses while a result is open, so it does not compete with typing there.
  const isFocused = useIsFocused();
  const results = useSearchResults(query, filters, hasCriteria && isFocused);

  useSlicedResult(isFocused ? searchActions.prepareIndex : null);

  return (
    <ScreenFrame>
      <ScreenHeader title={SEARCH_STRINGS.title} />
      <View style={styles.field}>
        <SearchField
          autoFocus={initialKeywordIds === undefined}
          label={SEARCH_STRINGS.searchNotes}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FilterBar filters={filters} currentFolderId={folderId} onChange={setFilters} />
      {hasCriteria ? (
        <ResultList results={results} />
      ) : (
        <PageScrollView>
          <EmptyPlaceholder
            icon={Search}
            title={SEARCH_STRINGS.idleTitle}
            message={SEARCH_STRINGS.idleHint}
          />
        </PageScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING_SCALE.xs },
});
