import type { Notebook, NotebookChange } from './notebook';
import { forEachInSlices, type TimeSlicer } from './timeSlicer';
import type { TreeNode } from './treeNode';

/** The images of deleted branches count as referenced, because those nodes can be restored. */
export async function collectImagePaths(
  notebook: Notebook,
  slicer: TimeSlicer,
): Promise<Set<string>> {
  const imagePaths = new Set<string>();
  function addImagePath({ imagePath }: TreeNode): void {
    if (imagePath !== null) imagePaths.add(imagePath);
  }
  await forEachInSlices(notebook.tree.nodesById.values(), slicer, addImagePath);
  for (const branch of notebook.deletedBranchesById.values()) {
    await forEachInSlices(branch.entries, slicer, (entry) => addImagePath(entry.node));
  }
  return imagePaths;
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
