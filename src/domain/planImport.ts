import { collectAllRecords } from './collectRecords';
import type { Notebook, NotebookChange } from './notebook';
import type { NotebookRecords } from './notebookRecords';
import { getEndPosition } from './positions';
import { reassignNodeIds, unifyKeywords } from './reassignIds';
import { mapInSlices, type TimeSlicer } from './timeSlicer';
import { createTreeNode } from './treeNode';

export interface MergeChange extends NotebookChange {
  readonly folderId: string;
}

/** Adds the records, with new ids, under a new top-level folder. */
export async function planMerge(
  notebook: Notebook,
  records: NotebookRecords,
  folderTitle: string,
  slicer: TimeSlicer,
): Promise<MergeChange> {
  const folder = createTreeNode({
    kind: 'folder',
    title: folderTitle,
    position: getEndPosition(notebook.tree, null),
  });
  const copies = await reassignNodeIds(records, slicer);
  const { keywords, nodeKeywords } = await unifyKeywords(
    copies,
    notebook.keywordsById.values(),
    slicer,
  );
  const nodes = await mapInSlices(copies.nodes, slicer, (node) =>
    node.parentId === null ? { ...node, parentId: folder.id } : node,
  );
  nodes.push(folder);
  return { saved: { nodes, keywords, nodeKeywords }, folderId: folder.id };
}

/** Replaces all nodes and keywords. Deleted branches are kept. */
export async function planReplaceAll(
  notebook: Notebook,
  records: NotebookRecords,
  slicer: TimeSlicer,
): Promise<NotebookChange> {
  return { removed: await collectAllRecords(notebook, slicer), saved: records };
}
