import type { NotebookRecords } from '../domain/notebookRecords';
import type { ProgressListener, TimeSlicer } from '../domain/timeSlicer';
import type { ByteReader, ByteWriter } from '../services/FileStore';

export interface ExportRequest {
  /** To export a branch, pass its nodes with the parentId of its top node set to null. */
  readonly records: NotebookRecords;
  readonly exportedAt: string;
  /** The caller closes it. */
  readonly writer: ByteWriter;
  /** Returns null when the file is missing. The format writer closes the reader. */
  readonly openImage: (imagePath: string) => ByteReader | null;
  readonly slicer: TimeSlicer;
  readonly onProgress: ProgressListener;
}

export interface ExportResult {
  readonly missingImageCount: number;
}
