import type { ImportedNotebook, ImportRequest } from '../formats/importTypes';
import { readImportFile } from '../formats/readImportFile';
import type { FileStore } from '../services/FileStore';
import { removeTemporaryFiles, TEMPORARY_DIRECTORIES } from './temporaryFiles';
import { writeFileBytes } from './writeFileBytes';

/** Reads and closes request.reader. Its images replace those staged in cacheFiles by the last call. */
export async function readRecordsFile(
  cacheFiles: FileStore,
  request: Omit<ImportRequest, 'stageImage' | 'importedAt'>,
): Promise<ImportedNotebook> {
  let stagedImageCount = 0;

  function stageImage(bytes: Uint8Array): string {
    stagedImageCount += 1;
    const path = `${TEMPORARY_DIRECTORIES.stagedImages}/${stagedImageCount}.jpg`;
    writeFileBytes(cacheFiles, path, bytes);
    return path;
  }

  try {
    removeTemporaryFiles(cacheFiles, 'stagedImages');
    return await readImportFile({ ...request, stageImage, importedAt: new Date().toISOString() });
  } catch (error) {
    removeTemporaryFiles(cacheFiles, 'stagedImages');
    throw error;
  } finally {
    request.reader.close();
  }
}
