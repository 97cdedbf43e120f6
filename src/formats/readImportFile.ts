import { throttleProgress } from '../domain/throttleProgress';
import { IMPORT_REJECTIONS } from '../strings/formatStrings';
import { BYTES_PER_GB, MAX_FILE_BYTES } from './importLimits';
import { ImportRejectedError, type ImportedNotebook, type ImportRequest } from './importTypes';
import type { ImportContext } from './readerTypes';
import { selectReader } from './selectReader';
import { validateNotebook } from './validation/validateNotebook';
import { WarningLog } from './WarningLog';

/** The share of the progress range given to reading; validation takes the remainder. */
const READ_PROGRESS_SHARE = 0.95;

export async function readImportFile(request: ImportRequest): Promise<ImportedNotebook> {
  const { sizeBytes } = request.reader;
  if (sizeBytes === 0) throw new ImportRejectedError(IMPORT_REJECTIONS.emptyFile);
  if (sizeBytes > MAX_FILE_BYTES && !request.isOwnBackup) {
    throw new ImportRejectedError(
      IMPORT_REJECTIONS.formatFileTooLarge(MAX_FILE_BYTES / BYTES_PER_GB),
    );
  }

  const reportProgress = throttleProgress(request.onProgress);
  const context: ImportContext = {
    ...request,
    onProgress: (fraction) => reportProgress(fraction * READ_PROGRESS_SHARE),
    warningLog: new WarningLog(),
  };
  const readNotebook = selectReader(request);
  const notebook = await validateNotebook(await readNotebook(context), context);
  reportProgress(1);
  return notebook;
}
