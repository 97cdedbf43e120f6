import { v4 as createUuid } from 'uuid';
import {
  getKeywordNameKey,
  MAX_KEYWORD_LENGTH,
  normalizeKeywordName,
  type Keyword,
  type NodeKeyword,
} from './keyword';
import type { Notebook, NotebookChange } from './notebook';

export class InvalidKeywordNameError extends Error {
  constructor(length: number) {
    super(`keyword name length ${length} is outside the range 1 to ${MAX_KEYWORD_LENGTH}`);
  }
}

function parseKeywordName(input: string): string {
  const name = normalizeKeywordName(input);
  if (name === '' || name.length > MAX_KEYWORD_LENGTH) {
    throw new InvalidKeywordNameError(name.length);
  }
  return name;
}

function findKeywordByName(notebook: Notebook, name: string): Keyword | undefined {
  const nameKey = getKeywordNameKey(name);
  return [...notebook.keywordsById.values()].find(
    (keyword) => getKeywordNameKey(keyword.name) === nameKey,
  );
}

function listKeywordLinks(notebook: Notebook, keywordId: string): NodeKeyword[] {
  const links: NodeKeyword[] = [];
  notebook.keywordIdsByNodeId.forEach((keywordIds, nodeId) => {
    if (keywordIds.includes(keywordId)) links.push({ nodeId, keywordId });
  });
  return links;
}

export function countNodesByKeywordId(notebook: Notebook): Map<string, number> {
  const nodeCounts = new Map<string, number>();
  for (const keywordIds of notebook.keywordIdsByNodeId.values()) {
    for (const keywordId of keywordIds) {
      nodeCounts.set(keywordId, (nodeCounts.get(keywordId) ?? 0) + 1);
    }
  }
  return nodeCounts;
}

export function planKeywordAddition(
  notebook: Notebook,
  nodeIds: readonly string[],
  input: string,
): NotebookChange {
  const name = parseKeywordName(input);
  const keyword = findKeywordByName(notebook, name) ?? { id: createUuid(), name };
  const nodeKeywords = nodeIds.map((nodeId) => ({ nodeId, keywordId: keyword.id }));
  return { saved: { keywords: [keyword], nodeKeywords } };
}

export function planKeywordDeletion(notebook: Notebook, keyword: Keyword): NotebookChange {
  return { removed: { keywords: [keyword], nodeKeywords: listKeywordLinks(notebook, keyword.id) } };
}

/** Renaming to the name of another keyword merges into that keyword. */
export function planKeywordRename(
  notebook: Notebook,
  keyword: Keyword,
  input: string,
): NotebookChange {
  const name = parseKeywordName(input);
  const mergeTarget = findKeywordByName(notebook, name);
  if (mergeTarget === undefined || mergeTarget.id === keyword.id) {
    return { saved: { keywords: [{ ...keyword, name }] } };
  }

  const links = listKeywordLinks(notebook, keyword.id);
  return {
    removed: { keywords: [keyword], nodeKeywords: links },
    saved: { nodeKeywords: links.map(({ nodeId }) => ({ nodeId, keywordId: mergeTarget.id })) },
  };
}
