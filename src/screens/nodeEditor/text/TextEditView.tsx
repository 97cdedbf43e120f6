import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';
import { DraftInput } from '../DraftInput';
import { TitleInput } from '../TitleInput';
import { useDraftContent, useEditedNode, useEditorSession } from '../useEditorSession';

/** The body input scrolls itself, so the platform keeps the cursor visible above the keyboard. */
export function TextEditView(): ReactElement {
  const { kind } = useEditedNode(useEditorSession());
  return (
    <>
      <View style={styles.title}>
        <TitleInput />
      </View>
      <DraftInput
        field="body"
        label={EDITOR_STRINGS.body}
        placeholder={EDITOR_STRINGS.bodyPlaceholders[kind]}
        variant="noteBody"
        value={useDraftContent('body')}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: EDITOR_MARGIN },
  body: { flex: 1, paddingHorizontal: EDITOR_MARGIN, paddingVertical: SPACING_SCALE.sm },
});
