import type { TimeSlicer } from '../../domain/timeSlicer';

/**
 * Takes a few milliseconds to parse without a JIT. As a multiple of 3 and of 4, it lets base64 be
 * encoded and decoded one chunk at a time.
 */
export const CHUNK_LENGTH = 12 * 1024;

/** Visits the range from 0 to totalLength in consecutive chunks, and yields between them. */
export async function forEachChunk(
  totalLength: number,
  slicer: TimeSlicer,
  visitChunk: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < totalLength; start += CHUNK_LENGTH) {
    visitChunk(start, Math.min(start + CHUNK_LENGTH, totalLength));
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
}
