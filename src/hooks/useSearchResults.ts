import { useCallback } from 'react';
import { parseSearchTerms } from '../domain/search/foldText';
import type { SearchEntry } from '../domain/search/searchEntry';
import type { SearchFilters } from '../domain/search/searchFilters';
import { useAppStores } from './useAppStores';
import { useSlicedResult, type SlicedComputation } from './useSlicedResult';

export interface SearchResults {
  readonly query: string;
  readonly terms: readonly string[];
  readonly entries: readonly SearchEntry[];
  /** False while `entries` holds only the first page. */
  readonly isComplete: boolean;
}

/** `filters` must be memoized. While disabled, the hook keeps returning its last results. */
export function useSearchResults(
  query: string,
  filters: SearchFilters,
  isEnabled: boolean,
): SearchResults | null {
  const { searchActions } = useAppStores();
  const computeResults = useCallback<SlicedComputation<SearchResults>>(
    async (slicer, publishPartialResult) => {
      // The keystroke's frame is drawn before the search starts.
      await slicer.yieldToUi();
      const terms = parseSearchTerms(query);
      const onFirstPage = (entries: readonly SearchEntry[]): void =>
        publishPartialResult({ query, terms, entries, isComplete: false });
      return {
        query,
        terms,
        entries: await searchActions.runSearch({ terms, filters, slicer, onFirstPage }),
        isComplete: true,
      };
    },
    [searchActions, query, filters],
  );
  return useSlicedResult(isEnabled ? computeResults : null);
}
