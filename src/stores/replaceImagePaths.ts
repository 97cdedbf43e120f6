import { collectNodeImagePaths } from '../domain/imageReferences';
import type { NotebookRecords } from '../domain/notebookRecords';
import { mapInSlices } from '../domain/timeSlicer';
import type { OperationControls } from './createOperationStore';

/** Calls storeImage once for each distinct imagePath, and points the nodes at its result. */
export async function replaceImagePaths(
  records: NotebookRecords,
  { slicer, onProgress }: OperationControls,
  storeImage: (imagePath: string) => Promise<string | null>,
): Promise<NotebookRecords> {
  const oldPaths = await collectNodeImagePaths(records.nodes, slicer);
  const newPathsByOldPath = new Map<string, string | null>();
  for (const oldPath of oldPaths) {
    newPathsByOldPath.set(oldPath, await storeImage(oldPath));
    onProgress(newPathsByOldPath.size / oldPaths.size);
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }

  const nodes = await mapInSlices(records.nodes, slicer, (node) =>
    node.imagePath === null
      ? node
      : { ...node, imagePath: newPathsByOldPath.get(node.imagePath) ?? null },
  );
  return { nodes, keywords: records.keywords, nodeKeywords: records.nodeKeywords };
}
