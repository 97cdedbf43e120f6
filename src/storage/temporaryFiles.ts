import { v4 as createUuid } from 'uuid';
import type { TimeSlicer } from '../domain/timeSlicer';
import type { FileStore } from '../services/FileStore';
import { writeFileBytes } from './writeFileBytes';

/** The app's directories in the cache. */
export const TEMPORARY_DIRECTORIES = {
  consumedFiles: 'consumed-files',
  stagedImages: 'staged-images',
  incomingShare: 'incoming-share',
  // The receiving app reads a shared file after the sheet has closed, so it stays until the next launch.
  outgoingShare: 'outgoing-share',
} as const;

function attemptRemoval(removeFiles: () => void): void {
  try {
    removeFiles();
  } catch {
    // This must not fail the operation that has just finished. The next launch repeats the removal.
  }
}

export function removeTemporaryFiles(
  cacheFiles: FileStore,
  directoryName: keyof typeof TEMPORARY_DIRECTORIES,
): void {
  attemptRemoval(() => cacheFiles.removeDirectory(TEMPORARY_DIRECTORIES[directoryName]));
}

/** Holds an imported image until the user has reviewed the import. Returns its path. */
export function stageImage(cacheFiles: FileStore, bytes: Uint8Array): string {
  const path = `${TEMPORARY_DIRECTORIES.stagedImages}/${createUuid()}.jpg`;
  writeFileBytes(cacheFiles, path, bytes);
  return path;
}

/** Removes the images that are staged now. The next import can start before this finishes. */
export async function removeStagedImages(cacheFiles: FileStore, slicer: TimeSlicer): Promise<void> {
  try {
    for (const fileName of cacheFiles.listFiles(TEMPORARY_DIRECTORIES.stagedImages)) {
      cacheFiles.removeFile(`${TEMPORARY_DIRECTORIES.stagedImages}/${fileName}`);
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
  } catch {
    // No data is at risk, and the next launch removes the whole directory.
  }
}

/**
 * Takes over a file that a picker or the compressor left in the cache, passes its new path to
 * readFile, and removes it. If the process ends first, the next launch removes it.
 */
export async function consumeTemporaryFile<Result>(
  cacheFiles: FileStore,
  uri: string,
  readFile: (path: string) => Promise<Result>,
): Promise<Result> {
  // Image loaders need an extension, but every reader identifies the type by content.
  const path = `${TEMPORARY_DIRECTORIES.consumedFiles}/${createUuid()}.jpg`;
  await cacheFiles.moveFromUri(uri, path);
  try {
    return await readFile(path);
  } finally {
    attemptRemoval(() => cacheFiles.removeFile(path));
  }
}
