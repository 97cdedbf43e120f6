import { createTreeNode, type TreeNode } from '../../../src/domain/treeNode';

/** Folders titled "Level 0", "Level 1" and so on, each inside the one before. */
export function createFolderChain(depth: number): TreeNode[] {
  return Array.from({ length: depth }, (_, index) =>
    createTreeNode({
      id: `level-${index}`,
      parentId: index === 0 ? null : `level-${index - 1}`,
      kind: 'folder',
      title: `Level ${index}`,
    }),
  );
}

/** The number of levels from the root that have the title that createFolderChain gave them. */
export function measureChainDepth(nodes: readonly TreeNode[]): number {
  const childrenByParentId = new Map(nodes.map((node) => [node.parentId, node]));
  let depth = 0;
  let node = childrenByParentId.get(null);
  while (node?.title === `Level ${depth}`) {
    depth += 1;
    node = childrenByParentId.get(node.id);
  }
  return depth;
}
