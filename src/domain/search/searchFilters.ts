import { getListProgress } from '../listLine';
import { getChildIds } from '../nodeTree';
import { getKeywordIds, type Notebook } from '../notebook';
import { forEachInSlices, type TimeSlicer } from '../timeSlicer';
import type { NodeKind, TreeNode } from '../treeNode';
import { collectBranchNodes } from '../treeTraversal';

export interface SearchFilters {
  /** A node must have all of these. */
  readonly keywordIds?: readonly string[];
  readonly hasUncheckedItems?: boolean;
  readonly hasCheckedItems?: boolean;
  readonly hasPicture?: boolean;
  /** Limits the search to the descendants of this folder. */
  readonly folderId?: string;
  readonly kind?: NodeKind;
}

type NodePredicate = (node: TreeNode) => boolean;

function hasUncheckedItems(node: TreeNode): boolean {
  if (!node.isList) return false;
  const { checkedCount, itemCount } = getListProgress(node.body);
  return checkedCount < itemCount;
}

/** Returns null when no filter is set. */
export async function createFilterPredicate(
  notebook: Notebook,
  filters: SearchFilters,
  slicer: TimeSlicer,
): Promise<NodePredicate | null> {
  const predicates: NodePredicate[] = [];
  if (filters.kind !== undefined) predicates.push((node) => node.kind === filters.kind);
  if (filters.hasPicture) predicates.push((node) => node.imagePath !== null);
  for (const keywordId of filters.keywordIds ?? []) {
    predicates.push((node) => getKeywordIds(notebook, node.id).includes(keywordId));
  }
  if (filters.folderId !== undefined) {
    const descendants = await collectBranchNodes(
      notebook.tree,
      getChildIds(notebook.tree, filters.folderId),
      slicer,
    );
    const descendantIds = new Set<string>();
    await forEachInSlices(descendants, slicer, (node) => descendantIds.add(node.id));
    predicates.push((node) => descendantIds.has(node.id));
  }
  if (filters.hasCheckedItems) {
    predicates.push((node) => node.isList && getListProgress(node.body).checkedCount > 0);
  }
  if (filters.hasUncheckedItems) predicates.push(hasUncheckedItems);

  return predicates.length === 0
    ? null
    : (node) => predicates.every((isAccepted) => isAccepted(node));
}
