import type { ImportedNotebook, ImportRequest } from '../../../src/formats/importTypes';
import { readImportFile } from '../../../src/formats/readImportFile';
import { createByteReader } from './createByteReader';

export const IMPORTED_AT = '2026-05-01T12:00:00.000Z';

export type FileContent = string | Uint8Array;

export interface ImportResult extends ImportedNotebook {
  readonly stagedImages: ReadonlyMap<string | null, Uint8Array>;
}

/** Runs readImportFile on content in memory, with a slicer that yields at every opportunity. */
export async function importFile(
  fileName: string,
  content: FileContent,
  overrides: Partial<ImportRequest> = {},
): Promise<ImportResult> {
  const stagedImages = new Map<string, Uint8Array>();
  const notebook = await readImportFile({
    fileName,
    reader: createByteReader(new Uint8Array(Buffer.from(content))),
    isOwnBackup: false,
    importedAt: IMPORTED_AT,
    stageImage: (bytes) => {
      const path = `staged/${stagedImages.size + 1}`;
      stagedImages.set(path, bytes);
      return path;
    },
    slicer: { isSliceOver: () => true, yieldToUi: () => Promise.resolve() },
    onProgress: () => undefined,
    ...overrides,
  });
  return { ...notebook, stagedImages };
}
