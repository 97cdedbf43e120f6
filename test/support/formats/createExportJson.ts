import { createTreeNode, type TreeNode } from '../../../src/domain/treeNode';
import { EXPORTED_AT } from './exportRecords';

/** An export file with the given nodes, completed with defaults, and any other members. */
export function createExportJson(
  nodes: readonly Partial<TreeNode>[],
  members: object = {},
): string {
  return JSON.stringify({
    format: 'treenotes',
    version: 1,
    exportedAt: EXPORTED_AT,
    nodes: nodes.map((fields, index) =>
      createTreeNode({ id: `id-${index}`, position: index, createdAt: EXPORTED_AT, ...fields }),
    ),
    keywords: [],
    nodeKeywords: [],
    images: {},
    ...members,
  });
}
