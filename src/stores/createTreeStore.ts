import { createStore, type StoreApi } from 'zustand';
import { editNode, type NodeEdit } from '../domain/editNode';
import { resolveFolderId } from '../domain/nodeTree';
import {
  applyNotebookChange,
  buildNotebook,
  type Notebook,
  type NotebookChange,
} from '../domain/notebook';
import { getEndPosition, planReorder } from '../domain/positions';
import { prepareChange } from '../domain/prepareChange';
import type { TimeSlicer } from '../domain/timeSlicer';
import { assertTextLimits, createTreeNode, type FolderId, type TreeNode } from '../domain/treeNode';
import type { SettingsState } from './createSettingsStore';

export interface TreeState {
  /** Updated in place. Select immutable values from it, or `revision` to follow every change. */
  readonly notebook: Notebook;
  readonly revision: number;
  setNotebook: (notebook: Notebook) => void;
  applyChange: (change: NotebookChange) => void;
  /** Plans in slices, again if the notebook changed meanwhile, then applies in one step. */
  applyPlannedChange: <Change extends NotebookChange>(
    slicer: TimeSlicer,
    planChange: (notebook: Notebook) => Promise<Change>,
  ) => Promise<Change>;
  /** Adds a node with the default colours to the end of parentId, or of the root if that is gone. */
  createNode: (parentId: FolderId, fields: NodeEdit & { id?: string }) => TreeNode;
  updateNode: (nodeId: string, edit: NodeEdit) => void;
  reorderNode: (nodeId: string, targetIndex: number) => void;
}

export function createTreeStore(
  settings: StoreApi<SettingsState>,
  persistChange: (change: NotebookChange) => void,
): StoreApi<TreeState> {
  return createStore((set, get) => ({
    notebook: buildNotebook({}),
    revision: 0,

    setNotebook: (notebook) => set({ notebook, revision: get().revision + 1 }),

    applyChange: (change) => {
      persistChange(change);
      applyNotebookChange(get().notebook, change);
      set({ revision: get().revision + 1 });
    },

    applyPlannedChange: async (slicer, planChange) => {
      for (;;) {
        const { notebook, revision } = get();
        const change = await planChange(notebook);
        const applyPreparedChange = await prepareChange(notebook, change, slicer);
        // This is the last point at which the operation can be cancelled.
        if (slicer.isSliceOver()) await slicer.yieldToUi();
        if (get().revision === revision) {
          persistChange(change);
          applyPreparedChange();
          set({ revision: revision + 1 });
          return change;
        }
      }
    },

    createNode: (requestedParentId, fields) => {
      const { tree } = get().notebook;
      const { defaultTextColor, defaultBgColor } = settings.getState().settings;
      const parentId = resolveFolderId(tree, requestedParentId);
      const node = createTreeNode({
        textColor: defaultTextColor,
        bgColor: defaultBgColor,
        ...fields,
        parentId,
        position: getEndPosition(tree, parentId),
      });
      assertTextLimits(node);
      get().applyChange({ saved: { nodes: [node] } });
      return node;
    },

    updateNode: (nodeId, edit) => {
      const { tree } = get().notebook;
      const node = editNode(tree, nodeId, edit, new Date().toISOString());
      if (node !== tree.nodesById.get(nodeId)) get().applyChange({ saved: { nodes: [node] } });
    },

    reorderNode: (nodeId, targetIndex) => {
      get().applyChange({
        saved: { nodes: planReorder(get().notebook.tree, nodeId, targetIndex) },
      });
    },
  }));
}
