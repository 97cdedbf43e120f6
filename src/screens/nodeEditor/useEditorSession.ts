import { createContext } from 'react';
import { useStore } from 'zustand';
import type { TreeNode } from '../../domain/treeNode';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useTreeStore } from '../../hooks/useTreeStore';
import type { DraftContent } from '../../stores/editor/createDraftStore';
import type { EditorSession } from '../../stores/editor/createEditorSession';

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  return useRequiredContext(EditorSessionContext, 'EditorSessionContext');
}

/** Selects from the stored node, or from its initial state while it is not in the tree. */
export function useEditedNodeValue<Value>(
  { editedNode: { initialNode } }: EditorSession,
  selectValue: (node: TreeNode) => Value,
): Value {
  return useTreeStore(({ notebook }) =>
    selectValue(notebook.tree.nodesById.get(initialNode.id) ?? initialNode),
  );
}

/** Re-renders on every autosave. */
export function useEditedNode(session: EditorSession): TreeNode {
  return useEditedNodeValue(session, (node) => node);
}

export function useDraftContent<Field extends keyof DraftContent>(
  field: Field,
): DraftContent[Field] {
  return useStore(useEditorSession().draft, (state) => state.history.current[field]);
}
