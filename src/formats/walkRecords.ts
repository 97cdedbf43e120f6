import { appendToGroup } from '../domain/appendToGroup';
import { compareByPosition } from '../domain/nodeTree';
import type { NotebookRecords } from '../domain/notebookRecords';
import { sortInSlices } from '../domain/sortInSlices';
import { throttleProgress } from '../domain/throttleProgress';
import { forEachInSlices, type TimeSlicer } from '../domain/timeSlicer';
import type { FolderId, TreeNode } from '../domain/treeNode';
import type { ExportRequest } from './exportTypes';

export interface VisitedNode {
  readonly node: TreeNode;
  /** 0 for a top-level node. */
  readonly depth: number;
  readonly siblingIndex: number;
  readonly hasChildren: boolean;
  readonly keywordNames: readonly string[];
}

async function indexKeywordNames(
  { keywords, nodeKeywords }: NotebookRecords,
  slicer: TimeSlicer,
): Promise<Map<string, string[]>> {
  const namesByKeywordId = new Map(keywords.map(({ id, name }) => [id, name]));
  const namesByNodeId = new Map<string, string[]>();
  await forEachInSlices(nodeKeywords, slicer, ({ nodeId, keywordId }) => {
    const name = namesByKeywordId.get(keywordId);
    if (name !== undefined) appendToGroup(namesByNodeId, nodeId, name);
  });
  return namesByNodeId;
}

/** Visits the nodes depth-first in manual order, and reports progress. */
export async function walkRecords(
  { records, slicer, onProgress }: ExportRequest,
  visitNode: (visited: VisitedNode) => Promise<void>,
): Promise<void> {
  const keywordNamesByNodeId = await indexKeywordNames(records, slicer);
  const childrenByParentId = new Map<FolderId, TreeNode[]>();
  await forEachInSlices(records.nodes, slicer, (node) => {
    appendToGroup(childrenByParentId, node.parentId, node);
  });

  const levels: { siblings: TreeNode[]; nextIndex: number }[] = [];
  async function pushLevel(parentId: FolderId): Promise<void> {
    const children = childrenByParentId.get(parentId) ?? [];
    levels.push({
      siblings: await sortInSlices(children, compareByPosition, slicer),
      nextIndex: 0,
    });
  }

  const reportProgress = throttleProgress(onProgress);
  let visitedCount = 0;
  await pushLevel(null);
  for (let level = levels.at(-1); level !== undefined; level = levels.at(-1)) {
    if (slicer.isSliceOver()) await slicer.yieldToUi();
    const node = level.siblings[level.nextIndex];
    if (node === undefined) {
      levels.pop();
      continue;
    }
    const hasChildren = childrenByParentId.has(node.id);
    await visitNode({
      node,
      depth: levels.length - 1,
      siblingIndex: level.nextIndex,
      hasChildren,
      keywordNames: keywordNamesByNodeId.get(node.id) ?? [],
    });
    level.nextIndex += 1;
    if (hasChildren) await pushLevel(node.id);
    visitedCount += 1;
    reportProgress(visitedCount / records.nodes.length);
  }
}
