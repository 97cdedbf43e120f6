import { concatenateBytes } from '../../src/formats/io/concatenateBytes';
import type { FileStore } from '../../src/services/FileStore';
import { callAsynchronously } from './callAsynchronously';
import { assertFreeSpace, type FakeConditions } from './FakeConditions';

export function readFakeFile(filesByUri: Map<string, Uint8Array>, uri: string): Uint8Array {
  const bytes = filesByUri.get(getFileUri(uri));
  if (bytes === undefined) throw new Error(`ENOENT: no file at uri ${uri}`);
  return bytes;
}

// The preview prefixes a URI with an object URL and "#", so that a browser can display the file.
function getFileUri(uri: string): string {
  return uri.slice(uri.indexOf('#') + 1);
}

export function createFakeFileStore(
  rootUri: string,
  filesByUri: Map<string, Uint8Array>,
  conditions: FakeConditions,
): FileStore {
  const getUri = (path: string): string => `${rootUri}/${path}`;

  function listUris(directoryPath: string): string[] {
    return [...filesByUri.keys()].filter((uri) => uri.startsWith(getUri(`${directoryPath}/`)));
  }

  function createFile(path: string, sourceUri: string): void {
    if (filesByUri.has(getUri(path))) throw new Error(`EEXIST: a file exists at path ${path}`);
    filesByUri.set(getUri(path), readFakeFile(filesByUri, sourceUri));
  }

  return {
    getUri,
    hasFile: (path) => filesByUri.has(getUri(path)),
    getFileSize: (path) => filesByUri.get(getUri(path))?.length ?? 0,
    getAvailableBytes: () => (conditions.isStorageFull ? 0 : 64e9),
    listFiles: (directoryPath) => {
      conditions.beforeOperation('listFiles', directoryPath);
      return listUris(directoryPath).map((uri) => uri.slice(uri.lastIndexOf('/') + 1));
    },
    openReader: (path) => {
      conditions.beforeOperation('openReader', path);
      const bytes = readFakeFile(filesByUri, getUri(path));
      return {
        sizeBytes: bytes.length,
        readBytes: (offset, byteCount) => {
          conditions.beforeOperation('readBytes', path);
          return bytes.slice(offset, offset + byteCount);
        },
        close: () => undefined,
      };
    },
    openWriter: (path) => {
      conditions.beforeOperation('openWriter', path);
      const chunks: Uint8Array[] = [];
      filesByUri.set(getUri(path), new Uint8Array());
      return {
        writeBytes: (bytes) => {
          conditions.beforeOperation('writeBytes', path);
          assertFreeSpace(conditions);
          chunks.push(bytes.slice());
        },
        close: () => filesByUri.set(getUri(path), concatenateBytes(chunks)),
      };
    },
    copyFromUri: (sourceUri, path) =>
      callAsynchronously(() => {
        conditions.beforeOperation('copyFromUri', path);
        assertFreeSpace(conditions);
        createFile(path, sourceUri);
      }),
    moveFromUri: (sourceUri, path) =>
      callAsynchronously(() => {
        conditions.beforeOperation('moveFromUri', path);
        createFile(path, sourceUri);
        filesByUri.delete(getFileUri(sourceUri));
      }),
    removeFile: (path) => {
      conditions.beforeOperation('removeFile', path);
      filesByUri.delete(getUri(path));
    },
    removeDirectory: (directoryPath) => {
      conditions.beforeOperation('removeDirectory', directoryPath);
      for (const uri of listUris(directoryPath)) filesByUri.delete(uri);
    },
  };
}
