import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface SummaryCardProps {
  tile: ReactNode;
  title: string;
  details: string;
  accessory?: ReactNode;
}

export function SummaryCard({ tile, title, details, accessory }: SummaryCardProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {tile}
      <View style={styles.text}>
        <AppText variant="emphasis" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" tone="secondaryLabel">
          {details}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.card,
  },
  text: { flex: 1 },
});
