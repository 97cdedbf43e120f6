import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import type { FolderId } from '../../domain/treeNode';
import { useOverlays } from '../../hooks/useOverlays';
import { useTreeStore } from '../../hooks/useTreeStore';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { IconButton } from '../controls/IconButton';
import { NewFolderModal } from '../nodes/NewFolderModal';

interface NewFolderButtonProps {
  parentId: FolderId;
  onCreate: (folderId: string) => void;
}

export function NewFolderButton({ parentId, onCreate }: NewFolderButtonProps): ReactElement {
  const { openOverlay } = useOverlays();
  const createNode = useTreeStore((state) => state.createNode);
  const createFolder = (title: string): void =>
    onCreate(createNode(parentId, { kind: 'folder', title }).id);
  return (
    <IconButton
      icon={FolderPlus}
      label={NODE_STRINGS.newFolder}
      onPress={() => openOverlay(<NewFolderModal parentId={parentId} onConfirm={createFolder} />)}
    />
  );
}
