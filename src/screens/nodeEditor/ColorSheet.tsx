import type { ReactElement } from 'react';
import { NoteColorControls } from '../../components/colors/NoteColorControls';
import { ActionButton } from '../../components/controls/ActionButton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useSetting } from '../../hooks/useSetting';
import type { EditorSession } from '../../stores/editor/createEditorSession';
import { COLOR_STRINGS } from '../../strings/appearanceStrings';
import { useEditedNode } from './useEditorSession';

interface ColorSheetProps {
  session: EditorSession;
}

export function ColorSheet({ session }: ColorSheetProps): ReactElement {
  const node = useEditedNode(session);
  const [textColor] = useSetting('defaultTextColor');
  const [bgColor] = useSetting('defaultBgColor');
  const { saveFields } = session.editedNode;
  return (
    <BottomSheet title={COLOR_STRINGS.title} isDimmed={false}>
      <NoteColorControls noteColors={node} onChange={saveFields} />
      <ActionButton
        appearance="tinted"
        label={COLOR_STRINGS.useDefaults}
        onPress={() => saveFields({ textColor, bgColor })}
      />
    </BottomSheet>
  );
}
