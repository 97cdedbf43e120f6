import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { TouchTarget } from './TouchTarget';

// The segments share one row.
const MAX_FONT_SCALE = 1.4;

export interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  formatOption: (option: Option) => string;
  onChange: (option: Option) => void;
}

interface SegmentedControlLayoutProps {
  /** Yoga widens a row whose children grow to all the available space, unlike CSS. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Option> & SegmentedControlLayoutProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.controlFill }]} />
      {options.map((option) => (
        <TouchTarget
          key={option}
          role="radio"
          label={formatOption(option)}
          aria-checked={option === value}
          style={[styles.segment, isFullWidth && styles.growingSegment]}
          onPress={() => onChange(option)}
        >
          <View
            style={[styles.thumb, option === value && { backgroundColor: colors.controlThumb }]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatOption(option)}
            </AppText>
          </View>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexShrink: 1, paddingHorizontal: 2 },
  track: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0, borderRadius: 9 },
  segment: { flexShrink: 1, paddingVertical: SPACING_SCALE.sm },
  growingSegment: { flexGrow: 1 },
  thumb: { alignItems: 'center', paddingHorizontal: 10, paddingVertical: 5, borderRadius: 7 },
});
