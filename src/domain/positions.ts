import { getChildIds, getChildren, getNode, type NodeTree } from './nodeTree';
import type { FolderId, TreeNode } from './treeNode';

const MIN_POSITION_GAP = 1e-6;

export function getEndPosition(tree: NodeTree, parentId: FolderId): number {
  const lastChildId = getChildIds(tree, parentId).at(-1);
  return lastChildId === undefined ? 1 : getNode(tree, lastChildId).position + 1;
}

/** Returns the nodes whose position changes when nodeId is dropped at targetIndex. */
export function planReorder(tree: NodeTree, nodeId: string, targetIndex: number): TreeNode[] {
  const node = getNode(tree, nodeId);
  const siblings = getChildren(tree, node.parentId).filter((sibling) => sibling !== node);
  const previousSibling = siblings[targetIndex - 1];
  const nextSibling = siblings[targetIndex];

  if (previousSibling === undefined) {
    return nextSibling === undefined ? [] : [{ ...node, position: nextSibling.position - 1 }];
  }
  if (nextSibling === undefined) return [{ ...node, position: previousSibling.position + 1 }];

  const midpoint = (previousSibling.position + nextSibling.position) / 2;
  if (midpoint - previousSibling.position >= MIN_POSITION_GAP) {
    return [{ ...node, position: midpoint }];
  }

  siblings.splice(targetIndex, 0, node);
  return siblings.map((sibling, index) => ({ ...sibling, position: index + 1 }));
}
