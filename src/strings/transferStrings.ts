import { formatCount } from './formatCount';
import { formatDayAndTimeInline, formatFullDate } from './formatDate';

export const IMPORT_STRINGS = {
  title: 'Import',
  intro: 'You’ll see what a file holds before anything changes.',
  sourcesTitle: 'Bring your notes from',
  sources: {
    treenotes: { name: 'Fernfold', details: 'An export or a backup (.json)' },
    markdown: { name: 'Markdown and text', details: 'One file, or a .zip of folders' },
    keep: { name: 'Google Keep', details: 'A Takeout archive (.zip or .tgz)' },
    enex: { name: 'Evernote', details: 'An exported notebook (.enex)' },
    opml: { name: 'OPML', details: 'An outline from Workflowy or Dynalist' },
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file…',
  importing: 'Importing…',
  formatRejectedTitle: (fileName: string): string => `Can’t import “${fileName}”`,
  unchanged: 'Your notes are unchanged.',
  readFailed: 'Couldn’t read that file. Your notes are unchanged.',
  importFailed: 'The import failed. Your notes are unchanged.',
  figures: {
    notes: ['note', 'notes'],
    folders: ['folder', 'folders'],
    pictures: ['picture', 'pictures'],
  },
  howToImport: 'How to import',
  merge: 'Merge',
  replaceAll: 'Replace all',
  replaceQuestion: 'Replace all your notes?',
  warnings: 'Skipped or changed',
  formatFolderTitle: (timestamp: string): string => `Imported ${formatFullDate(timestamp)}`,
  formatExported: (timestamp: string): string => `Exported ${formatDayAndTimeInline(timestamp)}`,
  formatMergeHint: (folderTitle: string): string =>
    `Adds everything to a new folder named “${folderTitle}”.`,
  formatReplaceHint: (count: number): string =>
    count === 0
      ? 'Puts everything at the top level, as it was.'
      : `Replaces your ${formatCount(count, 'item')}. A backup is made first.`,
  formatMergeAction: (count: number): string => `Merge ${formatCount(count, 'item')}`,
  formatReplaceAction: (count: number): string => `Replace all with ${formatCount(count, 'item')}`,
  formatImported: (count: number, skippedImageCount: number): string =>
    `${formatCount(count, 'item')} imported${skippedImageCount === 0 ? '' : `. ${formatCount(skippedImageCount, 'picture')} couldn’t be read.`}`,
} as const;

export const EXPORT_STRINGS = {
  title: 'Export',
  allNotes: 'All your notes',
  format: 'Format',
  formats: {
    treenotes: {
      name: 'Fernfold file',
      details: 'Keeps everything. Use it to move to a new phone.',
    },
    markdown: {
      name: 'Markdown',
      details: 'A .zip of folders, text files and pictures, for other apps.',
    },
    opml: { name: 'OPML', details: 'An outline without pictures, for outliner apps.' },
  },
  unprotected: 'An export can be read without your password. Keep it somewhere safe.',
  share: 'Export and share',
  saveToDirectory: 'Save to a folder',
  exporting: 'Exporting…',
  exportFailed: 'The export failed. Try again.',
  overLimitTitle: 'Too large to import again',
  overLimit:
    'Fernfold imports files of up to 2 GB and 200,000 items. To move these notes, export one folder at a time.',
  formatSaved: (directoryName: string): string => `Saved to “${directoryName}”.`,
  formatMissingImages: (count: number): string =>
    `Exported without ${formatCount(count, 'picture')} that couldn’t be found.`,
} as const;
