import { useMemo } from 'react';
import { compareByLocale } from '../domain/compareText';
import type { Keyword } from '../domain/keyword';
import { getKeywordIds } from '../domain/notebook';
import { useTreeStore } from './useTreeStore';

function sortByName(keywords: Iterable<Keyword>): Keyword[] {
  return [...keywords].sort((left, right) => compareByLocale(left.name, right.name));
}

export function useAllKeywords(): Keyword[] {
  const keywordsById = useTreeStore(({ notebook }) => notebook.keywordsById);
  return useMemo(() => sortByName(keywordsById.values()), [keywordsById]);
}

export function useNodeKeywords(nodeId: string): Keyword[] {
  const keywordsById = useTreeStore(({ notebook }) => notebook.keywordsById);
  const keywordIds = useTreeStore(({ notebook }) => getKeywordIds(notebook, nodeId));
  return useMemo(
    () => sortByName(keywordIds.flatMap((keywordId) => keywordsById.get(keywordId) ?? [])),
    [keywordIds, keywordsById],
  );
}
