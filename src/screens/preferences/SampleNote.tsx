import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useSetting } from '../../hooks/useSetting';
import { PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { resolveNoteColors } from '../../theme/resolveNoteColors';

/** Previews the default colours and the font size. */
export function SampleNote(): ReactElement {
  const [textColor] = useSetting('defaultTextColor');
  const [bgColor] = useSetting('defaultBgColor');
  const { screenBackground, label, separator } = resolveNoteColors(
    { textColor, bgColor },
    useColorTokens().scheme,
  );
  return (
    <View style={[styles.note, { backgroundColor: screenBackground, borderColor: separator }]}>
      <AppText variant="cardTitle" style={{ color: label }}>
        {PREFERENCE_STRINGS.sampleTitle}
      </AppText>
      <AppText variant="noteBody" style={{ color: label }}>
        {PREFERENCE_STRINGS.sampleBody}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
