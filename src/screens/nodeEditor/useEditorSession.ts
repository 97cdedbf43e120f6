import { createContext } from 'react';
import { useStore } from 'zustand';
import type { TreeNode } from '../../domain/treeNode';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useTreeNode } from '../../hooks/useTreeStore';
import type { DraftContent } from '../../stores/editor/createDraftStore';
import type { EditorSession } from '../../stores/editor/createEditorSession';

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  return useRequiredContext(EditorSessionContext, 'EditorSessionContext');
}

/** The stored node, or its initial state while it is not in the tree. */
export function useEditedNode({ editedNode: { initialNode } }: EditorSession): TreeNode {
  return useTreeNode(initialNode.id) ?? initialNode;
}

export function useDraftContent<Field extends keyof DraftContent>(
  field: Field,
): DraftContent[Field] {
  return useStore(useEditorSession().draft, (state) => state.history.current[field]);
}
