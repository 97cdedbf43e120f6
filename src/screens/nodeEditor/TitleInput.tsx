import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EDITOR_STRINGS } from '../../strings/editorStrings';
import { MIN_TOUCH_SIZE } from '../../theme/layoutTokens';
import { DraftInput } from './DraftInput';
import { useDraftContent, useEditorSession } from './useEditorSession';

export function TitleInput(): ReactElement {
  const { startEditing } = useEditorSession();
  return (
    <DraftInput
      field="title"
      label={EDITOR_STRINGS.title}
      variant="noteTitle"
      value={useDraftContent('title')}
      returnKeyType="next"
      submitBehavior="submit"
      style={styles.input}
      onSubmitEditing={startEditing}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 106, paddingVertical: 6 },
});
