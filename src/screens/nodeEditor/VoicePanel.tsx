import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/controls/ActionButton';
import { AppText } from '../../components/text/AppText';
import { alignToCodePoint } from '../../domain/textRange';
import { useColorTokens } from '../../hooks/useColorTokens';
import { VOICE_STRINGS } from '../../strings/editorStrings';
import { CORNER_RADII, ICON_SIZES, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import { useEditorSession } from './useEditorSession';

// The panel shows the end of a long utterance, which is the part that is still changing.
const MAX_INTERIM_LENGTH = 80;

export function VoicePanel(): ReactElement | null {
  const colors = useColorTokens();
  const { isListening, interimText, stopListening } = useStore(useEditorSession().voice);
  if (!isListening) return null;

  const startIndex = alignToCodePoint(interimText, interimText.length - MAX_INTERIM_LENGTH);
  const shownText = startIndex === 0 ? interimText : `…${interimText.slice(startIndex)}`;
  return (
    <View
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <AudioLines size={ICON_SIZES.header} color={colors.tint} />
      <View style={styles.text}>
        <AppText variant="caption" tone="linkLabel">
          {VOICE_STRINGS.listening}
        </AppText>
        <AppText variant="message" tone={shownText === '' ? 'secondaryLabel' : 'label'}>
          {shownText || VOICE_STRINGS.prompt}
        </AppText>
      </View>
      <ActionButton appearance="plain" label={VOICE_STRINGS.stop} onPress={stopListening} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: PAGE_MARGIN,
    marginBottom: SPACING_SCALE.sm,
    paddingStart: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, paddingStart: SPACING_SCALE.md, paddingVertical: 10 },
});
