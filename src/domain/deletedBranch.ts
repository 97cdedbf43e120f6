import { groupByKey } from './groupByKey';
import type { Keyword } from './keyword';
import type { TreeNode } from './treeNode';

export const DELETED_BRANCH_RETENTION_DAYS = 30;
export const MS_PER_DAY = 86_400_000;

/** A deleted branch is stored as one entry a node, so that no record grows with the branch. */
export interface DeletedEntry {
  readonly branchId: string;
  readonly rootId: string;
  readonly deletedAt: string;
  readonly node: TreeNode;
  /** Whole keywords, because their ids may be gone by the time the branch is restored. */
  readonly keywords: readonly Keyword[];
}

export interface DeletedBranch {
  readonly id: string;
  readonly deletedAt: string;
  readonly rootNode: TreeNode;
  readonly entries: readonly DeletedEntry[];
}

export function groupDeletedEntries(allEntries: readonly DeletedEntry[]): DeletedBranch[] {
  const branches: DeletedBranch[] = [];
  for (const [id, entries] of groupByKey(allEntries, (entry) => entry.branchId)) {
    const rootEntry = entries.find((entry) => entry.node.id === entry.rootId);
    if (rootEntry === undefined) throw new Error(`branchId ${id} has no root entry`);
    branches.push({ id, deletedAt: rootEntry.deletedAt, rootNode: rootEntry.node, entries });
  }
  return branches;
}

export function getRemainingDays(branch: DeletedBranch, nowMs: number): number {
  const elapsedDays = Math.floor(Math.max(0, nowMs - Date.parse(branch.deletedAt)) / MS_PER_DAY);
  return DELETED_BRANCH_RETENTION_DAYS - elapsedDays;
}
