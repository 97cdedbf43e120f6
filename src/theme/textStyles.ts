// Android selects the weight of a bundled font by its family name, not by fontWeight.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export interface FontStyle {
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly lineHeight: number;
}

function createFontStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): FontStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}

/** The font size setting scales these. */
const NOTE_TEXT_STYLES = {
  noteTitle: createFontStyle('bold', 24, 31),
  noteBody: createFontStyle('regular', 16, 25),
  cardTitle: createFontStyle('semibold', 16, 21),
  excerpt: createFontStyle('regular', 13, 19),
};

export const TEXT_STYLES = {
  ...NOTE_TEXT_STYLES,
  display: createFontStyle('bold', 24, 31),
  header: createFontStyle('semibold', 17, 23),
  headerAction: createFontStyle('regular', 17, 23),
  emphasis: createFontStyle('semibold', 16, 22),
  body: createFontStyle('regular', 16, 22),
  message: createFontStyle('regular', 15, 22),
  footnote: createFontStyle('regular', 13, 19),
  chip: createFontStyle('medium', 13, 18),
  heading: createFontStyle('semibold', 13, 18),
  caption: createFontStyle('medium', 12, 16),
  badge: createFontStyle('medium', 11, 15),
};

export type TextVariant = keyof typeof TEXT_STYLES;

export function getFontStyle(variant: TextVariant, noteTextScale: number): FontStyle {
  const style = TEXT_STYLES[variant];
  if (noteTextScale === 1 || !(variant in NOTE_TEXT_STYLES)) return style;
  return {
    ...style,
    fontSize: Math.round(style.fontSize * noteTextScale),
    lineHeight: Math.round(style.lineHeight * noteTextScale),
  };
}
