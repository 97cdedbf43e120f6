import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import type { ChecklistItem } from '../../../domain/checklist';
import type { ListSort } from '../../../domain/treeNode';
import { useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { ICON_SIZES } from '../../../theme/layoutTokens';
import { DraftInput } from '../DraftInput';
import { useEditorSession } from '../useEditorSession';
import { CHECKLIST_STYLES } from './checklistStyles';

interface ItemInputProps {
  item: ChecklistItem;
  listSort: ListSort;
}

export function ItemInput({ item: { key, text }, listSort }: ItemInputProps): ReactElement {
  const colors = useColorTokens();
  const { cursor, checklistActions } = useEditorSession();
  const removeItem = (): void => checklistActions.removeItem(key, listSort);

  function splitAtCursor(): void {
    const { startIndex, endIndex } = cursor.getState().selection;
    checklistActions.changeItemText(
      key,
      `${text.slice(0, startIndex)}\n${text.slice(endIndex)}`,
      'command',
    );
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
        onSubmitEditing={splitAtCursor}
        onKeyPress={(event) => {
          if (event.nativeEvent.key !== 'Backspace' || text !== '') return;
          event.preventDefault();
          removeItem();
        }}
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
