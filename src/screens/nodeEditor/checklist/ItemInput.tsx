import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import type { ChecklistItem } from '../../../domain/checklist';
import type { ListSort } from '../../../domain/treeNode';
import { useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { ICON_SIZES } from '../../../theme/layoutTokens';
import { DraftInput } from '../DraftInput';
import { useEditorSession } from '../useEditorSession';
import { CHECKLIST_STYLES } from './checklistStyles';

// An Android keyboard that is composing a word reports Backspace after the change that it caused.
const KEY_EVENT_LAG_MS = Platform.OS === 'android' ? 80 : 0;

interface ItemInputProps {
  item: ChecklistItem;
  listSort: ListSort;
}

export function ItemInput({ item: { key, text }, listSort }: ItemInputProps): ReactElement {
  const colors = useColorTokens();
  const { checklistActions } = useEditorSession();
  const changedAtMsRef = useRef(-Infinity);
  const [isRemovalPending, setIsRemovalPending] = useState(false);

  // Unmounting a focused input closes the keyboard, so the previous item takes the focus first.
  useEffect(() => {
    if (isRemovalPending) checklistActions.removeItem(key);
  }, [checklistActions, isRemovalPending, key]);

  function removeItem(): void {
    checklistActions.moveCursorToPreviousItem(key, listSort);
    setIsRemovalPending(true);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const belongsToLastChange = performance.now() - changedAtMsRef.current < KEY_EVENT_LAG_MS;
    if (event.nativeEvent.key !== 'Backspace' || text !== '' || belongsToLastChange) return;
    event.preventDefault();
    removeItem();
  }

  return (
    <>
      <DraftInput
        field={key}
        label={EDITOR_STRINGS.itemText}
        placeholder=""
        variant="noteBody"
        value={text}
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        style={CHECKLIST_STYLES.text}
        onChange={() => {
          changedAtMsRef.current = performance.now();
        }}
        onKeyPress={handleKeyPress}
        onSubmitEditing={checklistActions.splitActiveItem}
      />
      <IconButton
        icon={X}
        label={EDITOR_STRINGS.removeItem}
        size={ICON_SIZES.field}
        color={colors.secondaryLabel}
        onPress={removeItem}
      />
    </>
  );
}
