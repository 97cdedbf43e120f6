import { areArraysEqual } from './areArraysEqual';
import { compareByCodeUnit, compareByLocale } from './compareText';
import { mergeSorted, type Comparator } from './mergeSorted';
import { getDisplayTitle } from './nodePreview';
import { getChildIds, getChildren, type NodeTree } from './nodeTree';
import { sortInSlices } from './sortInSlices';
import { mapInSlices, type TimeSlicer } from './timeSlicer';
import type { ChildSort, FolderId, TreeNode } from './treeNode';

/** Sorting more new children than this in one step would take longer than a frame. */
const MAX_UNSLICED_SORT_COUNT = 200;

interface SortEntry {
  readonly node: TreeNode;
  readonly displayTitle: string;
}

interface SortedChildren {
  readonly childSort: ChildSort;
  readonly entries: readonly SortEntry[];
  readonly childIds: readonly string[];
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

const EMPTY_ORDER: SortedChildren = { childSort: 'manual', entries: [], childIds: [] };

// Collation crosses into Java on Android, so a folder is sorted once and only edits are merged in.
const sortCachesByTree = new WeakMap<NodeTree, Map<FolderId, SortedChildren>>();

function getCachedOrder(tree: NodeTree, folderId: FolderId, childSort: ChildSort): SortedChildren {
  const order = sortCachesByTree.get(tree)?.get(folderId);
  return order?.childSort === childSort ? order : EMPTY_ORDER;
}

function cacheOrder(tree: NodeTree, folderId: FolderId, order: SortedChildren): void {
  const sortCache = sortCachesByTree.get(tree) ?? new Map<FolderId, SortedChildren>();
  sortCache.set(folderId, order);
  sortCachesByTree.set(tree, sortCache);
}

function createSortEntry(node: TreeNode): SortEntry {
  return { node, displayTitle: getDisplayTitle(node) };
}

export function getChildSort(
  tree: NodeTree,
  folderId: FolderId,
  rootChildSort: ChildSort,
): ChildSort {
  return folderId === null ? rootChildSort : (tree.nodesById.get(folderId)?.childSort ?? 'manual');
}

/** Returns the same array until the order changes. */
export function getDisplayedChildIds(
  tree: NodeTree,
  folderId: FolderId,
  rootChildSort: ChildSort = 'manual',
): readonly string[] {
  const childSort = getChildSort(tree, folderId, rootChildSort);
  if (childSort === 'manual') return getChildIds(tree, folderId);

  const cached = getCachedOrder(tree, folderId, childSort);
  const unchangedEntries = cached.entries.filter(
    ({ node }) => tree.nodesById.get(node.id) === node,
  );
  const childCount = getChildIds(tree, folderId).length;
  if (unchangedEntries.length === childCount && cached.entries.length === childCount) {
    return cached.childIds;
  }

  const unchangedNodes = new Set(unchangedEntries.map((entry) => entry.node));
  const newEntries = getChildren(tree, folderId)
    .filter((node) => !unchangedNodes.has(node))
    .map(createSortEntry);
  const entries = mergeSorted(unchangedEntries, newEntries, COMPARATORS[childSort]);
  const sortedIds = entries.map((entry) => entry.node.id);
  const childIds = areArraysEqual(sortedIds, cached.childIds) ? cached.childIds : sortedIds;
  cacheOrder(tree, folderId, { childSort, entries, childIds });
  return childIds;
}

/** Whether a screen should await sortChildrenInSlices before it calls getDisplayedChildIds. */
export function needsSlicedSort(
  tree: NodeTree,
  folderId: FolderId,
  rootChildSort: ChildSort,
): boolean {
  const childSort = getChildSort(tree, folderId, rootChildSort);
  const sortedCount = getCachedOrder(tree, folderId, childSort).entries.length;
  const newChildCount = getChildIds(tree, folderId).length - sortedCount;
  return childSort !== 'manual' && newChildCount > MAX_UNSLICED_SORT_COUNT;
}

export async function sortChildrenInSlices(
  tree: NodeTree,
  folderId: FolderId,
  childSort: ChildSort,
  slicer: TimeSlicer,
): Promise<readonly string[]> {
  if (childSort === 'manual') return getChildIds(tree, folderId);
  const unsortedEntries = await mapInSlices(getChildren(tree, folderId), slicer, createSortEntry);
  const entries = await sortInSlices(unsortedEntries, COMPARATORS[childSort], slicer);
  const childIds = entries.map((entry) => entry.node.id);
  cacheOrder(tree, folderId, { childSort, entries, childIds });
  return childIds;
}
