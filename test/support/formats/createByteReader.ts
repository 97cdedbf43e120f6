import type { ByteReader } from '../../../src/services/FileStore';

export function createByteReader(bytes: Uint8Array): ByteReader {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    close: () => undefined,
  };
}
