import { DELETED_BRANCH_RETENTION_DAYS } from '../domain/deletedBranch';
import { formatCount } from './formatCount';

export const BRANCH_STRINGS = {
  copy: 'Copy',
  move: 'Move',
  share: 'Share',
  delete: 'Delete',
  moving: 'Moving…',
  copying: 'Copying…',
  deleting: 'Deleting…',
  restoring: 'Restoring…',
  moveFailed: 'Couldn’t move that. Nothing was changed.',
  copyFailed: 'Couldn’t make the copy. Nothing was changed.',
  deleteFailed: 'Couldn’t delete. Nothing was changed.',
  restoreFailed: 'Couldn’t restore. Nothing was changed.',
  searchFolders: 'Search folders',
  deleteExplanation: `You can restore from Recently deleted for ${DELETED_BRANCH_RETENTION_DAYS} days.`,
  formatDeleteQuestion: (count: number): string => `Delete ${formatCount(count, 'item')}?`,
  formatDeleted: (count: number): string => `${formatCount(count, 'item')} deleted`,
  formatMoved: (folderTitle: string): string => `Moved to “${folderTitle}”`,
  formatCopied: (folderTitle: string): string => `Copied to “${folderTitle}”`,
  formatRestored: (folderTitle: string): string => `Restored to “${folderTitle}”`,
  formatSubject: (firstTitle: string, count: number): string =>
    count === 1 ? `“${firstTitle}”` : formatCount(count, 'item'),
  formatPickerTitle: (operation: 'move' | 'copy', subject: string): string =>
    `${operation === 'move' ? 'Move' : 'Copy'} ${subject}`,
  formatPickerHint: (
    operation: 'move' | 'copy',
    subject: string,
    includesFolder: boolean,
  ): string =>
    `Tap a folder to ${operation} ${subject} there.${includesFolder ? ' A folder can’t go inside itself.' : ''}`,
} as const;

export const RECENTLY_DELETED_STRINGS = {
  title: 'Recently deleted',
  explanation: `Items are deleted for good after ${DELETED_BRANCH_RETENTION_DAYS} days.`,
  restore: 'Restore',
  deleteNow: 'Delete now',
  empty: 'Empty',
  emptyTitle: 'Nothing deleted lately',
  emptyHint: `What you delete stays here for ${DELETED_BRANCH_RETENTION_DAYS} days, in case you change your mind.`,
  permanentWarning: 'This can’t be undone.',
  formatPermanentQuestion: (count: number): string =>
    `Delete ${formatCount(count, 'item')} for good?`,
  formatDetails: (itemCount: number, remainingDays: number): string =>
    `${formatCount(itemCount, 'item')} · ${formatCount(Math.max(1, remainingDays), 'day')} left`,
} as const;
