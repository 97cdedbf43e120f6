import type { NotebookRecords } from '../domain/notebookRecords';
import type { ProgressListener, TimeSlicer } from '../domain/timeSlicer';
import type { ByteReader } from '../services/FileStore';

export type ImportFormat = 'treenotes' | 'markdown' | 'opml' | 'keep' | 'enex';

export interface ImportRequest {
  readonly fileName: string;
  /** The caller closes it. */
  readonly reader: ByteReader;
  /** True for the app's own backups, to which the size limits do not apply. */
  readonly isOwnBackup: boolean;
  /** The ISO timestamp for notes whose source has no dates. */
  readonly importedAt: string;
  /** Writes one image to a temporary file under a generated name, and returns that file's path. */
  readonly stageImage: (bytes: Uint8Array) => string;
  readonly slicer: TimeSlicer;
  readonly onProgress: ProgressListener;
}

/**
 * The result of every reader: a valid tree within the text limits, with unique ids and keyword
 * names. An imagePath is a path that stageImage returned. Ids are the same on every run; only the
 * "treenotes" format carries ids that are meaningful outside this result.
 */
export interface ImportedNotebook extends NotebookRecords {
  readonly format: ImportFormat;
  readonly exportedAt: string | null;
  /** The number of distinct images that the nodes refer to. */
  readonly imageCount: number;
  /** User-facing sentences: what was skipped or changed, and why. */
  readonly warnings: readonly string[];
}

/** The file cannot be imported. The message is user-facing and names the cause. */
export class ImportRejectedError extends Error {}
