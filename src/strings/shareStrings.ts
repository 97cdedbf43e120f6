import { formatCount } from './formatCount';

export const SHARE_STRINGS = {
  title: 'Share as text',
  includeSubnotes: 'Include subnotes',
  includeTitles: 'Include titles',
  indentByDepth: 'Indent by depth',
  includeCheckmarks: 'Include checkmarks',
  separator: 'Separator',
  separators: { blankLine: 'Blank line', dashes: 'Dashes' },
  preview: 'Preview',
  emptyPreview: 'There is no text to share with these options.',
  send: 'Send',
  copy: 'Copy text',
  copied: 'Copied',
  copyFailed: 'Couldn’t copy the text. It may be too long; use Send instead.',
  sentAsFile: 'This text is long, so it is sent as a .txt file.',
  shareFailed: 'Couldn’t open the share sheet. Try again.',
  formatNoteCount: (count: number): string => formatCount(count, 'note'),
} as const;

export const INCOMING_SHARE_STRINGS = {
  title: 'Add to Fernfold',
  photoHint: 'Tap a folder. Each photo becomes a note there.',
  textHint: 'Tap a folder. This text becomes a note there.',
  sharedPhoto: 'Shared photo',
  saving: 'Adding notes…',
  saveFailed: 'Couldn’t add the notes. Try again.',
  receiveFailed: 'Couldn’t read what was shared. Try sharing it again.',
  formatPhotoTitle: (date: string, index: number, count: number): string =>
    count === 1 ? `Photo, ${date}` : `Photo ${index + 1}, ${date}`,
  formatAdded: (count: number): string => `${formatCount(count, 'note')} added.`,
  formatUnreadable: (count: number): string => `${formatCount(count, 'photo')} couldn’t be read.`,
} as const;
