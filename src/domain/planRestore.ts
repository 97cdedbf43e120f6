import type { DeletedBranch } from './deletedBranch';
import type { Keyword, NodeKeyword } from './keyword';
import { hasFolder } from './nodeTree';
import type { Notebook, NotebookChange } from './notebook';
import type { NotebookRecords } from './notebookRecords';
import { getEndPosition } from './positions';
import { reassignNodeIds, unifyKeywords } from './reassignIds';
import { mapInSlices, type TimeSlicer } from './timeSlicer';
import type { TreeNode } from './treeNode';

/** The branches must not contain the same node id twice, which holds for those of one delete. */
export async function planRestore(
  notebook: Notebook,
  branches: readonly DeletedBranch[],
  slicer: TimeSlicer,
): Promise<NotebookChange> {
  const entries = branches.flatMap((branch) => branch.entries);
  const keywordsById = new Map<string, Keyword>();
  const nodeKeywords: NodeKeyword[] = [];
  let isAnyIdInUse = false;
  let nextRootPosition = getEndPosition(notebook.tree, null);

  function relocateBranchRoot(node: TreeNode): TreeNode {
    if (hasFolder(notebook.tree, node.parentId)) return node;
    const position = nextRootPosition;
    nextRootPosition += 1;
    return { ...node, parentId: null, position };
  }

  const nodes = await mapInSlices(entries, slicer, ({ node, rootId, keywords }) => {
    isAnyIdInUse ||= notebook.tree.nodesById.has(node.id);
    for (const keyword of keywords) {
      // The current record wins, because the keyword may have been renamed since the delete.
      keywordsById.set(keyword.id, notebook.keywordsById.get(keyword.id) ?? keyword);
      nodeKeywords.push({ nodeId: node.id, keywordId: keyword.id });
    }
    return node.id === rootId ? relocateBranchRoot(node) : node;
  });

  let records: NotebookRecords = { nodes, keywords: [...keywordsById.values()], nodeKeywords };
  if (isAnyIdInUse) records = await reassignNodeIds(records, slicer);
  return {
    removed: { deletedBranches: entries },
    saved: await unifyKeywords(records, notebook.keywordsById.values(), slicer),
  };
}
