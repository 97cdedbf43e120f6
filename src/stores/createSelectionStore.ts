import { createStore, type StoreApi } from 'zustand';
import { toggleSetMember } from '../domain/toggleSetMember';
import type { FolderId } from '../domain/treeNode';

export interface NodeSelection {
  readonly folderId: FolderId;
  /** Children of folderId. */
  readonly nodeIds: ReadonlySet<string>;
}

export interface SelectionState {
  /** Null outside selection mode. */
  readonly selection: NodeSelection | null;
  selectNodes: (folderId: FolderId, nodeIds: readonly string[]) => void;
  toggleNode: (nodeId: string) => void;
  endSelection: () => void;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore((set, get) => ({
    selection: null,
    selectNodes: (folderId, nodeIds) => set({ selection: { folderId, nodeIds: new Set(nodeIds) } }),
    toggleNode: (nodeId) => {
      const { selection } = get();
      if (selection === null) return;
      set({ selection: { ...selection, nodeIds: toggleSetMember(selection.nodeIds, nodeId) } });
    },
    endSelection: () => set({ selection: null }),
  }));
}
