import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SELECTION_MARK_SIZE } from '../../../components/controls/SelectionMark';
import { TouchTarget } from '../../../components/controls/TouchTarget';
import { AppText } from '../../../components/text/AppText';
import { useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { useEditorSession } from '../useEditorSession';
import { CHECKLIST_STYLES } from './checklistStyles';

export const AddItemRow = memo(function AddItemRow(): ReactElement {
  const colors = useColorTokens();
  const { checklistActions } = useEditorSession();
  return (
    <TouchTarget
      label={EDITOR_STRINGS.addItem}
      style={CHECKLIST_STYLES.row}
      onPress={checklistActions.addItem}
    >
      <View style={CHECKLIST_STYLES.mark}>
        <Plus size={SELECTION_MARK_SIZE} color={colors.linkLabel} />
      </View>
      <AppText variant="noteBody" tone="linkLabel" style={CHECKLIST_STYLES.text}>
        {EDITOR_STRINGS.addItem}
      </AppText>
    </TouchTarget>
  );
});
