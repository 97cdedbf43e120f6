import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { selectWindowText } from '../../../stores/editor/createBodyActions';
import type { DraftState } from '../../../stores/editor/createDraftStore';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';
import { DraftInput } from '../DraftInput';
import { useEditedNodeValue, useEditorSession } from '../useEditorSession';

function selectWindowKey({ history }: DraftState): string {
  const { lengthBefore, lengthAfter } = history.current.bodyWindow;
  return `${lengthBefore}:${lengthAfter}`;
}

/**
 * Scrolls itself, so the platform keeps the cursor visible above the keyboard. Each window has its
 * own native input, because a late event with one window's text must never overwrite another's.
 */
export function BodyInput(): ReactElement {
  const session = useEditorSession();
  const kind = useEditedNodeValue(session, (node) => node.kind);
  const windowKey = useStore(session.draft, selectWindowKey);
  const windowText = useStore(session.draft, selectWindowText);
  return (
    <DraftInput
      key={windowKey}
      field="body"
      label={EDITOR_STRINGS.body}
      placeholder={EDITOR_STRINGS.bodyPlaceholders[kind]}
      variant="noteBody"
      value={windowText}
      isObsolete={() => windowKey !== selectWindowKey(session.draft.getState())}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: EDITOR_MARGIN, paddingVertical: SPACING_SCALE.sm },
});
