import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { GuideLineRow } from '../../components/layout/GuideLineRow';
import { AppText } from '../../components/text/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePagePadding } from '../../hooks/usePagePadding';
import type { SearchResults } from '../../hooks/useSearchResults';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { ResultRow } from './ResultRow';

const PENDING_RESULTS: SearchResults = { query: '', terms: [], entries: [], isComplete: false };

interface ResultListProps {
  results: SearchResults | null;
}

export const ResultList = memo(function ResultList({ results }: ResultListProps): ReactElement {
  const { query, terms, entries, isComplete } = results ?? PENDING_RESULTS;
  const resultCount = isComplete ? SEARCH_STRINGS.formatResultCount(entries.length) : null;
  const hasNoMatches = isComplete && entries.length === 0;
  useAnnouncement(resultCount);

  const heading = (
    <GuideLineRow kind="heading" hasLineAbove={false} hasLineBelow={entries.length > 0}>
      <AppText variant="heading">{resultCount ?? SEARCH_STRINGS.searching}</AppText>
    </GuideLineRow>
  );
  return (
    <FlatList
      data={entries}
      // Rows hold no state, and reusing them by index is cheaper than remounting on each keystroke.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item, index }) => (
        <ResultRow entry={item} query={query} terms={terms} isLast={index === entries.length - 1} />
      )}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={hasNoMatches ? null : heading}
      ListEmptyComponent={
        hasNoMatches ? (
          <EmptyPlaceholder
            icon={SearchX}
            title={SEARCH_STRINGS.noResults}
            message={SEARCH_STRINGS.noResultsHint}
          />
        ) : null
      }
      contentContainerStyle={usePagePadding()}
    />
  );
});
