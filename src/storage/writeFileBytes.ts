import type { FileStore } from '../services/FileStore';

export function writeFileBytes(files: FileStore, path: string, bytes: Uint8Array): void {
  const writer = files.openWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    writer.close();
  }
}
