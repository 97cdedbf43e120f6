import { formatNumber } from './formatCount';

export const WIDGET_STRINGS = {
  locked: 'Locked',
  lockedHint: 'Tap to unlock Fernfold',
  noteDeleted: 'Note deleted',
  noteDeletedHint: 'Tap to open your notes',
  unreadable: 'Can’t load',
  unreadableHint: 'Tap to open Fernfold',
  shortUnlockHint: 'Tap to unlock',
  shortOpenHint: 'Open the app',
  updateFailed: 'Couldn’t update the home-screen widget.',
  formatHiddenCount: (count: number): string => `${formatNumber(count)} more`,
  formatDestination: (folderTitle: string): string => `In ${folderTitle}`,
} as const;

export const WIDGET_CONFIG_STRINGS = {
  title: 'Set up widget',
  modeSection: 'What the widget does',
  modes: {
    list: { label: 'Open the note list', details: 'Shows your top-level notes and folders.' },
    editNote: { label: 'Edit a chosen note', details: 'Keeps one note a tap away.' },
    newNote: { label: 'Create a new note', details: 'Opens a blank note, ready for typing.' },
  },
  pickerTitles: { note: 'Choose a note', folder: 'Choose a folder' },
  pickerHints: {
    note: 'Tap the note that the widget should open.',
    folder: 'Tap the folder that new notes should go in.',
  },
  noteSection: 'Which note it opens',
  folderSection: 'Where new notes go',
  choose: 'Choose',
  noNotes: 'You have no notes yet. Create one in Fernfold first.',
  titlesVisible: 'The widget shows titles and list progress, never the text of a note.',
  titlesLocked: 'While you have a password, the widget shows “Locked” in place of titles.',
  save: 'Save widget',
  readFailed: 'Couldn’t read this widget’s settings. Choose them again, or cancel to keep them.',
  saveFailed: 'Couldn’t save the widget. Check that your phone has free space, then try again.',
} as const;
