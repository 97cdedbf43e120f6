import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface ProgressBarProps {
  percent: number;
  text: string;
}

export function ProgressBar({ percent, text }: ProgressBarProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View accessible role="progressbar" aria-label={text} style={styles.row}>
      <View style={[styles.track, { backgroundColor: colors.separator }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.tint }]} />
      </View>
      <AppText variant="caption" tone="secondaryLabel">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  track: { flex: 1, borderRadius: CORNER_RADII.pill },
  fill: { height: 4, borderRadius: CORNER_RADII.pill },
});
