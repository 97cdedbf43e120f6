import { getNode, hasFolder, type NodeTree } from './nodeTree';
import { getEndPosition } from './positions';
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
export function planMove(
  tree: NodeTree,
  nodeIds: readonly string[],
  targetId: FolderId,
): TreeNode[] {
  if (!isValidMoveTarget(tree, new Set(nodeIds), targetId)) {
    throw new InvalidMoveTargetError(targetId);
  }
  const endPosition = getEndPosition(tree, targetId);
  return nodeIds.map((nodeId, index) => ({
    ...getNode(tree, nodeId),
    parentId: targetId,
    position: endPosition + index,
  }));
}

/** Returns former siblings to their location, except where later edits have made that invalid. */
export function planMoveUndo(tree: NodeTree, nodesBeforeMove: readonly TreeNode[]): TreeNode[] {
  const parentId = nodesBeforeMove[0]?.parentId ?? null;
  if (!hasFolder(tree, parentId)) return [];
  const ancestors = new Set(getPathNodes(tree, parentId));
  return nodesBeforeMove.flatMap(({ id, position }) => {
    const node = tree.nodesById.get(id);
    return node === undefined || ancestors.has(node) ? [] : { ...node, parentId, position };
  });
}
