import type { FileStore } from '../services/FileStore';

// Both systems refuse an app's writes while some reserved space is still reported as free.
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** A full disk has no error code of its own, so a failed write is classified by the free space. */
export function isStorageFull(files: FileStore, requiredBytes = 0): boolean {
  return files.getAvailableBytes() < MIN_FREE_BYTES + requiredBytes;
}
