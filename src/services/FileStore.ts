export interface ByteReader {
  readonly sizeBytes: number;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readBytes: (offset: number, byteCount: number) => Uint8Array;
  close: () => void;
}

export interface ByteWriter {
  writeBytes: (bytes: Uint8Array) => void;
  close: () => void;
}

/**
 * One private directory of the app. A `path` is relative to it and is not URI-encoded. A `uri` is
 * absolute and comes from getUri, a picker or another app. Writes create missing parent directories.
 */
export interface FileStore {
  getUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  /** In bytes. A missing file has size 0. */
  getFileSize: (path: string) => number;
  /** The names of the files, not of subdirectories. A missing directory is empty. */
  listFiles: (directoryPath: string) => string[];
  openReader: (path: string) => ByteReader;
  /** Truncates an existing file. */
  openWriter: (path: string) => ByteWriter;
  /** Rejects when a file exists at path. */
  copyFromUri: (sourceUri: string, path: string) => Promise<void>;
  /** Rejects when a file exists at path. Within one store this is an atomic rename. */
  moveFromUri: (sourceUri: string, path: string) => Promise<void>;
  /** A missing file is not an error. */
  removeFile: (path: string) => void;
  /** Removes the contents too. A missing directory is not an error. */
  removeDirectory: (directoryPath: string) => void;
  getAvailableBytes: () => number;
}
