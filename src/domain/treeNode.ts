import { v4 as createUuid } from 'uuid';

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 100_000;
export const DEFAULT_TEXT_COLOR = '#000000';
export const DEFAULT_BG_COLOR = '#FFFFFF';
export const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

export const NODE_KINDS = ['note', 'folder'] as const;
export const LIST_SORTS = ['manual', 'alpha', 'uncheckedFirst'] as const;
export const CHILD_SORTS = ['manual', 'title', 'modified'] as const;

export type NodeKind = (typeof NODE_KINDS)[number];
export type ListSort = (typeof LIST_SORTS)[number];
export type ChildSort = (typeof CHILD_SORTS)[number];

/** The id of a folder node, or null for the root. */
export type FolderId = string | null;

export interface TreeNode {
  readonly id: string;
  readonly parentId: FolderId;
  readonly kind: NodeKind;
  readonly title: string;
  readonly body: string;
  readonly position: number;
  readonly textColor: string;
  readonly bgColor: string;
  readonly iconId: string | null;
  readonly iconColor: string | null;
  /** Relative to the document directory, whose absolute path changes with iOS app updates. */
  readonly imagePath: string | null;
  readonly isList: boolean;
  readonly listSort: ListSort;
  readonly showModified: boolean;
  /** Timestamps have the form of Date.toISOString(), so they compare as strings. */
  readonly createdAt: string;
  readonly modifiedAt: string;
  /** Display order of a folder's children. Absent means "manual". */
  readonly childSort?: ChildSort;
}

export class TextLimitError extends Error {
  constructor(
    readonly field: 'title' | 'body',
    length: number,
    maxLength: number,
  ) {
    super(`${field} length ${length} exceeds the maximum of ${maxLength}`);
  }
}

export function assertTextLimits({ title, body }: Pick<TreeNode, 'title' | 'body'>): void {
  if (title.length > MAX_TITLE_LENGTH) {
    throw new TextLimitError('title', title.length, MAX_TITLE_LENGTH);
  }
  if (body.length > MAX_BODY_LENGTH) {
    throw new TextLimitError('body', body.length, MAX_BODY_LENGTH);
  }
}

export function createTreeNode(fields: Partial<TreeNode>): TreeNode {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  return {
    id: fields.id ?? createUuid(),
    parentId: null,
    kind: 'note',
    title: '',
    body: '',
    position: 1,
    textColor: DEFAULT_TEXT_COLOR,
    bgColor: DEFAULT_BG_COLOR,
    iconId: null,
    iconColor: null,
    imagePath: null,
    isList: false,
    listSort: 'manual',
    showModified: true,
    createdAt,
    modifiedAt: createdAt,
    ...fields,
  };
}
