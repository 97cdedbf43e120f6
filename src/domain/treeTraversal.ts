import { getChildIds, getNode, type NodeTree } from './nodeTree';
import { forEachInSlices, type TimeSlicer } from './timeSlicer';
import type { FolderId, TreeNode } from './treeNode';

/** The nodes from the top level down to nodeId inclusive, or only the last maxCount of them. */
export function getPathNodes(tree: NodeTree, nodeId: FolderId, maxCount = Infinity): TreeNode[] {
  const pathNodes: TreeNode[] = [];
  let currentId = nodeId;
  while (currentId !== null && pathNodes.length < maxCount) {
    const node = tree.nodesById.get(currentId);
    if (node === undefined) break;
    pathNodes.push(node);
    currentId = node.parentId;
  }
  return pathNodes.reverse();
}

export function isInsideBranches(
  tree: NodeTree,
  nodeId: FolderId,
  branchRootIds: ReadonlySet<string>,
): boolean {
  let currentId = nodeId;
  while (currentId !== null) {
    if (branchRootIds.has(currentId)) return true;
    currentId = getNode(tree, currentId).parentId;
  }
  return false;
}

/** The given nodes and all their descendants. Every parent precedes its children. */
export async function collectBranchNodes(
  tree: NodeTree,
  branchRootIds: readonly string[],
  slicer: TimeSlicer,
): Promise<TreeNode[]> {
  const nodes: TreeNode[] = [];
  // An array iterator also visits the ids that are appended during the iteration.
  const queuedIds = [...branchRootIds];
  await forEachInSlices(queuedIds, slicer, (nodeId) => {
    const node = tree.nodesById.get(nodeId);
    if (node === undefined) return;
    nodes.push(node);
    for (const childId of getChildIds(tree, nodeId)) queuedIds.push(childId);
  });
  return nodes;
}
