import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MenuButton } from '../../../components/controls/MenuButton';
import type { MenuAction } from '../../../services/PopupMenu';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { useEditorSession } from '../useEditorSession';
import { useHierarchyCommands } from './useHierarchyCommands';

interface EditorMenuProps {
  branchCommands: readonly MenuAction[];
  onFind: () => void;
}

export function EditorMenu({ branchCommands, onFind }: EditorMenuProps): ReactElement {
  const { draft, editedNode, checklistActions, storeNode } = useEditorSession();
  const isList = useStore(draft, (state) => state.isList);
  const hasCheckedItems = useStore(draft, (state) =>
    state.history.current.items?.some((item) => item.isChecked),
  );
  const hierarchyCommands = useHierarchyCommands(editedNode.initialNode.id);

  function prependStoreStep(command: MenuAction): MenuAction {
    return {
      ...command,
      onSelect: () => {
        storeNode();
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
    ...[hierarchyCommands.convert, ...branchCommands].map(prependStoreStep),
  ];
  return <MenuButton items={menuItems} />;
}
