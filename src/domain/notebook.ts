import { groupDeletedEntries, type DeletedBranch, type DeletedEntry } from './deletedBranch';
import type { Keyword } from './keyword';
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

/** Everything that the user wrote, indexed. Only applyNotebookChange modifies it. */
export interface Notebook {
  /** Increases with every change. */
  revision: number;
  readonly tree: NodeTree;
  readonly keywordIdsByNodeId: Map<string, readonly string[]>;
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

export function getKeywordIds(notebook: Notebook, nodeId: string): readonly string[] {
  return notebook.keywordIdsByNodeId.get(nodeId) ?? NO_KEYWORD_IDS;
}

export function getNodeKeywords(notebook: Notebook, nodeId: string): Keyword[] {
  return getKeywordIds(notebook, nodeId).flatMap(
    (keywordId) => notebook.keywordsById.get(keywordId) ?? [],
  );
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

  for (const { nodeId, keywordId } of removed.nodeKeywords ?? []) {
    const keywordIds = getKeywordIds(notebook, nodeId).filter((id) => id !== keywordId);
    if (keywordIds.length === 0) notebook.keywordIdsByNodeId.delete(nodeId);
    else notebook.keywordIdsByNodeId.set(nodeId, keywordIds);
  }
  for (const { nodeId, keywordId } of saved.nodeKeywords ?? []) {
    const keywordIds = getKeywordIds(notebook, nodeId);
    if (!keywordIds.includes(keywordId)) {
      notebook.keywordIdsByNodeId.set(nodeId, [...keywordIds, keywordId]);
    }
  }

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
