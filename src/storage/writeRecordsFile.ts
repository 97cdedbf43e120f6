import type { ExportRequest, ExportResult } from '../formats/exportTypes';
import type { FileStore } from '../services/FileStore';

export type FormatWriter = (request: ExportRequest) => Promise<ExportResult>;

/** Streams records into the file at path. A failure leaves no file. */
export async function writeRecordsFile(
  files: FileStore,
  path: string,
  writeFormat: FormatWriter,
  request: Omit<ExportRequest, 'writer'>,
): Promise<ExportResult> {
  try {
    const writer = files.openWriter(path);
    try {
      return await writeFormat({ ...request, writer });
    } finally {
      writer.close();
    }
  } catch (error) {
    files.removeFile(path);
    throw error;
  }
}
