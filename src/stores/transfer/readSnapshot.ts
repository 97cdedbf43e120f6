import {
  collectAllRecords,
  collectBranchRecords,
  readConsistently,
} from '../../domain/collectRecords';
import type { Notebook } from '../../domain/notebook';
import type { NotebookRecords } from '../../domain/notebookRecords';
import type { TimeSlicer } from '../../domain/timeSlicer';
import type { FolderId } from '../../domain/treeNode';

/** The records of one branch as a tree of its own, or of the whole notebook for a null nodeId. */
export function readSnapshot(
  notebook: Notebook,
  nodeId: FolderId,
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  return readConsistently(notebook, async () => {
    if (nodeId === null) return collectAllRecords(notebook, slicer);
    const records = await collectBranchRecords(notebook, [nodeId], slicer);
    return {
      ...records,
      nodes: records.nodes.map((node) => (node.id === nodeId ? { ...node, parentId: null } : node)),
    };
  });
}
