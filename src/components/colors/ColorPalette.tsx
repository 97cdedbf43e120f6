import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLOR_STRINGS } from '../../strings/appearanceStrings';
import { HUE_NAMES, HUES, type Hue } from '../../theme/hues';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { ColorSwatch, SWATCH_SIZE } from './ColorSwatch';
import { CustomColorPicker } from './CustomColorPicker';
import { HueWheel } from './HueWheel';

export interface ColorPreset {
  readonly name: string;
  /** The colour that is stored, which can differ from the one shown in the dark theme. */
  readonly value: string;
  readonly fillColor?: string;
  readonly outlineColor?: string;
  /** Shows a letter in this colour. */
  readonly letterColor?: string;
}

export function createHuePresets(
  getColors: (hue: Hue) => Omit<ColorPreset, 'name'>,
): ColorPreset[] {
  return HUE_NAMES.map((hueName) => ({
    name: COLOR_STRINGS.hueNames[hueName],
    ...getColors(HUES[hueName]),
  }));
}

interface ColorPaletteProps {
  label: string;
  presets: readonly ColorPreset[];
  value: string;
  isPickerOpen: boolean;
  onPickerOpenChange: (isPickerOpen: boolean) => void;
  onChange: (color: string) => void;
}

/** Preset swatches, and a last one that opens a picker for any colour. */
export function ColorPalette({
  label,
  presets,
  value,
  isPickerOpen,
  onPickerOpenChange,
  onChange,
}: ColorPaletteProps): ReactElement {
  const windowWidth = useWindowDimensions().width;

  function selectPreset(preset: ColorPreset): void {
    onPickerOpenChange(false);
    onChange(preset.value);
  }

  const swatchCount = presets.length + 1;
  const fitsOneRow = swatchCount * MIN_TOUCH_SIZE <= windowWidth - 2 * PAGE_MARGIN;
  const columnCount = fitsOneRow ? swatchCount : Math.ceil(swatchCount / 2);

  return (
    <View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {presets.map((preset) => (
          <ColorSwatch
            key={preset.value}
            label={`${label}: ${preset.name}`}
            columnCount={columnCount}
            fillColor={preset.fillColor}
            outlineColor={preset.outlineColor}
            isSelected={preset.value === value}
            onPress={() => selectPreset(preset)}
          >
            {preset.letterColor !== undefined && (
              <AppText
                variant="emphasis"
                allowFontScaling={false}
                style={{ color: preset.letterColor }}
              >
                A
              </AppText>
            )}
          </ColorSwatch>
        ))}
        <ColorSwatch
          label={`${label}: ${COLOR_STRINGS.custom}`}
          columnCount={columnCount}
          isSelected={!presets.some((preset) => preset.value === value)}
          onPress={() => onPickerOpenChange(!isPickerOpen)}
        >
          <HueWheel size={SWATCH_SIZE} />
        </ColorSwatch>
      </View>
      {isPickerOpen && <CustomColorPicker initialColor={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
