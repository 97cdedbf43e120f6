import { groupDeletedEntries, type DeletedBranch, type DeletedEntry } from './deletedBranch';
import type { Keyword, NodeKeyword } from './keyword';
import { buildNodeTree, removeNodes, saveNodes, type NodeTree } from './nodeTree';
import type { NotebookRecords } from './notebookRecords';

export interface StoredRecords extends NotebookRecords {
  readonly deletedBranches: readonly DeletedEntry[];
}

/** One atomic edit, applied in the same way to memory and to storage: removals first. */
export interface NotebookChange {
  readonly removed?: Partial<StoredRecords>;
  readonly saved?: Partial<StoredRecords>;
}

/** Everything that the user wrote, indexed. Only applyNotebookChange and prepareChange modify it. */
export interface Notebook {
  /** Increases with every change. */
  revision: number;
  readonly tree: NodeTree;
  keywordIdsByNodeId: Map<string, readonly string[]>;
  // These two are small, and are replaced on change so that components can subscribe to them.
  keywordsById: ReadonlyMap<string, Keyword>;
  deletedBranchesById: ReadonlyMap<string, DeletedBranch>;
}

const NO_KEYWORD_IDS: readonly string[] = [];

export function buildNotebook({ nodes = [], ...otherRecords }: Partial<StoredRecords>): Notebook {
  const notebook: Notebook = {
    revision: 0,
    tree: buildNodeTree(nodes),
    keywordIdsByNodeId: new Map(),
    keywordsById: new Map(),
    deletedBranchesById: new Map(),
  };
  applyNotebookChange(notebook, { saved: otherRecords });
  return notebook;
}

export function countChangedNodes({ removed, saved }: NotebookChange): number {
  return (removed?.nodes?.length ?? 0) + (saved?.nodes?.length ?? 0);
}

export function getKeywordIds(notebook: Notebook, nodeId: string): readonly string[] {
  return notebook.keywordIdsByNodeId.get(nodeId) ?? NO_KEYWORD_IDS;
}

export function getNodeKeywords(notebook: Notebook, nodeId: string): Keyword[] {
  return getKeywordIds(notebook, nodeId).flatMap(
    (keywordId) => notebook.keywordsById.get(keywordId) ?? [],
  );
}

export function addKeywordLink(
  keywordIdsByNodeId: Notebook['keywordIdsByNodeId'],
  { nodeId, keywordId }: NodeKeyword,
): void {
  const keywordIds = keywordIdsByNodeId.get(nodeId);
  if (keywordIds?.includes(keywordId)) return;
  keywordIdsByNodeId.set(
    nodeId,
    keywordIds === undefined ? [keywordId] : [...keywordIds, keywordId],
  );
}

export function removeKeywordLink(
  keywordIdsByNodeId: Notebook['keywordIdsByNodeId'],
  { nodeId, keywordId }: NodeKeyword,
): void {
  const keywordIds = keywordIdsByNodeId.get(nodeId)?.filter((id) => id !== keywordId) ?? [];
  if (keywordIds.length === 0) keywordIdsByNodeId.delete(nodeId);
  else keywordIdsByNodeId.set(nodeId, keywordIds);
}

function copyWithChanges<Item extends { readonly id: string }>(
  itemsById: ReadonlyMap<string, Item>,
  removedItems: readonly Item[],
  savedItems: readonly Item[],
): ReadonlyMap<string, Item> {
  if (removedItems.length === 0 && savedItems.length === 0) return itemsById;
  const copy = new Map(itemsById);
  for (const item of removedItems) copy.delete(item.id);
  for (const item of savedItems) copy.set(item.id, item);
  return copy;
}

export function applyNotebookChange(
  notebook: Notebook,
  { removed = {}, saved = {} }: NotebookChange,
): void {
  removeNodes(notebook.tree, removed.nodes ?? []);
  saveNodes(notebook.tree, saved.nodes ?? []);

  const { keywordIdsByNodeId } = notebook;
  removed.nodeKeywords?.forEach((link) => removeKeywordLink(keywordIdsByNodeId, link));
  saved.nodeKeywords?.forEach((link) => addKeywordLink(keywordIdsByNodeId, link));

  notebook.keywordsById = copyWithChanges(
    notebook.keywordsById,
    removed.keywords ?? [],
    saved.keywords ?? [],
  );
  notebook.deletedBranchesById = copyWithChanges(
    notebook.deletedBranchesById,
    groupDeletedEntries(removed.deletedBranches ?? []),
    groupDeletedEntries(saved.deletedBranches ?? []),
  );
  notebook.revision += 1;
}
