import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { DEFAULT_BG_COLOR, DEFAULT_TEXT_COLOR, type TreeNode } from '../domain/treeNode';
import { COLOR_TOKENS, DARK_COLOR_TOKENS, type ColorTokens } from './colorTokens';
import { HUES, type ColorScheme, type SchemeVariants } from './hues';

extend([a11yPlugin, mixPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const SECONDARY_LABEL_FADE = 0.36;

export type NoteColors = Pick<TreeNode, 'textColor' | 'bgColor'>;

const DEFAULT_TEXT: SchemeVariants = { light: DEFAULT_TEXT_COLOR, dark: DARK_COLOR_TOKENS.label };
const DEFAULT_BACKGROUND: SchemeVariants = {
  light: DEFAULT_BG_COLOR,
  dark: DARK_COLOR_TOKENS.surface,
};
const TEXT_PRESETS = [DEFAULT_TEXT, ...Object.values(HUES).map((hue) => hue.text)];
const BACKGROUND_PRESETS = [
  DEFAULT_BACKGROUND,
  ...Object.values(HUES).map((hue) => hue.background),
];

const resolvedTokensByKey = new Map<string, ColorTokens>();

export function getContrastRatio(color: string, background: string): number {
  return colord(color).contrast(background);
}

function findPreset(
  presets: readonly SchemeVariants[],
  storedColor: string,
): SchemeVariants | undefined {
  return presets.find((preset) => preset.light === storedColor.toUpperCase());
}

function getContrastingScheme(variants: SchemeVariants, otherColor: string): ColorScheme {
  return getContrastRatio(variants.light, otherColor) >= getContrastRatio(variants.dark, otherColor)
    ? 'light'
    : 'dark';
}

function resolveBackground({ textColor, bgColor }: NoteColors, themeScheme: ColorScheme): string {
  const preset = findPreset(BACKGROUND_PRESETS, bgColor);
  if (preset === undefined) return bgColor;
  const isTextCustom = findPreset(TEXT_PRESETS, textColor) === undefined;
  const isUnreadable =
    isTextCustom && getContrastRatio(textColor, preset[themeScheme]) < MIN_TEXT_CONTRAST;
  return preset[isUnreadable ? getContrastingScheme(preset, textColor) : themeScheme];
}

function computeNoteTokens(noteColors: NoteColors, themeScheme: ColorScheme): ColorTokens {
  const background = resolveBackground(noteColors, themeScheme);
  const textPreset = findPreset(TEXT_PRESETS, noteColors.textColor);
  const label = textPreset?.[getContrastingScheme(textPreset, background)] ?? noteColors.textColor;
  const baseTokens = COLOR_TOKENS[getContrastingScheme(DEFAULT_TEXT, background)];
  if (background === baseTokens.surface) return { ...baseTokens, label };

  function findReadableColor(candidates: readonly string[], minContrast: number): string {
    return (
      candidates.find((color) => getContrastRatio(color, background) >= minContrast) ??
      baseTokens.label
    );
  }

  const fadedLabel = colord(label).mix(background, SECONDARY_LABEL_FADE).toHex();
  const secondaryLabel = findReadableColor([fadedLabel, label], MIN_TEXT_CONTRAST);
  return {
    ...baseTokens,
    screenBackground: background,
    surface: background,
    label,
    secondaryLabel,
    decoration: secondaryLabel,
    separator: colord(background).mix(baseTokens.label, 0.12).toHex(),
    tint: findReadableColor([baseTokens.tint], MIN_ICON_CONTRAST),
    linkLabel: findReadableColor([baseTokens.linkLabel], MIN_TEXT_CONTRAST),
  };
}

/** The tokens for everything that is drawn on a node's background. LOOK.md has the rules. */
export function resolveNoteColors(noteColors: NoteColors, themeScheme: ColorScheme): ColorTokens {
  const key = `${themeScheme}${noteColors.textColor}${noteColors.bgColor}`;
  const tokens = resolvedTokensByKey.get(key) ?? computeNoteTokens(noteColors, themeScheme);
  resolvedTokensByKey.set(key, tokens);
  return tokens;
}
