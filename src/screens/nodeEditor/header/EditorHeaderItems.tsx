import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { HeaderTextButton } from '../../../components/layout/HeaderTextButton';
import { COMMON_STRINGS } from '../../../strings/commonStrings';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { useBranchCommands } from '../../useBranchCommands';
import { useEditorSession } from '../useEditorSession';
import { EditorMenu } from './EditorMenu';
import { HistoryButtons } from './HistoryButtons';

interface EditorHeaderItemsProps {
  onFind: () => void;
}

export function EditorHeaderItems({ onFind }: EditorHeaderItemsProps): ReactElement {
  const navigation = useNavigation();
  const session = useEditorSession();
  const isList = useStore(session.draft, (state) => state.isList);
  const isEditing = useStore(session.cursor, (state) => state.activeField !== null);
  const commands = useBranchCommands([session.editedNode.initialNode.id], () =>
    navigation.goBack(),
  );

  function shareNode(): void {
    session.storeNode();
    commands.share.onSelect();
  }

  return (
    <>
      <HistoryButtons isEditing={isEditing} />
      {!isEditing && <IconButton icon={Share} label={commands.share.title} onPress={shareNode} />}
      <EditorMenu
        branchCommands={[commands.copy, commands.move, commands.delete]}
        onFind={onFind}
      />
      {isEditing && (
        <HeaderTextButton isPrimary label={COMMON_STRINGS.done} onPress={session.finishEditing} />
      )}
      {!isEditing && !isList && (
        <HeaderTextButton isPrimary label={EDITOR_STRINGS.edit} onPress={session.startEditing} />
      )}
    </>
  );
}
