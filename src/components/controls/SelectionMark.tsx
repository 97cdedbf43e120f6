import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII } from '../../theme/layoutTokens';

export const SELECTION_MARK_SIZE = 24;

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const colors = useColorTokens();
  if (!isSelected) {
    return <View style={[styles.mark, styles.outline, { borderColor: colors.secondaryLabel }]} />;
  }

  // On some custom note backgrounds the tint itself is white.
  const checkColor = colors.tint === colors.buttonLabel ? colors.surface : colors.buttonLabel;
  return (
    <View style={[styles.mark, { backgroundColor: colors.tint }]}>
      <Check size={15} strokeWidth={3} color={checkColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: SELECTION_MARK_SIZE,
    height: SELECTION_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
  outline: { borderWidth: 1.5 },
});
