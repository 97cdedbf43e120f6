import type { Keyword, NodeKeyword } from './keyword';
import type { TreeNode } from './treeNode';

/** Notes and keywords as flat, unordered arrays: the form that is stored, exported and imported. */
export interface NotebookRecords {
  readonly nodes: readonly TreeNode[];
  readonly keywords: readonly Keyword[];
  readonly nodeKeywords: readonly NodeKeyword[];
}
