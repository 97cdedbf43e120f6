import type { Backup } from '../domain/backupPolicy';
import { compareByCodeUnit } from '../domain/compareText';
import type { ExportRequest } from '../formats/exportTypes';
import { writeExportFile } from '../formats/treenotes/writeExportFile';
import type { FileStore } from '../services/FileStore';
import { writeRecordsFile } from './writeRecordsFile';

const BACKUP_DIRECTORY = 'backups';
const PARTIAL_BACKUP_PATH = `${BACKUP_DIRECTORY}/partial.tmp`;

// The name holds the metadata, so the list needs no database and opens no file.
const FILE_NAME_PATTERN =
  /^fernfold-(backup|safety)-([\d-]{10})T(\d\d)-(\d\d)-(\d\d)-(\d{3})Z-(\d+)\.json$/;

function formatFileName(createdAt: string, nodeCount: number, isSafetyBackup: boolean): string {
  return `fernfold-${isSafetyBackup ? 'safety' : 'backup'}-${createdAt.replace(/[:.]/g, '-')}-${nodeCount}.json`;
}

function parseBackupFile(fileName: string, sizeBytes: number): Backup | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (match === null) return null;
  const [, kind, date, hours, minutes, seconds, milliseconds, nodeCount] = match;
  return {
    fileName,
    createdAt: `${date}T${hours}:${minutes}:${seconds}.${milliseconds}Z`,
    sizeBytes,
    nodeCount: Number(nodeCount),
    isSafetyBackup: kind === 'safety',
  };
}

export function getBackupPath(fileName: string): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** Newest first. */
export function listBackups(documentFiles: FileStore): Backup[] {
  return documentFiles
    .listFiles(BACKUP_DIRECTORY)
    .flatMap((name) => parseBackupFile(name, documentFiles.getFileSize(getBackupPath(name))) ?? [])
    .sort((left, right) => compareByCodeUnit(right.createdAt, left.createdAt));
}

/** Returns the fileName, which the file receives only once it is complete. Calls must not overlap. */
export async function writeBackupFile(
  documentFiles: FileStore,
  request: Omit<ExportRequest, 'writer'>,
  isSafetyBackup: boolean,
): Promise<string> {
  const fileName = formatFileName(request.exportedAt, request.records.nodes.length, isSafetyBackup);
  await writeRecordsFile(documentFiles, PARTIAL_BACKUP_PATH, writeExportFile, request);
  try {
    await documentFiles.moveFromUri(
      documentFiles.getUri(PARTIAL_BACKUP_PATH),
      getBackupPath(fileName),
    );
  } catch (error) {
    documentFiles.removeFile(PARTIAL_BACKUP_PATH);
    throw error;
  }
  return fileName;
}
