import { compareByCodeUnit, compareByLocale } from './compareText';
import { mergeSorted, type Comparator } from './mergeSorted';
import { getDisplayTitle } from './nodePreview';
import { getChildIds, getChildren, type NodeTree } from './nodeTree';
import type { ChildSort, FolderId, TreeNode } from './treeNode';

interface SortEntry {
  readonly node: TreeNode;
  readonly displayTitle: string;
}

interface SortedChildren {
  readonly childSort: ChildSort;
  readonly entries: readonly SortEntry[];
}

export function compareByRecency(left: { node: TreeNode }, right: { node: TreeNode }): number {
  return (
    compareByCodeUnit(right.node.modifiedAt, left.node.modifiedAt) ||
    left.node.position - right.node.position
  );
}

function compareByTitle(left: SortEntry, right: SortEntry): number {
  return (
    compareByLocale(left.displayTitle, right.displayTitle) ||
    left.node.position - right.node.position
  );
}

const COMPARATORS: Record<Exclude<ChildSort, 'manual'>, Comparator<SortEntry>> = {
  title: compareByTitle,
  modified: compareByRecency,
};

// Collation crosses into Java on Android, so a folder is sorted once and only edits are merged in.
const sortCachesByTree = new WeakMap<NodeTree, Map<FolderId, SortedChildren>>();

export function getChildSort(
  tree: NodeTree,
  folderId: FolderId,
  rootChildSort: ChildSort,
): ChildSort {
  return folderId === null ? rootChildSort : (tree.nodesById.get(folderId)?.childSort ?? 'manual');
}

export function getDisplayedChildIds(
  tree: NodeTree,
  folderId: FolderId,
  rootChildSort: ChildSort = 'manual',
): readonly string[] {
  const childSort = getChildSort(tree, folderId, rootChildSort);
  if (childSort === 'manual') return getChildIds(tree, folderId);

  const sortCache = sortCachesByTree.get(tree) ?? new Map<FolderId, SortedChildren>();
  const cached = sortCache.get(folderId);
  const unsortedNodes = new Set(getChildren(tree, folderId));
  const unchangedEntries =
    cached?.childSort === childSort
      ? cached.entries.filter((entry) => unsortedNodes.has(entry.node))
      : [];
  for (const entry of unchangedEntries) unsortedNodes.delete(entry.node);

  const newEntries = [...unsortedNodes].map((node) => ({
    node,
    displayTitle: getDisplayTitle(node),
  }));
  const entries = mergeSorted(unchangedEntries, newEntries, COMPARATORS[childSort]);
  sortCache.set(folderId, { childSort, entries });
  sortCachesByTree.set(tree, sortCache);
  return entries.map((entry) => entry.node.id);
}
