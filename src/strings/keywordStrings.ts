import { MAX_KEYWORD_LENGTH } from '../domain/keyword';
import { formatCount } from './formatCount';

export const KEYWORD_STRINGS = {
  title: 'Keywords',
  addKeyword: 'Add a keyword',
  add: 'Add keyword',
  suggestions: 'Suggestions',
  firstKeywordHint: 'Keywords gather notes from any folder, like “urgent” or “family”.',
  name: 'Keyword name',
  rename: 'Rename',
  renameTitle: 'Rename keyword',
  renameHint: 'Use the name of another keyword to merge the two.',
  nameTooLong: `A keyword can have up to ${MAX_KEYWORD_LENGTH} characters.`,
  emptyTitle: 'No keywords yet',
  emptyHint: 'Open a note and tap the tag in its toolbar to add one.',
  formatMore: (count: number): string => `${count} more`,
  formatRemove: (name: string): string => `Remove ${name}`,
  formatRename: (name: string): string => `Rename ${name}`,
  formatDelete: (name: string): string => `Delete ${name}`,
  formatDeleteQuestion: (name: string): string => `Delete “${name}”?`,
  formatDeleteExplanation: (count: number): string =>
    `The keyword is removed from ${formatCount(count, 'item')}. No notes are deleted.`,
} as const;
