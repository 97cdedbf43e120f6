import type { TimeSlicer } from '../../domain/timeSlicer';
import { createUtf8Decoder } from './createUtf8Decoder';
import { forEachChunk } from './forEachChunk';

/** Rejects with InvalidUtf8Error. */
export async function decodeText(bytes: Uint8Array, slicer: TimeSlicer): Promise<string> {
  const decodeUtf8 = createUtf8Decoder();
  const parts: string[] = [];
  await forEachChunk(bytes.length, slicer, (start, end) => {
    parts.push(decodeUtf8(bytes.subarray(start, end), end === bytes.length));
  });
  return parts.join('');
}
