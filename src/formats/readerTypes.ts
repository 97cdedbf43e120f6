import type { ImportedNotebook, ImportRequest } from './importTypes';
import type { WarningLog } from './WarningLog';

export interface ImportContext extends ImportRequest {
  readonly warningLog: WarningLog;
}

/** A reader's output. Its fields have valid types; validateNotebook enforces every other rule. */
export type ParsedNotebook = Omit<ImportedNotebook, 'imageCount' | 'warnings'>;
