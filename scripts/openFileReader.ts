import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import type { ByteReader } from '../src/services/FileStore';

export function openFileReader(path: string): ByteReader {
  const descriptor = openSync(path, 'r');
  return {
    sizeBytes: fstatSync(descriptor).size,
    readBytes: (offset, byteCount) => {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, byteCount, offset));
    },
    close: () => closeSync(descriptor),
  };
}
