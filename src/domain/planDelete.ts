import { v4 as createUuid } from 'uuid';
import { collectBranchRecords } from './collectRecords';
import type { DeletedEntry } from './deletedBranch';
import { getNodeKeywords, type Notebook, type NotebookChange } from './notebook';
import { mapInSlices, type TimeSlicer } from './timeSlicer';
import type { FolderId } from './treeNode';

export interface DeleteChange extends NotebookChange {
  readonly branchIds: readonly string[];
  readonly nodeCount: number;
}

/** Moves each node, with its descendants, into a deleted branch of its own. */
export async function planDelete(
  notebook: Notebook,
  nodeIds: readonly string[],
  deletedAt: string,
  slicer: TimeSlicer,
): Promise<DeleteChange> {
  const { nodes, nodeKeywords } = await collectBranchRecords(notebook, nodeIds, slicer);
  const branchIds: string[] = [];
  const entriesByFolderId = new Map<FolderId, DeletedEntry>();

  const deletedBranches = await mapInSlices(nodes, slicer, (node) => {
    const parentEntry = entriesByFolderId.get(node.parentId);
    const entry: DeletedEntry = {
      branchId: parentEntry?.branchId ?? createUuid(),
      rootId: parentEntry?.rootId ?? node.id,
      deletedAt,
      node,
      keywords: getNodeKeywords(notebook, node.id),
    };
    if (parentEntry === undefined) branchIds.push(entry.branchId);
    if (node.kind === 'folder') entriesByFolderId.set(node.id, entry);
    return entry;
  });
  return {
    removed: { nodes, nodeKeywords },
    saved: { deletedBranches },
    branchIds,
    nodeCount: nodes.length,
  };
}
