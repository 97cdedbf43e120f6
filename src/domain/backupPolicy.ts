const MS_PER_HOUR = 3_600_000;

export const BACKUP_INTERVALS_HOURS = [1, 6, 12, 24, 72, 168] as const;

export interface Backup {
  readonly fileName: string;
  readonly createdAt: string;
  readonly sizeBytes: number;
  readonly nodeCount: number;
  /** Written just before Replace all or a restore. */
  readonly isSafetyBackup: boolean;
}

/** A backup dated in the future does not count, or a corrected clock would suspend backups. */
export function isBackupDue(
  backups: readonly Backup[],
  intervalHours: number,
  nowMs: number,
): boolean {
  return !backups.some((backup) => {
    const ageMs = nowMs - Date.parse(backup.createdAt);
    return !backup.isSafetyBackup && ageMs >= 0 && ageMs < intervalHours * MS_PER_HOUR;
  });
}

/**
 * Returns the backups that newBackup displaces from `backups`, which is sorted newest first. It
 * displaces only its own kind, and is itself kept whatever its date.
 */
export function selectBackupsToPrune(
  backups: readonly Backup[],
  newBackup: Pick<Backup, 'fileName' | 'createdAt' | 'isSafetyBackup'>,
  backupsKept: number,
): Backup[] {
  const maxCount = newBackup.isSafetyBackup ? 1 : backupsKept;
  const candidates = backups.filter(
    (backup) =>
      backup.isSafetyBackup === newBackup.isSafetyBackup && backup.fileName !== newBackup.fileName,
  );
  // A future date was written before the clock was set back. Ranked by that date, such backups
  // would never be pruned and would displace the recent ones.
  const isFutureDated = (backup: Backup): boolean => backup.createdAt > newBackup.createdAt;
  return candidates
    .filter((backup) => !isFutureDated(backup))
    .concat(candidates.filter(isFutureDated))
    .slice(maxCount - 1);
}
