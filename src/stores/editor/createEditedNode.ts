import type { NodeEdit } from '../../domain/editNode';
import { getKeywordIds } from '../../domain/notebook';
import { createTreeNode, type FolderId, type TreeNode } from '../../domain/treeNode';
import type { CoreStores } from '../createCoreStores';

type NodeText = Pick<TreeNode, 'title' | 'body'>;

export interface NewNoteOptions {
  readonly parentId: FolderId;
  readonly isList: boolean;
}

/** The node behind an editor. A new note enters the tree only once there is something to store. */
export interface EditedNode {
  readonly initialNode: TreeNode;
  /** Creates the note if it is still new, so an empty edit prepares it for other screens. */
  saveFields: (edit: NodeEdit) => void;
  saveText: (text: NodeText) => void;
  discardIfBlank: () => void;
}

function isTextBlank({ title, body }: NodeText): boolean {
  return title.trim() === '' && body.replaceAll('[ ]', '').trim() === '';
}

export function createEditedNode(
  { tree, settings }: CoreStores,
  nodeId: string,
  newNote?: NewNoteOptions,
): EditedNode {
  const { defaultTextColor: textColor, defaultBgColor: bgColor } = settings.getState().settings;
  const findNode = (): TreeNode | undefined => tree.getState().notebook.tree.nodesById.get(nodeId);
  // Once this is false, a missing node has been deleted and must not be recreated.
  let awaitsCreation = newNote !== undefined && findNode() === undefined;

  function saveFields(edit: NodeEdit): void {
    if (findNode() !== undefined) {
      tree.getState().updateNode(nodeId, edit);
    } else if (newNote !== undefined && awaitsCreation) {
      tree.getState().createNode(newNote.parentId, { id: nodeId, isList: newNote.isList, ...edit });
    }
    awaitsCreation = false;
  }

  return {
    initialNode: findNode() ?? createTreeNode({ id: nodeId, textColor, bgColor, ...newNote }),
    saveFields,
    saveText: (text) => {
      if (!awaitsCreation || !isTextBlank(text)) saveFields(text);
    },
    discardIfBlank: () => {
      const node = findNode();
      if (newNote === undefined || node?.kind !== 'note') return;
      const { notebook, applyChange } = tree.getState();
      const hasContent =
        !isTextBlank(node) ||
        node.imagePath !== null ||
        node.iconId !== null ||
        getKeywordIds(notebook, nodeId).length > 0;
      if (hasContent) return;
      applyChange({ removed: { nodes: [node] } });
      awaitsCreation = true;
    },
  };
}
