import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII } from '../../theme/layoutTokens';
import { TouchTarget } from '../controls/TouchTarget';

export const SWATCH_SIZE = 36;
// Yoga sums widths in single precision, so a row of exactly 100% wraps at some window widths.
const WIDTH_TOLERANCE_PERCENT = 0.01;

interface ColorSwatchProps {
  label: string;
  columnCount: number;
  fillColor?: string;
  outlineColor?: string;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function ColorSwatch({
  label,
  columnCount,
  fillColor,
  outlineColor,
  isSelected,
  onPress,
  children,
}: ColorSwatchProps): ReactElement {
  const colors = useColorTokens();
  return (
    <TouchTarget
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={{ width: `${100 / columnCount - WIDTH_TOLERANCE_PERCENT}%` }}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.tint : 'transparent' }]}>
        <View
          style={[
            styles.swatch,
            { backgroundColor: fillColor, borderColor: outlineColor ?? colors.separator },
          ]}
        >
          {children}
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: 2, borderWidth: 2, borderRadius: CORNER_RADII.pill },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADII.pill,
    overflow: 'hidden',
  },
});
