import { collectBranchRecords } from './collectRecords';
import type { Notebook } from './notebook';
import type { NotebookRecords } from './notebookRecords';
import { planMove } from './planMove';
import { reassignNodeIds } from './reassignIds';
import type { TimeSlicer } from './timeSlicer';
import type { FolderId } from './treeNode';

/** Returns copies of the branches at the end of targetId. They still share the originals' images. */
export async function planCopy(
  notebook: Notebook,
  nodeIds: readonly string[],
  targetId: FolderId,
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const branchRoots = await planMove(notebook.tree, nodeIds, targetId, slicer);
  const records = await collectBranchRecords(notebook, nodeIds, slicer);
  const descendants = records.nodes.slice(nodeIds.length);
  return reassignNodeIds(
    { ...records, keywords: [], nodes: branchRoots.concat(descendants) },
    slicer,
  );
}
