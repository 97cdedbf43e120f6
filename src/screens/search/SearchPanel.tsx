import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { DeferredMount } from '../../components/layout/DeferredMount';
import { PageScrollView } from '../../components/layout/PageScrollView';
import type { SearchFilters } from '../../domain/search/searchFilters';
import type { FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';

interface SearchPanelProps {
  folderId: FolderId;
  initialKeywordIds?: readonly string[];
}

function hasAnyFilter({ keywordIds = [], ...otherFilters }: SearchFilters): boolean {
  return keywordIds.length > 0 || Object.values(otherFilters).some(Boolean);
}

export function SearchPanel({ folderId, initialKeywordIds }: SearchPanelProps): ReactElement {
  const { searchActions } = useAppStores();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({ keywordIds: initialKeywordIds });
  const hasCriteria = query.trim() !== '' || hasAnyFilter(filters);
  // Mounting the list must not delay the first keystroke.
  const showsResults = useDeferredValue(hasCriteria);
  // Searching pauses while a result is open, so it does not compete with typing there.
  const isFocused = useIsFocused();
  const results = useSearchResults(query, filters, hasCriteria && isFocused);
  const isSearching = hasCriteria && !(results?.query === query && results.isComplete);

  useSlicedResult(isFocused && !isSearching ? searchActions.prepareIndex : null);

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus={initialKeywordIds === undefined}
          label={SEARCH_STRINGS.searchNotes}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <DeferredMount>
        <FilterBar filters={filters} currentFolderId={folderId} onChange={setFilters} />
        {showsResults ? (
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
      </DeferredMount>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING_SCALE.xs },
});
