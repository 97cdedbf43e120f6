import type { ReactElement } from 'react';
import { MAX_TITLE_LENGTH, type FolderId } from '../../domain/treeNode';
import { useTreeStore } from '../../hooks/useTreeStore';
import { formatFolderTitle, NODE_STRINGS } from '../../strings/nodeStrings';
import { NamePromptModal } from '../overlays/NamePromptModal';

interface NewFolderModalProps {
  parentId: FolderId;
  onConfirm: (title: string) => void;
}

export function NewFolderModal({ parentId, onConfirm }: NewFolderModalProps): ReactElement {
  const parentTitle = useTreeStore(({ notebook }) => formatFolderTitle(notebook.tree, parentId));
  return (
    <NamePromptModal
      title={NODE_STRINGS.newFolder}
      message={NODE_STRINGS.formatNewFolderLocation(parentTitle)}
      fieldLabel={NODE_STRINGS.folderName}
      maxLength={MAX_TITLE_LENGTH}
      tooLongMessage={NODE_STRINGS.folderNameTooLong}
      confirmLabel={NODE_STRINGS.createFolder}
      onConfirm={onConfirm}
    />
  );
}
