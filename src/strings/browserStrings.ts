import { formatNumber } from './formatCount';

export const BROWSER_STRINGS = {
  add: 'Add',
  select: 'Select',
  selectAll: 'Select all',
  selectNone: 'Select none',
  sortBy: 'Sort by',
  childSorts: { manual: 'Manual order', title: 'Title', modified: 'Last modified' },
  outline: 'Outline',
  editFolder: 'Edit folder',
  thisFolder: 'This folder',
  breadcrumb: 'Folder path',
  showFullPath: 'Show full path',
  emptyRoot: 'No notes yet — tap + to create one.',
  emptyRootHint: 'Folders go as deep as you like. No account or connection needed.',
  emptyFolder: 'This folder is empty',
  emptyFolderHint: 'Tap + to add a note or another folder.',
  emptyOutlineHint: 'Your notes and folders will appear here as one tree.',
  importFromFile: 'Import from a file',
  formatSelectedCount: (count: number): string =>
    count === 0 ? 'Select items' : `${formatNumber(count)} selected`,
  formatExpand: (title: string): string => `Expand ${title}`,
  formatCollapse: (title: string): string => `Collapse ${title}`,
  formatDepth: (depth: number): string => `Depth ${formatNumber(depth)}`,
} as const;
