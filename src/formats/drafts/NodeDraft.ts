import type { NodeKind } from '../../domain/treeNode';

/** A note or folder from another app, before it has an id. Its text may exceed the limits. */
export interface NodeDraft {
  title: string;
  parent?: NodeDraft;
  kind?: NodeKind;
  body?: string;
  isList?: boolean;
  bgColor?: string;
  keywordNames?: readonly string[];
  /** Paths that stageImage returned. */
  imagePaths?: readonly string[];
  createdAt?: string | null;
  modifiedAt?: string | null;
}
