import { getChildIds, getNode, type NodeTree } from './nodeTree';
import { assertTextLimits, type TreeNode } from './treeNode';

export type NodeEdit = Partial<
  Omit<TreeNode, 'id' | 'parentId' | 'position' | 'createdAt' | 'modifiedAt'>
>;

// These only change how a node is displayed, so they leave modifiedAt as it is.
const DISPLAY_FIELDS: readonly (keyof NodeEdit)[] = ['listSort', 'childSort', 'showModified'];

export class FolderNotEmptyError extends Error {
  constructor(folderId: string) {
    super(`folderId ${folderId} has children and cannot become a note`);
  }
}

/** Returns the edited node, or the same object when no field changes. */
export function editNode(
  tree: NodeTree,
  nodeId: string,
  edit: NodeEdit,
  modifiedAt: string,
): TreeNode {
  const node = getNode(tree, nodeId);
  const fields = Object.keys(edit) as (keyof NodeEdit)[];
  const changedFields = fields.filter((field) => edit[field] !== node[field]);
  if (changedFields.length === 0) return node;
  if (edit.kind === 'note' && getChildIds(tree, nodeId).length > 0) {
    throw new FolderNotEmptyError(nodeId);
  }

  const editedNode = { ...node, ...edit };
  assertTextLimits(editedNode);
  const isDisplayOnly = changedFields.every((field) => DISPLAY_FIELDS.includes(field));
  return isDisplayOnly ? editedNode : { ...editedNode, modifiedAt };
}
