import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorFormatsObject } from 'reanimated-color-picker';
import { COLOR_STRINGS } from '../../strings/appearanceStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { TextField } from '../controls/TextField';

const HEX_CODE = /^#?([0-9A-F]{6})$/;
const HEX_CODE_PREFIX = /^#?[0-9A-F]{0,6}$/;

interface CustomColorPickerProps {
  initialColor: string;
  onChange: (color: string) => void;
}

export function CustomColorPicker({
  initialColor,
  onChange,
}: CustomColorPickerProps): ReactElement {
  // A drag is not fed back into the picker's value, where it would move the thumb under the finger.
  const [pickerValue, setPickerValue] = useState(initialColor);
  const [hexInput, setHexInput] = useState(initialColor);

  function handlePickerChange({ hex }: ColorFormatsObject): void {
    const color = hex.slice(0, 7).toUpperCase();
    setHexInput(color);
    onChange(color);
  }

  function handleHexInput(input: string): void {
    setHexInput(input);
    const digits = HEX_CODE.exec(input.trim().toUpperCase())?.[1];
    if (digits === undefined) return;
    setPickerValue(`#${digits}`);
    onChange(`#${digits}`);
  }

  return (
    <ColorPicker
      value={pickerValue}
      boundedThumb
      thumbSize={28}
      sliderThickness={28}
      style={styles.picker}
      onChangeJS={handlePickerChange}
    >
      <Panel1 style={styles.panel} />
      <HueSlider style={styles.slider} />
      <TextField
        isOnSurface
        label={COLOR_STRINGS.hexCode}
        value={hexInput}
        errorMessage={
          HEX_CODE_PREFIX.test(hexInput.trim().toUpperCase()) ? null : COLOR_STRINGS.invalidHexCode
        }
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={handleHexInput}
      />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING_SCALE.md, paddingTop: SPACING_SCALE.sm },
  panel: { height: 132, borderRadius: CORNER_RADII.card },
  slider: { borderRadius: CORNER_RADII.pill },
});
