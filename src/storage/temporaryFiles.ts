import type { FileStore } from '../services/FileStore';

/** The app's directories in the cache. */
export const TEMPORARY_DIRECTORIES = {
  importSource: 'import-source',
  stagedImages: 'staged-images',
  incomingShare: 'incoming-share',
  // The receiving app reads a shared file after the sheet has closed, so it stays until the next launch.
  outgoingShare: 'outgoing-share',
} as const;

export function removeTemporaryFiles(
  cacheFiles: FileStore,
  directoryName: keyof typeof TEMPORARY_DIRECTORIES,
): void {
  try {
    cacheFiles.removeDirectory(TEMPORARY_DIRECTORIES[directoryName]);
  } catch {
    // This must not fail the operation that has just finished. The next launch repeats the removal.
  }
}
