import type { Keyword, NodeKeyword } from './keyword';
import { getNodeKeywords, type Notebook } from './notebook';
import type { NotebookRecords } from './notebookRecords';
import { forEachInSlices, type TimeSlicer } from './timeSlicer';
import type { TreeNode } from './treeNode';
import { collectBranchNodes } from './treeTraversal';

/** Repeats a sliced read until the notebook has not changed during it, so its result is consistent. */
export async function readConsistently<Result>(
  notebook: Notebook,
  readNotebook: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const { revision } = notebook;
    const result = await readNotebook();
    if (notebook.revision === revision) return result;
  }
}

async function addKeywordRecords(
  notebook: Notebook,
  nodes: readonly TreeNode[],
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const keywords = new Set<Keyword>();
  const nodeKeywords: NodeKeyword[] = [];
  await forEachInSlices(nodes, slicer, (node) => {
    for (const keyword of getNodeKeywords(notebook, node.id)) {
      keywords.add(keyword);
      nodeKeywords.push({ nodeId: node.id, keywordId: keyword.id });
    }
  });
  return { nodes, keywords: [...keywords], nodeKeywords };
}

/** The branches' nodes, and only the keywords that they use. */
export async function collectBranchRecords(
  notebook: Notebook,
  branchRootIds: readonly string[],
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const nodes = await collectBranchNodes(notebook.tree, branchRootIds, slicer);
  return addKeywordRecords(notebook, nodes, slicer);
}

export async function collectAllRecords(
  notebook: Notebook,
  slicer: TimeSlicer,
): Promise<NotebookRecords> {
  const records = await addKeywordRecords(notebook, [...notebook.tree.nodesById.values()], slicer);
  return { ...records, keywords: [...notebook.keywordsById.values()] };
}
