import { formatCount, formatNumber } from './formatCount';

const UNTITLED = 'Untitled';
const MAX_QUOTED_LENGTH = 60;

function quoteName(name: string): string {
  const characters = Array.from(name.slice(0, 2 * MAX_QUOTED_LENGTH + 2));
  const text = characters.slice(0, MAX_QUOTED_LENGTH).join('').replace(/\s+/g, ' ').trim();
  return `“${text || UNTITLED}${characters.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

export const IMPORT_REJECTIONS = {
  emptyFile: 'This file is empty.',
  unknownFormat:
    'Fernfold can’t read this kind of file. Choose a Fernfold export, Markdown or text, OPML, a Google Keep Takeout or an Evernote export.',
  wrongFormat:
    'This file is in the wrong format: it isn’t a Fernfold export or a Google Keep note.',
  notUtf8: 'The text in this file isn’t UTF-8. Save it again as UTF-8, then import it.',
  truncated: 'This file is incomplete: it stops part-way through. Copy or export it again.',
  invalidJson: 'This file is damaged: it isn’t valid JSON. Export it again.',
  invalidXml: 'This file is damaged: it isn’t valid XML. Export it again.',
  damagedArchive: 'This archive is damaged or incomplete. Download or create it again.',
  encryptedArchive: 'This archive has a password. Zip the notes again without one.',
  formatNoNotes: (warnings: readonly string[]) =>
    ['There are no notes to import in this file.', ...warnings].join(' '),
  formatNewerVersion: (version: number) =>
    `This file comes from a newer version of Fernfold (file version ${version}). Update the app, then import it.`,
  formatInvalidSection: (section: string) =>
    `This file is damaged: its ${quoteName(section)} part is missing, repeated or not valid.`,
  formatInvalidRecord: (section: string, recordNumber: number, field: string) =>
    `This file is damaged: entry ${formatNumber(recordNumber)} of ${quoteName(section)} has no valid ${quoteName(field)}.`,
  formatDuplicateId: (id: string) =>
    `This file is damaged: two entries have the same id, ${quoteName(id)}.`,
  formatParentCycle: (title: string) =>
    `This file is damaged: the folder ${quoteName(title)} is inside itself.`,
  formatFileTooLarge: (gigabytes: number) =>
    `This file is over the import limit of ${gigabytes} GB.`,
  formatArchiveTooLarge: (gigabytes: number) =>
    `Once unpacked, this archive is over the import limit of ${gigabytes} GB.`,
  formatTooManyNodes: (maxCount: number) =>
    `This file is over the import limit of ${formatNumber(maxCount)} notes and folders.`,
  formatImageTooLarge: (megabytes: number) =>
    `A picture in this file is over the import limit of ${megabytes} MB.`,
  formatTextTooLarge: (megabytes: number) =>
    `A text in this file is over the import limit of ${megabytes} MB.`,
};

/** Sentences without their full stop, so that formatImportWarning can append names. */
const WARNING_FORMATTERS_BY_KIND = {
  orphanedNode: (count) =>
    `${formatCount(count, 'item')} will go to the top level, because the folder is missing from the file`,
  longTitle: (count) => `${formatCount(count, 'long title')} will continue in the note’s text`,
  longBody: (count) => `${formatCount(count, 'long note')} will continue in further notes`,
  longKeyword: (count) => `${formatCount(count, 'long keyword')} will be shortened`,
  missingImage: (count) =>
    `${formatCount(count, 'picture')} missing from the file will be left out`,
  damagedImage: (count) => `${formatCount(count, 'damaged picture')} will be skipped`,
  unusedImage: (count) =>
    `${formatCount(count, 'picture')} that no imported note uses will be skipped`,
  oversizedFile: (count) => `${formatCount(count, 'file')} too large to import will be skipped`,
  unsupportedFile: (count) =>
    `${formatCount(count, 'file')} of a kind that Fernfold can’t read will be skipped`,
  unsupportedAttachment: (count) =>
    `${formatCount(count, 'attachment')} will be skipped, because a note holds only text and a picture`,
  longPath: (count) =>
    `${formatCount(count, 'file')} nested too deeply in the archive will be skipped`,
  damagedFile: (count) => `${formatCount(count, 'damaged file')} will be skipped`,
  damagedNote: (count) => `${formatCount(count, 'damaged note')} will be skipped`,
  notUtf8: (count) =>
    `${formatCount(count, 'file')} whose name or text isn’t UTF-8 will be skipped`,
  trashedNote: (count) => `${formatCount(count, 'note')} from the Google Keep bin will be skipped`,
  unusedLabel: (count) =>
    `${formatCount(count, 'label')} that no imported note uses will be skipped`,
  encryptedText: (count) =>
    `Encrypted text in ${formatCount(count, 'note')} will be skipped, because only Evernote can open it`,
  reminder: (count) =>
    `Reminders in ${formatCount(count, 'note')} will be skipped, because Fernfold has none`,
  invalidDate: (count) =>
    `A date that can’t be read will be replaced in ${formatCount(count, 'note')}`,
} satisfies Record<string, (count: number) => string>;

export type ImportWarningKind = keyof typeof WARNING_FORMATTERS_BY_KIND;

/** `names` are the first of the `count` notes or files that the warning is about. */
export function formatImportWarning(
  kind: ImportWarningKind,
  count: number,
  names: readonly string[],
): string {
  const remainder = count > names.length ? ` and ${formatNumber(count - names.length)} more` : '';
  return `${WARNING_FORMATTERS_BY_KIND[kind](count)}: ${names.map(quoteName).join(', ')}${remainder}.`;
}

/** Text that readers put into notes and writers put into files. */
export const FORMAT_LABELS = {
  untitled: UNTITLED,
  archiveFolder: 'Archive',
  pinnedKeyword: 'Pinned',
  completedKeyword: 'Completed',
  outlineTitle: 'Fernfold notes',
  deepFoldersDirectory: 'Deeply nested folders',
  formatPartSuffix: (partNumber: number) => ` (${partNumber})`,
  formatDueDateSuffix: (date: string) => ` (due ${date})`,
};
