import { getDisplayedChildIds } from './childOrder';
import type { NodeTree } from './nodeTree';
import type { TreeNode } from './treeNode';

export interface OutlineEntry {
  readonly node: TreeNode;
  /** 0 for the nodes in startIds. */
  readonly depth: number;
}

/** Visits nodes depth-first in displayed order, entering the folders that isExpanded accepts. */
export function* iterateOutline(
  tree: NodeTree,
  startIds: readonly string[],
  isExpanded: (folderId: string) => boolean,
): Generator<OutlineEntry> {
  const levels = [{ nodeIds: startIds, nextIndex: 0 }];
  for (let level = levels.at(-1); level !== undefined; level = levels.at(-1)) {
    const nodeId = level.nodeIds[level.nextIndex];
    level.nextIndex += 1;
    if (nodeId === undefined) {
      levels.pop();
      continue;
    }
    const node = tree.nodesById.get(nodeId);
    if (node === undefined) continue;
    yield { node, depth: levels.length - 1 };
    if (node.kind === 'folder' && isExpanded(nodeId)) {
      levels.push({ nodeIds: getDisplayedChildIds(tree, nodeId), nextIndex: 0 });
    }
  }
}
