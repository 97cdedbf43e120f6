import type { NotebookRecords } from '../../domain/notebookRecords';
import { forEachInSlices, type TimeSlicer } from '../../domain/timeSlicer';
import type { FileStore } from '../../services/FileStore';

const NODE_OVERHEAD_BYTES = 600;
const KEYWORD_RECORD_BYTES = 200;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const BASE64_EXPANSION = 4 / 3;

/** An upper estimate of the size of the export file. */
export async function estimateExportBytes(
  records: NotebookRecords,
  documentFiles: FileStore,
  slicer: TimeSlicer,
): Promise<number> {
  let sizeBytes = (records.keywords.length + records.nodeKeywords.length) * KEYWORD_RECORD_BYTES;
  await forEachInSlices(records.nodes, slicer, ({ title, body, imagePath }) => {
    sizeBytes += NODE_OVERHEAD_BYTES + (title.length + body.length) * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (imagePath !== null) sizeBytes += documentFiles.getFileSize(imagePath) * BASE64_EXPANSION;
  });
  return sizeBytes;
}
