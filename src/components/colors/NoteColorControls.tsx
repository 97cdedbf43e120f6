import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_BG_COLOR, DEFAULT_TEXT_COLOR } from '../../domain/treeNode';
import { useColorTokens } from '../../hooks/useColorTokens';
import { COLOR_STRINGS } from '../../strings/appearanceStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import {
  getContrastRatio,
  MIN_TEXT_CONTRAST,
  resolveNoteColors,
  type NoteColors,
} from '../../theme/resolveNoteColors';
import { AppText } from '../text/AppText';
import { ErrorText } from '../text/ErrorText';
import { ColorPalette, createHuePresets, type ColorPreset } from './ColorPalette';

interface NoteColorControlsProps {
  noteColors: NoteColors;
  onChange: (noteColors: NoteColors) => void;
}

export function NoteColorControls({
  noteColors: { textColor, bgColor },
  onChange,
}: NoteColorControlsProps): ReactElement {
  const { scheme, label, surface } = useColorTokens();
  const [openPicker, setOpenPicker] = useState<keyof NoteColors | null>(null);
  const noteColors = { textColor, bgColor };
  const resolvedColors = resolveNoteColors(noteColors, scheme);

  function renderPalette(
    field: keyof NoteColors,
    title: string,
    presets: ColorPreset[],
  ): ReactElement {
    return (
      <View style={styles.section}>
        <AppText variant="footnote" tone="secondaryLabel">
          {title}
        </AppText>
        <ColorPalette
          label={title}
          presets={presets}
          value={noteColors[field]}
          isPickerOpen={openPicker === field}
          onPickerOpenChange={(isOpen) => setOpenPicker(isOpen ? field : null)}
          onChange={(color) => onChange({ ...noteColors, [field]: color })}
        />
      </View>
    );
  }

  return (
    <>
      {/* The sheet grows upwards, so a message at its top does not move the picker during a drag. */}
      {getContrastRatio(resolvedColors.label, resolvedColors.surface) < MIN_TEXT_CONTRAST && (
        <ErrorText message={COLOR_STRINGS.lowContrast} />
      )}
      {renderPalette('bgColor', COLOR_STRINGS.background, [
        { name: COLOR_STRINGS.automatic, value: DEFAULT_BG_COLOR, fillColor: surface },
        ...createHuePresets(({ accent, background }) => ({
          value: background.light,
          fillColor: background[scheme],
          // The dark variants are too similar to tell apart by their fill.
          outlineColor: scheme === 'dark' ? accent : undefined,
        })),
      ])}
      {renderPalette('textColor', COLOR_STRINGS.text, [
        { name: COLOR_STRINGS.automatic, value: DEFAULT_TEXT_COLOR, letterColor: label },
        ...createHuePresets(({ text }) => ({ value: text.light, letterColor: text[scheme] })),
      ])}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING_SCALE.xs },
});
