import type { NotebookRecords } from '../../../src/domain/notebookRecords';
import type { ExportRequest, ExportResult } from '../../../src/formats/exportTypes';
import { createByteReader } from './createByteReader';

export const EXPORTED_AT = '2026-04-01T08:30:00.000Z';

/** Runs a format writer into memory. `images` maps each imagePath that exists to its bytes. */
export async function exportRecords(
  writeFormat: (request: ExportRequest) => Promise<ExportResult>,
  records: Partial<NotebookRecords>,
  images: ReadonlyMap<string, Uint8Array> = new Map(),
  overrides: Partial<ExportRequest> = {},
): Promise<ExportResult & { content: Buffer }> {
  const chunks: Uint8Array[] = [];
  const result = await writeFormat({
    records: { nodes: [], keywords: [], nodeKeywords: [], ...records },
    exportedAt: EXPORTED_AT,
    writer: { writeBytes: (bytes) => chunks.push(bytes.slice()), close: () => undefined },
    openImage: (imagePath) => {
      const bytes = images.get(imagePath);
      return bytes === undefined ? null : createByteReader(bytes);
    },
    slicer: { isSliceOver: () => true, yieldToUi: () => Promise.resolve() },
    onProgress: () => undefined,
    ...overrides,
  });
  return { ...result, content: Buffer.concat(chunks) };
}
