import { maskCheckboxPrefixes } from '../listLine';
import { getDisplayTitle } from '../nodePreview';
import type { TreeNode } from '../treeNode';
import { foldText } from './foldText';

export interface SearchEntry {
  readonly node: TreeNode;
  readonly foldedTitle: string;
  /** Null until a search first needs it. */
  foldedBody: string | null;
}

export function createSearchEntry(node: TreeNode): SearchEntry {
  return { node, foldedTitle: foldText(getDisplayTitle(node)), foldedBody: null };
}

export function getFoldedBody(entry: SearchEntry): string {
  entry.foldedBody ??= foldText(
    entry.node.isList ? maskCheckboxPrefixes(entry.node.body) : entry.node.body,
  );
  return entry.foldedBody;
}
