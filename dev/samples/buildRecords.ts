import type { NodeKeyword } from '../../src/domain/keyword';
import type { NotebookRecords } from '../../src/domain/notebookRecords';
import { createTreeNode, type FolderId, type TreeNode } from '../../src/domain/treeNode';

/** A node's id defaults to its title, and a keyword's id is its name. `children` makes a folder. */
export interface NodeFixture extends Partial<TreeNode> {
  readonly keywords?: readonly string[];
  readonly children?: readonly NodeFixture[];
}

export function buildRecords(fixtures: readonly NodeFixture[]): NotebookRecords {
  const nodes: TreeNode[] = [];
  const nodeKeywords: NodeKeyword[] = [];
  const levels: { parentId: FolderId; siblings: readonly NodeFixture[] }[] = [
    { parentId: null, siblings: fixtures },
  ];

  for (const { parentId, siblings } of levels) {
    siblings.forEach(({ keywords = [], children, ...fields }, index) => {
      const id = fields.id ?? fields.title ?? `node-${nodes.length}`;
      nodes.push(
        createTreeNode({
          id,
          parentId,
          position: index + 1,
          kind: children ? 'folder' : 'note',
          ...fields,
        }),
      );
      for (const keywordId of keywords) nodeKeywords.push({ nodeId: id, keywordId });
      if (children) levels.push({ parentId: id, siblings: children });
    });
  }
  const keywordNames = new Set(nodeKeywords.map((link) => link.keywordId));
  return { nodes, keywords: [...keywordNames].map((name) => ({ id: name, name })), nodeKeywords };
}

/** Folders "Level 1" to "Level <depth>", each inside the one before. */
export function buildFolderChain(depth: number, leaves: readonly NodeFixture[] = []): NodeFixture {
  let folder: NodeFixture = { title: `Level ${depth}`, children: leaves };
  for (let level = depth - 1; level >= 1; level -= 1) {
    folder = { title: `Level ${level}`, children: [folder] };
  }
  return folder;
}
