import type { Backup } from '../domain/backupPolicy';
import { formatCount } from './formatCount';
import { formatDayAndTimeInline } from './formatDate';

export const BACKUP_STRINGS = {
  title: 'Backups',
  interval: 'Back up every',
  backupsKept: 'Backups kept',
  restoreFromBackup: 'Restore from backup',
  backUpNow: 'Back up now',
  backingUp: 'Backing up…',
  backedUp: 'Backup saved',
  nothingToBackUp: 'There are no notes to back up yet.',
  noBackups: 'None yet',
  emptyTitle: 'No backups yet',
  emptyHint: 'Fernfold backs up your notes by itself when you open or leave it.',
  restore: 'Restore',
  restoreThisBackup: 'Restore this backup',
  shareThisBackup: 'Share this backup',
  restoreQuestion: 'Restore this backup?',
  restoring: 'Restoring…',
  restoreFailed: 'Couldn’t restore that backup. Your notes are unchanged.',
  skipped: 'The last backup was skipped. Free some space and try again.',
  failedTitle: 'Backup failed',
  failed: 'The last backup couldn’t be written. Your notes and earlier backups are unchanged.',
  externalDirectory: 'Extra copy',
  chooseDirectory: 'Choose a folder',
  stopCopying: 'Stop copying',
  externalDirectoryHint:
    'Each backup is also saved to a folder you choose, so it survives an uninstall. Those files can be read without your password.',
  externalCopyFailedTitle: 'Extra copy failed',
  externalCopyFailed:
    'The backup is saved in Fernfold, but not in your folder. Check that the folder still exists, or choose it again.',
  chooseDirectoryFailed: 'Couldn’t use that folder. Try another one.',
  formatDetails: ({ nodeCount, isSafetyBackup }: Backup): string =>
    formatCount(nodeCount, 'item') + (isSafetyBackup ? ' · before an import' : ''),
  formatInterval: (hours: number): string =>
    hours > 24 ? formatCount(hours / 24, 'day') : formatCount(hours, 'hour'),
  formatRestoreExplanation: (
    createdAt: string,
    backupCount: number,
    currentCount: number,
  ): string => {
    const source = `${formatCount(backupCount, 'item')} from ${formatDayAndTimeInline(createdAt)}`;
    if (currentCount === 0) return `This brings back ${source}.`;
    return `This replaces your ${formatCount(currentCount, 'item')} with ${source}. A backup is made first.`;
  },
  formatRestored: (count: number): string => `${formatCount(count, 'item')} restored`,
} as const;

export const RECOVERY_STRINGS = {
  unreadableTitle: 'Couldn’t open your notes',
  unreadable: 'Part of this phone’s storage couldn’t be read. Nothing has been changed or deleted.',
  missingTitle: 'Bring your notes back?',
  missing: 'There are no notes on this phone, but there are backups of them.',
  stillUnreadable: 'That didn’t work. Restarting your phone may help.',
  openReadable: 'Open readable notes',
  openReadableQuestion: 'Open only what can be read?',
  open: 'Open',
  startEmpty: 'Start with no notes',
  formatOpenReadableExplanation: (count: number): string =>
    `${formatCount(count, 'item')} can be read. Anything else will be left out for good, unless it is in a backup.`,
} as const;
