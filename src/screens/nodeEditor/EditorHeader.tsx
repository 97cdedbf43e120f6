import { useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/controls/IconButton';
import { MenuButton } from '../../components/controls/MenuButton';
import { HeaderTextButton } from '../../components/layout/HeaderTextButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { MenuAction } from '../../services/PopupMenu';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { EDITOR_STRINGS } from '../../strings/editorStrings';
import { useBranchCommands } from '../useBranchCommands';
import { useEditorSession } from './useEditorSession';
import { useHierarchyCommands } from './useHierarchyCommands';

interface EditorHeaderProps {
  isEditing: boolean;
  onFind: () => void;
}

export function EditorHeader({ isEditing, onFind }: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const session = useEditorSession();
  const { draft, editedNode, checklistActions } = session;
  const nodeId = editedNode.initialNode.id;
  const isList = useStore(draft, (state) => state.isList);
  const canUndo = useStore(draft, (state) => state.history.undoStack.length > 0);
  const canRedo = useStore(draft, (state) => state.history.redoStack.length > 0);
  const hasCheckedItems = useStore(draft, (state) =>
    state.history.current.items?.some((item) => item.isChecked),
  );
  const branchCommands = useBranchCommands([nodeId], () => navigation.goBack());
  const hierarchyCommands = useHierarchyCommands(nodeId);

  function prependStoreStep(command: MenuAction): MenuAction {
    return {
      ...command,
      onSelect: () => {
        session.storeNode();
        command.onSelect();
      },
    };
  }

  const menuItems = [
    isList && {
      title: EDITOR_STRINGS.uncheckAll,
      symbolName: 'circle',
      isDisabled: !hasCheckedItems,
      onSelect: checklistActions.uncheckAllItems,
    },
    isList && {
      title: EDITOR_STRINGS.deleteChecked,
      symbolName: 'text.badge.minus',
      isDisabled: !hasCheckedItems,
      onSelect: checklistActions.deleteCheckedItems,
    },
    { title: EDITOR_STRINGS.findInNote, symbolName: 'magnifyingglass', onSelect: onFind },
    {
      title: EDITOR_STRINGS.addChild,
      symbolName: 'arrow.turn.down.right',
      actions: hierarchyCommands.addChild.map(prependStoreStep),
    },
    ...[
      hierarchyCommands.convert,
      branchCommands.copy,
      branchCommands.move,
      branchCommands.delete,
    ].map(prependStoreStep),
  ];

  // A list has no separate edit mode, so its ticks can be undone at any time.
  const showsHistory = isEditing || (isList && (canUndo || canRedo));
  return (
    <ScreenHeader
      title=""
      rightItems={
        <>
          {showsHistory && (
            <IconButton
              icon={Undo}
              label={EDITOR_STRINGS.undoEdit}
              disabled={!canUndo}
              onPress={session.undoEdit}
            />
          )}
          {showsHistory && (
            <IconButton
              icon={Redo}
              label={EDITOR_STRINGS.redoEdit}
              disabled={!canRedo}
              onPress={session.redoEdit}
            />
          )}
          {!isEditing && (
            <IconButton
              icon={Share}
              label={branchCommands.share.title}
              onPress={prependStoreStep(branchCommands.share).onSelect}
            />
          )}
          <MenuButton items={menuItems} />
          {isEditing && (
            <HeaderTextButton
              isPrimary
              label={COMMON_STRINGS.done}
              onPress={session.finishEditing}
            />
          )}
          {!isEditing && !isList && (
            <HeaderTextButton
              isPrimary
              label={EDITOR_STRINGS.edit}
              onPress={session.startEditing}
            />
          )}
        </>
      }
    />
  );
}
