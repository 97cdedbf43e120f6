import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import type { Hue } from '../../theme/hues';
import { CORNER_RADII, ICON_SIZES, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

const CHIP_GAP = 6;

/** For a view in which chips wrap. */
export const CHIP_GROUP_STYLE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: CHIP_GAP,
};

/** For a scroll view or a list that holds one row of chips. */
export const CHIP_BAR_PROPS: ScrollViewProps = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: { flexGrow: 0, flexShrink: 0 },
  contentContainerStyle: { gap: CHIP_GAP, paddingHorizontal: PAGE_MARGIN },
};

interface ChipProps extends Omit<TouchTargetProps, 'label'> {
  text: string;
  label?: string;
  /** Without a hue, the chip is neutral. */
  hue?: Hue;
  /** "dot" is a dot in the hue's colour. */
  icon?: LucideIcon | 'dot';
  /** Makes the chip a toggle. */
  isSelected?: boolean;
}

export function Chip({
  text,
  label = text,
  hue,
  icon: Icon,
  isSelected,
  ...targetProps
}: ChipProps): ReactElement {
  const colors = useColorTokens();
  const color = hue?.text[colors.scheme] ?? colors.secondaryLabel;
  const backgroundColor = hue?.background[colors.scheme] ?? colors.surface;
  return (
    <TouchTarget
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...targetProps}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor, borderColor: isSelected ? hue?.accent : backgroundColor },
        ]}
      >
        {Icon === 'dot' ? (
          <View style={[styles.dot, { backgroundColor: hue?.accent }]} />
        ) : (
          Icon && <Icon size={ICON_SIZES.inline} color={color} />
        )}
        <AppText variant="chip" numberOfLines={1} style={[styles.text, { color }]}>
          {text}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 260 },
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1.5,
  },
  dot: { width: 6, height: 6, borderRadius: CORNER_RADII.pill },
  text: { flexShrink: 1 },
});
