import { getNode, hasFolder, type NodeTree } from './nodeTree';
import { getEndPosition } from './positions';
import { forEachInSlices, mapInSlices, type TimeSlicer } from './timeSlicer';
import type { FolderId, TreeNode } from './treeNode';
import { getPathNodes, isInsideBranches } from './treeTraversal';

export class InvalidMoveTargetError extends Error {
  constructor(targetId: FolderId) {
    super(`targetId ${targetId} is not a folder outside the moved branches`);
  }
}

export function isValidMoveTarget(
  tree: NodeTree,
  nodeIds: ReadonlySet<string>,
  targetId: FolderId,
): boolean {
  return hasFolder(tree, targetId) && !isInsideBranches(tree, targetId, nodeIds);
}

/** Returns the nodes as they are after moving them to the end of targetId. */
export async function planMove(
  tree: NodeTree,
  nodeIds: readonly string[],
  targetId: FolderId,
  slicer: TimeSlicer,
): Promise<TreeNode[]> {
  if (!isValidMoveTarget(tree, new Set(nodeIds), targetId)) {
    throw new InvalidMoveTargetError(targetId);
  }
  const endPosition = getEndPosition(tree, targetId);
  return mapInSlices(nodeIds, slicer, (nodeId, index) => ({
    ...getNode(tree, nodeId),
    parentId: targetId,
    position: endPosition + index,
  }));
}

/** Returns former siblings to their location, except where later edits have made that invalid. */
export async function planMoveUndo(
  tree: NodeTree,
  nodesBeforeMove: readonly TreeNode[],
  slicer: TimeSlicer,
): Promise<TreeNode[]> {
  const parentId = nodesBeforeMove[0]?.parentId ?? null;
  if (!hasFolder(tree, parentId)) return [];
  const ancestors = new Set(getPathNodes(tree, parentId));
  const restoredNodes: TreeNode[] = [];
  await forEachInSlices(nodesBeforeMove, slicer, ({ id, position }) => {
    const node = tree.nodesById.get(id);
    if (node === undefined || ancestors.has(node)) return;
    restoredNodes.push({ ...node, parentId, position });
  });
  return restoredNodes;
}
