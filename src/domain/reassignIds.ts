import { v4 as createUuid } from 'uuid';
import { getKeywordNameKey, type Keyword, type NodeKeyword } from './keyword';
import type { NotebookRecords } from './notebookRecords';
import { forEachInSlices, mapInSlices, type TimeSlicer } from './timeSlicer';

/** Gives every node a new id. A parentId that refers to a node outside the records is kept. */
export async function reassignNodeIds(
  records: NotebookRecords,
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const newIdsByOldId = new Map<string, string>();
  await forEachInSlices(records.nodes, slicer, (node) => newIdsByOldId.set(node.id, createUuid()));
  const getNewId = (oldId: string): string => newIdsByOldId.get(oldId) ?? oldId;

  return {
    keywords: records.keywords,
    nodes: await mapInSlices(records.nodes, slicer, (node) => ({
      ...node,
      id: getNewId(node.id),
      parentId: node.parentId === null ? null : getNewId(node.parentId),
    })),
    nodeKeywords: await mapInSlices(records.nodeKeywords, slicer, (link) => ({
      ...link,
      nodeId: getNewId(link.nodeId),
    })),
  };
}

/**
 * Points the records at the existing keyword of the same name, where there is one. The result's
 * `keywords` holds only the others, with new ids.
 */
export async function unifyKeywords(
  records: NotebookRecords,
  existingKeywords: Iterable<Keyword>,
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const idsByNameKey = new Map<string, string>();
  for (const { id, name } of existingKeywords) idsByNameKey.set(getKeywordNameKey(name), id);

  const keywords: Keyword[] = [];
  const newIdsByOldId = new Map<string, string>();
  await forEachInSlices(records.keywords, slicer, ({ id, name }) => {
    const nameKey = getKeywordNameKey(name);
    let newId = idsByNameKey.get(nameKey);
    if (newId === undefined) {
      newId = createUuid();
      idsByNameKey.set(nameKey, newId);
      keywords.push({ id: newId, name });
    }
    newIdsByOldId.set(id, newId);
  });

  const nodeKeywords: NodeKeyword[] = await mapInSlices(records.nodeKeywords, slicer, (link) => ({
    ...link,
    keywordId: newIdsByOldId.get(link.keywordId) ?? link.keywordId,
  }));
  return { nodes: records.nodes, keywords, nodeKeywords };
}
