import { getDisplayedChildIds } from '../../domain/childOrder';
import { iterateOutline } from '../../domain/iterateOutline';
import type { NodeTree } from '../../domain/nodeTree';
import type { ChildSort, FolderId, TreeNode } from '../../domain/treeNode';

export interface OutlineRowData {
  /** Null for the root. */
  readonly node: TreeNode | null;
  /** Null for a search result, which shows its path instead. */
  readonly depth: number | null;
}

interface OutlineOptions {
  readonly expandedIds: ReadonlySet<FolderId>;
  readonly includesNotes: boolean;
  readonly rootChildSort: ChildSort;
}

export function listOutlineRows(
  tree: NodeTree,
  { expandedIds, includesNotes, rootChildSort }: OutlineOptions,
): OutlineRowData[] {
  const rows: OutlineRowData[] = [{ node: null, depth: 0 }];
  const topLevelIds = expandedIds.has(null) ? getDisplayedChildIds(tree, null, rootChildSort) : [];
  for (const { node, depth } of iterateOutline(tree, topLevelIds, (folderId) =>
    expandedIds.has(folderId),
  )) {
    if (includesNotes || node.kind === 'folder') rows.push({ node, depth: depth + 1 });
  }
  return rows;
}
