import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/controls/IconButton';
import { KeywordEditor } from '../../components/keywords/KeywordEditor';
import { BottomBar } from '../../components/layout/BottomBar';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useOverlays } from '../../hooks/useOverlays';
import { COLOR_STRINGS, PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { EDITOR_STRINGS, PROPERTIES_STRINGS, VOICE_STRINGS } from '../../strings/editorStrings';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { getTranslucentFill } from '../../theme/colorTokens';
import { CORNER_RADII, ICON_SIZES } from '../../theme/layoutTokens';
import type { AppNavigation } from '../AppRouteParams';
import { ColorSheet } from './ColorSheet';
import { PropertiesSheet } from './PropertiesSheet';
import { useEditorSession } from './useEditorSession';

export const EditorToolbar = memo(function EditorToolbar(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const colors = useColorTokens();
  const { openOverlay } = useOverlays();
  const session = useEditorSession();
  const { draft, voice, editedNode } = session;
  const nodeId = editedNode.initialNode.id;
  const isList = useStore(draft, (state) => state.isList);
  const isListening = useStore(voice, (state) => state.isListening);

  function openSheet(sheet: ReactElement): void {
    session.storeNode();
    openOverlay(sheet);
  }

  function openIconPicker(): void {
    session.storeNode();
    navigation.navigate('IconPicker', { nodeId });
  }

  function renderButton(
    icon: LucideIcon,
    label: string,
    onPress: () => void,
    isOn?: boolean,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        role={isOn === undefined ? 'button' : 'switch'}
        aria-checked={isOn}
        size={ICON_SIZES.toolbar}
        color={isOn ? colors.tint : colors.secondaryLabel}
        style={[styles.button, isOn && { backgroundColor: getTranslucentFill(colors.tint) }]}
        onPress={onPress}
      />
    );
  }

  return (
    <BottomBar layout="toolbar">
      {renderButton(Palette, COLOR_STRINGS.title, () =>
        openSheet(<ColorSheet session={session} />),
      )}
      {renderButton(ImageIcon, PICTURE_STRINGS.pickerTitle, openIconPicker)}
      {renderButton(ListChecks, EDITOR_STRINGS.listMode, session.toggleListMode, isList)}
      {renderButton(Tag, KEYWORD_STRINGS.title, () =>
        openSheet(<KeywordEditor nodeIds={[nodeId]} />),
      )}
      {renderButton(SlidersHorizontal, PROPERTIES_STRINGS.title, () =>
        openSheet(<PropertiesSheet session={session} />),
      )}
      {renderButton(Mic, VOICE_STRINGS.start, session.toggleVoiceInput, isListening)}
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: CORNER_RADII.pill },
});
