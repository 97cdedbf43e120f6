import { IMPORT_REJECTIONS } from '../strings/formatStrings';
import { ImportRejectedError } from './importTypes';

export const BYTES_PER_MB = 1024 * 1024;
export const BYTES_PER_GB = 1024 * BYTES_PER_MB;

/** Also the limit on an archive's expanded size. */
export const MAX_FILE_BYTES = 2 * BYTES_PER_GB;
export const MAX_NODE_COUNT = 200_000;
export const MAX_IMAGE_BYTES = 25 * BYTES_PER_MB;
/** Allows for base64 expansion, line wrapping and escape sequences. */
export const MAX_ENCODED_IMAGE_LENGTH = 1.5 * MAX_IMAGE_BYTES;
/** The source of one note, which is held in memory whole. */
export const MAX_TEXT_BYTES = 25 * BYTES_PER_MB;
/** A directory, a text file and an image. */
const MAX_ENTRIES_PER_NODE = 3;

export function assertNodeCount(nodeCount: number): void {
  if (nodeCount > MAX_NODE_COUNT) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.formatTooManyNodes(MAX_NODE_COUNT));
  }
}

export function assertTextSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TEXT_BYTES) {
    throw new ImportRejectedError(
      IMPORT_REJECTIONS.formatTextTooLarge(MAX_TEXT_BYTES / BYTES_PER_MB),
    );
  }
}

export function assertExpandedSize(expandedBytes: number): void {
  if (expandedBytes > MAX_FILE_BYTES) {
    throw new ImportRejectedError(
      IMPORT_REJECTIONS.formatArchiveTooLarge(MAX_FILE_BYTES / BYTES_PER_GB),
    );
  }
}

export function assertEntryCount(entryCount: number): void {
  assertNodeCount(entryCount / MAX_ENTRIES_PER_NODE);
}
