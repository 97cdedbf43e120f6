import { appendToGroup } from './appendToGroup';
import { compareByCodeUnit } from './compareText';
import { groupByKey } from './groupByKey';
import { mergeSorted } from './mergeSorted';
import type { FolderId, TreeNode } from './treeNode';

/**
 * The maps are updated in place, because copying them costs time in proportion to the whole tree.
 * Their values are immutable, so a component can subscribe to one node or one child list.
 * A large change replaces the maps, so read them from the tree at each use.
 */
export interface NodeTree {
  nodesById: Map<string, TreeNode>;
  /** Sorted by position. */
  childIdsByParentId: Map<FolderId, readonly string[]>;
}

const NO_CHILD_IDS: readonly string[] = [];

// A restored node can share its position with a sibling; the id keeps that order stable.
export function compareByPosition(left: TreeNode, right: TreeNode): number {
  return left.position - right.position || compareByCodeUnit(left.id, right.id);
}

export function buildNodeTree(nodes: readonly TreeNode[]): NodeTree {
  const tree: NodeTree = { nodesById: new Map(), childIdsByParentId: new Map() };
  const childrenByParentId = new Map<FolderId, TreeNode[]>();
  // The launch waits for this, so one indexed loop fills both maps.
  for (let index = 0; index < nodes.length; index += 1) {
    const node = nodes[index] as TreeNode;
    tree.nodesById.set(node.id, node);
    appendToGroup(childrenByParentId, node.parentId, node);
  }
  attachToParents(tree, childrenByParentId);
  return tree;
}

export function getNode(tree: NodeTree, nodeId: string): TreeNode {
  const node = tree.nodesById.get(nodeId);
  if (node === undefined) throw new Error(`nodeId ${nodeId} is not in the tree`);
  return node;
}

export function getChildIds(tree: NodeTree, parentId: FolderId): readonly string[] {
  return tree.childIdsByParentId.get(parentId) ?? NO_CHILD_IDS;
}

export function getChildren(tree: NodeTree, parentId: FolderId): TreeNode[] {
  return getChildIds(tree, parentId).map((childId) => getNode(tree, childId));
}

export function hasFolder(tree: NodeTree, folderId: FolderId): boolean {
  return folderId === null || tree.nodesById.get(folderId)?.kind === 'folder';
}

/** Returns the root when folderId no longer identifies a folder. */
export function resolveFolderId(tree: NodeTree, folderId: FolderId): FolderId {
  return hasFolder(tree, folderId) ? folderId : null;
}

function attachToParents(tree: NodeTree, childrenByParentId: Map<FolderId, TreeNode[]>): void {
  for (const [parentId, newChildren] of childrenByParentId) {
    const children = tree.childIdsByParentId.has(parentId)
      ? mergeSorted(getChildren(tree, parentId), newChildren, compareByPosition)
      : newChildren.sort(compareByPosition);
    tree.childIdsByParentId.set(
      parentId,
      children.map((child) => child.id),
    );
  }
}

function detachFromParents(tree: NodeTree, nodes: readonly TreeNode[]): void {
  for (const [parentId, children] of groupByKey(nodes, (node) => node.parentId)) {
    const detachedIds = new Set(children.map((child) => child.id));
    const remainingIds = getChildIds(tree, parentId).filter((childId) => !detachedIds.has(childId));
    tree.childIdsByParentId.set(parentId, remainingIds);
  }
}

/** Inserts new nodes and replaces existing ones. */
export function saveNodes(tree: NodeTree, nodes: readonly TreeNode[]): void {
  const nodesToDetach: TreeNode[] = [];
  const nodesToAttach: TreeNode[] = [];
  for (const node of nodes) {
    const previousNode = tree.nodesById.get(node.id);
    tree.nodesById.set(node.id, node);
    if (previousNode?.parentId === node.parentId && previousNode.position === node.position) {
      continue;
    }
    if (previousNode !== undefined) nodesToDetach.push(previousNode);
    nodesToAttach.push(node);
  }
  detachFromParents(tree, nodesToDetach);
  attachToParents(
    tree,
    groupByKey(nodesToAttach, (node) => node.parentId),
  );
}

/** `nodes` must contain every descendant of each node in it. */
export function removeNodes(tree: NodeTree, nodes: readonly TreeNode[]): void {
  for (const node of nodes) {
    tree.nodesById.delete(node.id);
    tree.childIdsByParentId.delete(node.id);
  }
  detachFromParents(
    tree,
    nodes.filter((node) => tree.childIdsByParentId.has(node.parentId)),
  );
}
