import type { ListProgress } from '../domain/listLine';
import { getDisplayTitle } from '../domain/nodePreview';
import type { NodeTree } from '../domain/nodeTree';
import { truncateText } from '../domain/textRange';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type FolderId,
  type TreeNode,
} from '../domain/treeNode';
import { getPathNodes } from '../domain/treeTraversal';
import { COMMON_STRINGS } from './commonStrings';
import { formatCount, formatNumber } from './formatCount';

const SHORT_TITLE_LENGTH = 40;

export const NODE_STRINGS = {
  newNote: 'New note',
  newChecklist: 'New checklist',
  newFolder: 'New folder',
  folderName: 'Folder name',
  createFolder: 'Create',
  kindNames: { note: 'Note', folder: 'Folder' },
  untitled: { note: 'Untitled note', folder: 'Untitled folder' },
  picture: 'Picture',
  missingPicture: 'Picture not found',
  textLimits: {
    title: `A title can have up to ${MAX_TITLE_LENGTH} characters, so that text wasn’t added.`,
    body: `A note can have up to ${formatNumber(MAX_BODY_LENGTH)} characters, so that text wasn’t added.`,
  },
  folderNameTooLong: `A name can have up to ${MAX_TITLE_LENGTH} characters.`,
  formatNewFolderLocation: (parentTitle: string): string => `Inside “${parentTitle}”`,
  formatItemCount: (count: number): string => formatCount(count, 'item'),
  formatProgress: ({ checkedCount, itemCount }: ListProgress): string =>
    `${formatNumber(checkedCount)} of ${formatNumber(itemCount)}`,
} as const;

export function formatNodeTitle(node: TreeNode): string {
  return getDisplayTitle(node) || NODE_STRINGS.untitled[node.kind];
}

/** For a title inside a sentence, a header or a path. */
export function formatShortTitle(node: TreeNode): string {
  const title = formatNodeTitle(node);
  return title.length > SHORT_TITLE_LENGTH
    ? `${truncateText(title, SHORT_TITLE_LENGTH).trimEnd()}…`
    : title;
}

export function formatFolderTitle(tree: NodeTree, folderId: FolderId): string {
  const folder = folderId === null ? undefined : tree.nodesById.get(folderId);
  return folder === undefined ? COMMON_STRINGS.root : formatShortTitle(folder);
}

/** "Root › Travel › Lisbon", with "…" in place of all but the last maxFolderCount folders. */
export function formatFolderPath(tree: NodeTree, folderId: FolderId, maxFolderCount = 2): string {
  const folders = getPathNodes(tree, folderId, maxFolderCount);
  const isShortened = folders[0] !== undefined && folders[0].parentId !== null;
  return [
    COMMON_STRINGS.root,
    ...(isShortened ? ['…'] : []),
    ...folders.map(formatShortTitle),
  ].join(' › ');
}
