import { forEachInSlices, type TimeSlicer } from '../../domain/timeSlicer';
import type { TreeNode } from '../../domain/treeNode';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { ImportRejectedError } from '../importTypes';
import type { ImportContext } from '../readerTypes';

/** Walks up from each node until it meets a node of an earlier walk, so each is visited once. */
async function assertNoCycle(nodesById: Map<string, TreeNode>, slicer: TimeSlicer): Promise<void> {
  const walkStartsById = new Map<string, TreeNode>();
  for (const startNode of nodesById.values()) {
    let node: TreeNode | undefined = startNode;
    while (node !== undefined) {
      if (slicer.isSliceOver()) await slicer.yieldToUi();
      const walkStart = walkStartsById.get(node.id);
      if (walkStart === startNode) {
        throw new ImportRejectedError(IMPORT_REJECTIONS.formatParentCycle(node.title));
      }
      if (walkStart !== undefined) break;
      walkStartsById.set(node.id, startNode);
      node = node.parentId === null ? undefined : nodesById.get(node.parentId);
    }
  }
}

/** Rejects duplicate ids and cycles, moves orphans to the root and makes every parent a folder. */
export async function validateTree(
  nodes: readonly TreeNode[],
  { slicer, warningLog }: ImportContext,
): Promise<Map<string, TreeNode>> {
  const nodesById = new Map<string, TreeNode>();
  const parentIds = new Set<string | null>();
  await forEachInSlices(nodes, slicer, (node) => {
    if (nodesById.has(node.id)) {
      throw new ImportRejectedError(IMPORT_REJECTIONS.formatDuplicateId(node.id));
    }
    nodesById.set(node.id, node);
    parentIds.add(node.parentId);
  });
  await assertNoCycle(nodesById, slicer);

  await forEachInSlices(nodes, slicer, (node) => {
    const isOrphan = node.parentId !== null && !nodesById.has(node.parentId);
    const kind = parentIds.has(node.id) ? 'folder' : node.kind;
    if (isOrphan) warningLog.addWarning('orphanedNode', node.title);
    if (isOrphan || kind !== node.kind) {
      nodesById.set(node.id, { ...node, kind, parentId: isOrphan ? null : node.parentId });
    }
  });
  return nodesById;
}
