import { formatCount } from './formatCount';

export const SEARCH_STRINGS = {
  title: 'Search',
  searchNotes: 'Search notes',
  filters: 'Filters',
  allKeywords: 'All',
  hasUncheckedItems: 'Unchecked',
  hasCheckedItems: 'Checked',
  hasPicture: 'Has picture',
  onlyThisFolder: 'This folder',
  searching: 'Searching…',
  noResults: 'Nothing matches.',
  noResultsHint: 'Try fewer words, or turn off a filter.',
  idleTitle: 'Find any note',
  idleHint: 'Type a few letters, or pick a filter or a keyword.',
  formatResultCount: (count: number): string => formatCount(count, 'result'),
} as const;
