import type { Notebook, NotebookChange } from './notebook';
import { forEachInSlices, type TimeSlicer } from './timeSlicer';
import type { TreeNode } from './treeNode';

export async function collectNodeImagePaths(
  nodes: Iterable<TreeNode>,
  slicer: TimeSlicer,
): Promise<Set<string>> {
  const imagePaths = new Set<string>();
  await forEachInSlices(nodes, slicer, ({ imagePath }) => {
    if (imagePath !== null) imagePaths.add(imagePath);
  });
  return imagePaths;
}

function* iterateStoredNodes(notebook: Notebook): Generator<TreeNode> {
  yield* notebook.tree.nodesById.values();
  for (const branch of notebook.deletedBranchesById.values()) {
    for (const entry of branch.entries) yield entry.node;
  }
}

/** The images of deleted branches count as referenced, because those nodes can be restored. */
export function collectImagePaths(notebook: Notebook, slicer: TimeSlicer): Promise<Set<string>> {
  return collectNodeImagePaths(iterateStoredNodes(notebook), slicer);
}

/** The images that lose a reference through a change that is about to be applied. */
export function listReleasedImagePaths(
  { tree }: Notebook,
  { removed, saved }: NotebookChange,
): string[] {
  const imagePaths: (string | null)[] = [];
  for (const node of removed?.nodes ?? []) imagePaths.push(node.imagePath);
  for (const entry of removed?.deletedBranches ?? []) imagePaths.push(entry.node.imagePath);
  for (const node of saved?.nodes ?? []) {
    const previousPath = tree.nodesById.get(node.id)?.imagePath ?? null;
    if (previousPath !== node.imagePath) imagePaths.push(previousPath);
  }
  return imagePaths.filter((imagePath) => imagePath !== null);
}
