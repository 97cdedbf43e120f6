import type { TimeSlicer } from '../../domain/timeSlicer';
import { concatenateBytes } from './concatenateBytes';
import { forEachChunk } from './forEachChunk';

function decodeChunk(base64: string): Uint8Array | null {
  let binary: string;
  try {
    binary = atob(base64);
  } catch {
    return null;
  }
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Ignores whitespace. Returns null when text is not base64. */
export async function decodeBase64(text: string, slicer: TimeSlicer): Promise<Uint8Array | null> {
  const chunks: (Uint8Array | null)[] = [];
  let remainder = '';
  await forEachChunk(text.length, slicer, (start, end) => {
    const base64 = remainder + text.slice(start, end).replace(/[\t\n\r ]+/g, '');
    const remainderLength = end === text.length ? 0 : base64.length % 4;
    chunks.push(decodeChunk(base64.slice(0, base64.length - remainderLength)));
    remainder = base64.slice(base64.length - remainderLength);
  });
  return chunks.every((chunk) => chunk !== null) ? concatenateBytes(chunks) : null;
}
