import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { MenuButton } from '../../components/controls/MenuButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NewFolderModal } from '../../components/nodes/NewFolderModal';
import { CHILD_SORTS, type FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { useTreeStore } from '../../hooks/useTreeStore';
import type { MenuItem } from '../../services/PopupMenu';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import { formatFolderTitle, NODE_STRINGS } from '../../strings/nodeStrings';
import { PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { EXPORT_STRINGS } from '../../strings/transferStrings';
import type { AppNavigation } from '../AppRouteParams';
import { createNewNoteParams } from '../routeBuilders';
import { useBranchCommands } from '../useBranchCommands';
import { useChildSort } from './useChildSort';

interface BrowserHeaderProps {
  folderId: FolderId;
  hasChildren: boolean;
}

export const BrowserHeader = memo(function BrowserHeader({
  folderId,
  hasChildren,
}: BrowserHeaderProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { tree, lock, selection } = useAppStores();
  const { openOverlay } = useOverlays();
  const hasPassword = useStore(lock, (state) => state.hasPassword);
  const folderTitle = useTreeStore(({ notebook }) => formatFolderTitle(notebook.tree, folderId));
  const [childSort, setChildSort] = useChildSort(folderId);
  const commands = useBranchCommands(folderId === null ? [] : [folderId], () =>
    navigation.goBack(),
  );

  function promptForFolder(): void {
    openOverlay(
      <NewFolderModal
        parentId={folderId}
        onConfirm={(title) => tree.getState().createNode(folderId, { kind: 'folder', title })}
      />,
    );
  }

  const addItems: MenuItem[] = [
    {
      title: NODE_STRINGS.newNote,
      symbolName: 'square.and.pencil',
      onSelect: () => navigation.navigate('NodeEditor', createNewNoteParams(folderId)),
    },
    {
      title: NODE_STRINGS.newChecklist,
      symbolName: 'checklist',
      onSelect: () => navigation.navigate('NodeEditor', createNewNoteParams(folderId, true)),
    },
    { title: NODE_STRINGS.newFolder, symbolName: 'folder.badge.plus', onSelect: promptForFolder },
  ];

  const moreItems: (MenuItem | false)[] = [
    {
      title: BROWSER_STRINGS.select,
      symbolName: 'checkmark.circle',
      isDisabled: !hasChildren,
      onSelect: () => selection.getState().selectNodes(folderId, []),
    },
    {
      title: BROWSER_STRINGS.sortBy,
      symbolName: 'arrow.up.arrow.down',
      actions: CHILD_SORTS.map((option) => ({
        title: BROWSER_STRINGS.childSorts[option],
        isChecked: option === childSort,
        onSelect: () => setChildSort(option),
      })),
    },
    {
      title: BROWSER_STRINGS.outline,
      symbolName: 'list.bullet.indent',
      onSelect: () => navigation.navigate('Outline', { folderId }),
    },
    folderId !== null && {
      title: BROWSER_STRINGS.editFolder,
      symbolName: 'pencil',
      onSelect: () => navigation.navigate('NodeEditor', { nodeId: folderId }),
    },
    folderId !== null && {
      title: BROWSER_STRINGS.thisFolder,
      symbolName: 'folder',
      actions: [
        commands.copy,
        commands.move,
        commands.share,
        {
          title: EXPORT_STRINGS.title,
          symbolName: 'arrow.up.doc',
          onSelect: () => navigation.navigate('Export', { nodeId: folderId }),
        },
        commands.delete,
      ],
    },
    hasPassword && {
      title: LOCK_STRINGS.lockNow,
      symbolName: 'lock',
      onSelect: () => lock.getState().lockApp('manual'),
    },
    {
      title: PREFERENCE_STRINGS.title,
      symbolName: 'gearshape',
      onSelect: () => navigation.navigate('Preferences'),
    },
  ];

  return (
    <ScreenHeader
      title={folderId === null ? COMMON_STRINGS.appName : folderTitle}
      rightItems={
        <>
          <MenuButton items={moreItems} />
          <MenuButton icon={Plus} label={BROWSER_STRINGS.add} items={addItems} />
        </>
      }
    />
  );
});
