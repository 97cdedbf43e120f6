import { forEachInSlices, type TimeSlicer } from '../domain/timeSlicer';
import type { TreeNode } from '../domain/treeNode';

export async function collectNodeImagePaths(
  nodes: readonly TreeNode[],
  slicer: TimeSlicer,
): Promise<Set<string>> {
  const imagePaths = new Set<string>();
  await forEachInSlices(nodes, slicer, ({ imagePath }) => {
    if (imagePath !== null) imagePaths.add(imagePath);
  });
  return imagePaths;
}
