import { useRoute } from '@react-navigation/native';
import { NewFolderModal } from '../../../components/nodes/NewFolderModal';
import { FolderNotEmptyError } from '../../../domain/editNode';
import { useAppStores } from '../../../hooks/useAppStores';
import { useOverlays } from '../../../hooks/useOverlays';
import { useTreeNode } from '../../../hooks/useTreeStore';
import type { MenuAction } from '../../../services/PopupMenu';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { NODE_STRINGS } from '../../../strings/nodeStrings';
import type { AppScreenProps } from '../../AppRouteParams';
import { createNewNoteParams } from '../../routeBuilders';
import { useFolderNavigation } from '../../useFolderNavigation';

interface HierarchyCommands {
  readonly convert: MenuAction;
  readonly addChild: readonly MenuAction[];
}

export function useHierarchyCommands(nodeId: string): HierarchyCommands {
  const editorRoute = useRoute<AppScreenProps<'NodeEditor'>['route']>();
  const jumpToFolder = useFolderNavigation();
  const { openOverlay } = useOverlays();
  const { tree, notices } = useAppStores();
  const { createNode, updateNode } = tree.getState();
  const node = useTreeNode(nodeId);

  function convertToFolder(): void {
    updateNode(nodeId, { kind: 'folder' });
    jumpToFolder(nodeId);
  }

  function convertToNote(): void {
    try {
      updateNode(nodeId, { kind: 'note' });
      jumpToFolder(node?.parentId ?? null, editorRoute);
    } catch (error) {
      if (!(error instanceof FolderNotEmptyError)) throw error;
      notices.getState().showError(EDITOR_STRINGS.folderNotEmpty);
    }
  }

  function addChildNote(): void {
    updateNode(nodeId, { kind: 'folder' });
    jumpToFolder(nodeId, { name: 'NodeEditor', params: createNewNoteParams(nodeId) });
  }

  function addChildFolder(title: string): void {
    convertToFolder();
    createNode(nodeId, { kind: 'folder', title });
  }

  return {
    convert:
      node?.kind === 'folder'
        ? { title: EDITOR_STRINGS.convertToNote, symbolName: 'doc.text', onSelect: convertToNote }
        : {
            title: EDITOR_STRINGS.convertToFolder,
            symbolName: 'folder.badge.plus',
            onSelect: convertToFolder,
          },
    addChild: [
      { title: NODE_STRINGS.newNote, symbolName: 'square.and.pencil', onSelect: addChildNote },
      {
        title: NODE_STRINGS.newFolder,
        symbolName: 'folder.badge.plus',
        onSelect: () =>
          openOverlay(<NewFolderModal parentId={nodeId} onConfirm={addChildFolder} />),
      },
    ],
  };
}
