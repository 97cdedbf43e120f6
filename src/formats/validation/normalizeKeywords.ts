import {
  getKeywordNameKey,
  MAX_KEYWORD_LENGTH,
  normalizeKeywordName,
  type Keyword,
  type NodeKeyword,
} from '../../domain/keyword';
import type { NotebookRecords } from '../../domain/notebookRecords';
import { truncateText } from '../../domain/textRange';
import { forEachInSlices } from '../../domain/timeSlicer';
import type { TreeNode } from '../../domain/treeNode';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { ImportRejectedError } from '../importTypes';
import type { ImportContext } from '../readerTypes';

type KeywordRecords = Omit<NotebookRecords, 'nodes'>;

/** Keeps the first keyword of each name, and drops blank names and dangling or repeated links. */
export async function normalizeKeywords(
  records: KeywordRecords,
  nodesById: ReadonlyMap<string, TreeNode>,
  { slicer, warningLog }: ImportContext,
): Promise<KeywordRecords> {
  const keywordsByNameKey = new Map<string, Keyword>();
  const unifiedIds = new Map<string, string>();
  await forEachInSlices(records.keywords, slicer, ({ id, name: sourceName }) => {
    if (unifiedIds.has(id)) throw new ImportRejectedError(IMPORT_REJECTIONS.formatDuplicateId(id));
    const fullName = normalizeKeywordName(sourceName);
    if (fullName === '') return;
    const name = truncateText(fullName, MAX_KEYWORD_LENGTH).trimEnd();
    if (name !== fullName) warningLog.addWarning('longKeyword', fullName);
    const nameKey = getKeywordNameKey(name);
    const keyword = keywordsByNameKey.get(nameKey) ?? { id, name };
    keywordsByNameKey.set(nameKey, keyword);
    unifiedIds.set(id, keyword.id);
  });

  const linksByKey = new Map<string, NodeKeyword>();
  await forEachInSlices(records.nodeKeywords, slicer, ({ nodeId, keywordId: sourceId }) => {
    const keywordId = unifiedIds.get(sourceId);
    if (keywordId === undefined || !nodesById.has(nodeId)) return;
    linksByKey.set(JSON.stringify([nodeId, keywordId]), { nodeId, keywordId });
  });
  return {
    keywords: Array.from(keywordsByNameKey.values()),
    nodeKeywords: Array.from(linksByKey.values()),
  };
}
