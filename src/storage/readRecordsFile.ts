import type { ImportedNotebook, ImportRequest } from '../formats/importTypes';
import { readImportFile } from '../formats/readImportFile';
import type { FileStore } from '../services/FileStore';
import { stageImage } from './temporaryFiles';

/** Reads and closes request.reader. Its images stay in cacheFiles until removeStagedImages. */
export async function readRecordsFile(
  cacheFiles: FileStore,
  request: Omit<ImportRequest, 'stageImage' | 'importedAt'>,
): Promise<ImportedNotebook> {
  try {
    return await readImportFile({
      ...request,
      stageImage: (bytes) => stageImage(cacheFiles, bytes),
      importedAt: new Date().toISOString(),
    });
  } finally {
    request.reader.close();
  }
}
