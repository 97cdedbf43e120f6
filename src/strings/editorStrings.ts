import { formatCount, formatNumber } from './formatCount';
import { formatDayAndTimeInline } from './formatDate';

export const EDITOR_STRINGS = {
  title: 'Title',
  body: 'Note text',
  bodyPlaceholders: { note: 'Start writing…', folder: 'Add a description…' },
  edit: 'Edit',
  editHint: 'Double tap to edit',
  partOfLongNote: 'Part of a long note',
  showAllText: 'Show all',
  earlierText: 'Earlier text',
  laterText: 'Later text',
  undoEdit: 'Undo edit',
  redoEdit: 'Redo edit',
  listMode: 'List mode',
  convertToFolder: 'Convert to folder',
  convertToNote: 'Convert to note',
  folderNotEmpty: 'Only an empty folder can become a note. Move or delete its items first.',
  addChild: 'Add child',
  addItem: 'Add item',
  itemText: 'Item text',
  emptyItem: 'Empty item',
  removeItem: 'Remove item',
  uncheckAll: 'Uncheck all',
  deleteChecked: 'Delete checked',
  findInNote: 'Find in note',
  closeFind: 'Close find',
  previousMatch: 'Previous match',
  nextMatch: 'Next match',
  linkFailed: 'No app on this phone can open that link.',
  formatEdited: (timestamp: string): string => `Edited ${formatDayAndTimeInline(timestamp)}`,
  formatUnchecked: (count: number): string => `${formatCount(count, 'item')} unchecked`,
  formatMatchCounter: (index: number, count: number): string =>
    count === 0 ? 'No matches' : `${formatNumber(index + 1)} of ${formatNumber(count)}`,
} as const;

export const PROPERTIES_STRINGS = {
  title: 'Properties',
  listSorting: 'List sorting',
  listSorts: { manual: 'Manual', alpha: 'A–Z', uncheckedFirst: 'Unchecked first' },
  showModified: 'Show last modified date',
  created: 'Created',
  modified: 'Modified',
  location: 'Location',
  length: 'Length',
  formatLength: (characterCount: number): string => formatCount(characterCount, 'character'),
} as const;

export const VOICE_STRINGS = {
  start: 'Voice input',
  listening: 'Listening…',
  prompt: 'Speak now',
  stop: 'Stop',
  errors: {
    denied: 'Voice input needs microphone access',
    offlineUnavailable: 'Voice input unavailable offline',
    failed: 'Voice input stopped. Try again, or keep typing.',
  },
} as const;
