import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteReader, ByteWriter, FileStore } from '../services/FileStore';
import { removeIfPresent } from './removeIfPresent';

export function createDeviceFileStore(rootDirectory: Directory): FileStore {
  // Paths.join leaves "[", "]" and "|" unencoded, and Android's URI parser rejects them.
  function getUri(path: string): string {
    const segments = path.split('/');
    if (segments.includes('..')) throw new Error(`path "${path}" contains a ".." segment`);
    return rootDirectory.uri + segments.map(encodeURIComponent).join('/');
  }

  function getFile(path: string): File {
    return new File(getUri(path));
  }

  function getDirectory(directoryPath: string): Directory {
    return new Directory(getUri(directoryPath));
  }

  function createParentDirectory(path: string): void {
    const parentPath = path.split('/').slice(0, -1).join('/');
    getDirectory(parentPath).create({ intermediates: true, idempotent: true });
  }

  function prepareTargetFile(path: string): File {
    const file = getFile(path);
    if (file.exists) throw new Error(`A file already exists at path "${path}"`);
    createParentDirectory(path);
    return file;
  }

  function listFiles(directoryPath: string): string[] {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  }

  function openReader(path: string): ByteReader {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      readBytes: (offset, byteCount) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close: () => handle.close(),
    };
  }

  function openWriter(path: string): ByteWriter {
    createParentDirectory(path);
    const file = getFile(path);
    // iOS opens existing files only.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  }

  async function copyFromUri(sourceUri: string, path: string): Promise<void> {
    const sourceFile = new File(sourceUri);
    const targetFile = prepareTargetFile(path);
    try {
      await sourceFile.copy(targetFile);
      // Android copies as many bytes as the descriptor reports, which is 0 when a content provider
      // serves the file through a pipe.
      if (targetFile.size === 0) targetFile.write(await sourceFile.bytes());
    } catch (error) {
      removeIfPresent(targetFile);
      throw error;
    }
  }

  return {
    getUri,
    hasFile: (path) => getFile(path).exists,
    getFileSize: (path) => {
      const file = getFile(path);
      return file.exists ? file.size : 0;
    },
    listFiles,
    openReader,
    openWriter,
    copyFromUri,
    moveFromUri: async (sourceUri, path) => {
      await new File(sourceUri).move(prepareTargetFile(path));
    },
    removeFile: (path) => removeIfPresent(getFile(path)),
    removeDirectory: (directoryPath) => removeIfPresent(getDirectory(directoryPath)),
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
