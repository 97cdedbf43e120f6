export type ColorScheme = 'light' | 'dark';

/** One colour for each scheme. A node stores the light variant of a preset. */
export type SchemeVariants = Readonly<Record<ColorScheme, string>>;

export interface Hue {
  /** For icons, dots and translucent fills; not for text. */
  readonly accent: string;
  readonly text: SchemeVariants;
  readonly background: SchemeVariants;
}

export const HUE_NAMES = [
  'red',
  'orange',
  'amber',
  'green',
  'teal',
  'blue',
  'violet',
  'pink',
] as const;

export type HueName = (typeof HUE_NAMES)[number];

export const HUES: Readonly<Record<HueName, Hue>> = {
  red: {
    accent: '#EF4444',
    text: { light: '#B91C1C', dark: '#FCA5A5' },
    background: { light: '#FFE1DE', dark: '#3A1A18' },
  },
  orange: {
    accent: '#F97316',
    text: { light: '#9A3412', dark: '#FDBA74' },
    background: { light: '#FFE7CF', dark: '#3A2410' },
  },
  amber: {
    accent: '#F59E0B',
    text: { light: '#92400E', dark: '#FCD34D' },
    background: { light: '#FFF4C7', dark: '#332B0C' },
  },
  green: {
    accent: '#22C55E',
    text: { light: '#166534', dark: '#86EFAC' },
    background: { light: '#DDF5E1', dark: '#14301C' },
  },
  teal: {
    accent: '#14B8A6',
    text: { light: '#115E59', dark: '#5EEAD4' },
    background: { light: '#D5F4EF', dark: '#0F2F2C' },
  },
  blue: {
    accent: '#3B82F6',
    text: { light: '#1D4ED8', dark: '#93C5FD' },
    background: { light: '#DCEBFF', dark: '#142740' },
  },
  violet: {
    accent: '#8B5CF6',
    text: { light: '#6D28D9', dark: '#C4B5FD' },
    background: { light: '#EBE2FF', dark: '#281D42' },
  },
  pink: {
    accent: '#EC4899',
    text: { light: '#9D174D', dark: '#F9A8D4' },
    background: { light: '#FFE0EF', dark: '#3A172A' },
  },
};

export function getKeywordHue(keywordId: string): Hue {
  let checksum = 0;
  for (let index = 0; index < keywordId.length; index += 1) checksum += keywordId.charCodeAt(index);
  return HUES[HUE_NAMES[checksum % HUE_NAMES.length] ?? 'blue'];
}
