import { useDeferredValue, useMemo, useState } from 'react';
import type { MatchRange } from '../../../components/text/MarkedText';
import { findMatchRanges } from '../../../domain/search/findMatchRanges';
import { foldText, parseSearchTerms } from '../../../domain/search/foldText';
import type { TextRange } from '../../../domain/textRange';

export const MAX_MATCH_COUNT = 500;

export interface FindProps {
  /** Null while the find bar is closed. */
  findQuery: string | null;
  onFindQueryChange: (query: string | null) => void;
}

export interface FindState {
  readonly matchRanges: readonly MatchRange[];
  readonly currentMatch: TextRange | undefined;
  readonly currentIndex: number;
  stepToMatch: (offset: -1 | 1) => void;
}

/** The query as a phrase where the text has it; otherwise its separate terms, as in search. */
function findQueryMatches(text: string, query: string): TextRange[] {
  const terms = parseSearchTerms(query);
  const phraseMatches =
    terms.length > 1 ? findMatchRanges(text, [foldText(query.trim())], MAX_MATCH_COUNT) : [];
  return phraseMatches.length > 0 ? phraseMatches : findMatchRanges(text, terms, MAX_MATCH_COUNT);
}

export function useFindInNote(text: string, { findQuery }: FindProps): FindState {
  const query = useDeferredValue(findQuery ?? '');
  const matches = useMemo(() => findQueryMatches(text, query), [text, query]);
  const [step, setStep] = useState({ query, index: 0 });
  const currentIndex = step.query === query && step.index < matches.length ? step.index : 0;
  const matchRanges = useMemo(
    () => matches.map((match, index) => ({ ...match, isCurrent: index === currentIndex })),
    [matches, currentIndex],
  );

  return {
    matchRanges,
    currentMatch: matches[currentIndex],
    currentIndex,
    stepToMatch: (offset) =>
      setStep({ query, index: (currentIndex + offset + matches.length) % matches.length }),
  };
}
