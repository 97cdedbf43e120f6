import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { useEditorSession } from '../useEditorSession';

interface HistoryButtonsProps {
  isEditing: boolean;
}

export const HistoryButtons = memo(function HistoryButtons({
  isEditing,
}: HistoryButtonsProps): ReactElement | null {
  const { draft, undoEdit, redoEdit } = useEditorSession();
  const isList = useStore(draft, (state) => state.isList);
  const canUndo = useStore(draft, (state) => state.history.undoStack.length > 0);
  const canRedo = useStore(draft, (state) => state.history.redoStack.length > 0);

  // A list has no separate edit mode, so its ticks can be undone at any time.
  const isShown = isEditing || (isList && (canUndo || canRedo));
  if (!isShown) return null;
  return (
    <>
      <IconButton
        icon={Undo}
        label={EDITOR_STRINGS.undoEdit}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon={Redo}
        label={EDITOR_STRINGS.redoEdit}
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </>
  );
});
