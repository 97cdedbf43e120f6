import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { AppTextInput, type AppTextInputProps } from '../../components/text/AppTextInput';
import type { TextRange } from '../../domain/textRange';
import type { EditorField } from '../../stores/editor/createCursorStore';
import { useEditorSession } from './useEditorSession';

interface DraftInputProps extends AppTextInputProps {
  field: EditorField;
  value: string;
  /** Whether the next render replaces this input. Its edits are ignored until then. */
  isObsolete?: () => boolean;
}

/** An input whose text, focus and selection are kept in step with the editor session. */
export function DraftInput({ field, isObsolete, ...inputProps }: DraftInputProps): ReactElement {
  const { cursor, setFieldText } = useEditorSession();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextRange>({ startIndex: 0, endIndex: 0 });
  const isActive = useStore(cursor, (state) => state.activeField === field);
  const requestedIndex = useStore(cursor, (state) =>
    state.activeField === field ? state.requestedIndex : null,
  );

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  function handleChangeText(text: string): void {
    if (isObsolete?.()) return;
    const { activeField, selection, reportSelection, moveCursor } = cursor.getState();
    // A request for the position that the cursor already had produces no selection event to end it.
    if (activeField === field) reportSelection(field, selection);
    const isAccepted = setFieldText(field, text, 'typing');
    // The selection event of a rejected edit follows in the same task, so the cursor returns after it.
    if (!isAccepted && activeField === field) {
      queueMicrotask(() => moveCursor(field, selection.endIndex));
    }
  }

  return (
    <AppTextInput
      ref={inputRef}
      multiline
      autoFocus={isActive}
      textAlignVertical="top"
      selection={
        requestedIndex === null ? undefined : { start: requestedIndex, end: requestedIndex }
      }
      onChangeText={handleChangeText}
      onFocus={() => {
        if (cursor.getState().activeField !== field) {
          cursor.getState().reportSelection(field, selectionRef.current);
        }
      }}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        selectionRef.current = { startIndex: selection.start, endIndex: selection.end };
        if (cursor.getState().activeField === field) {
          cursor.getState().reportSelection(field, selectionRef.current);
        }
      }}
      {...inputProps}
    />
  );
}
