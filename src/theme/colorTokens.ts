import type { ColorScheme } from './hues';

export interface ColorTokens {
  readonly scheme: ColorScheme;
  readonly screenBackground: string;
  /** Cards, fields, toolbars and sheets. */
  readonly surface: string;
  readonly controlFill: string;
  readonly controlThumb: string;
  readonly label: string;
  readonly secondaryLabel: string;
  /** Chevrons and dots; never text. */
  readonly decoration: string;
  readonly separator: string;
  /** Icons, checkboxes and progress; text uses linkLabel. */
  readonly tint: string;
  readonly linkLabel: string;
  readonly buttonFill: string;
  readonly buttonLabel: string;
  readonly dangerLabel: string;
  readonly dangerFill: string;
}

export const LIGHT_COLOR_TOKENS: ColorTokens = {
  scheme: 'light',
  screenBackground: '#F2F2F7',
  surface: '#FFFFFF',
  controlFill: '#E5E5EA',
  controlThumb: '#FFFFFF',
  label: '#000000',
  secondaryLabel: '#636368',
  decoration: '#AEAEB2',
  separator: '#D8D8DD',
  tint: '#007AFF',
  linkLabel: '#005FC7',
  buttonFill: '#006AE0',
  buttonLabel: '#FFFFFF',
  dangerLabel: '#D70015',
  dangerFill: '#D70015',
};

export const DARK_COLOR_TOKENS: ColorTokens = {
  ...LIGHT_COLOR_TOKENS,
  scheme: 'dark',
  screenBackground: '#000000',
  surface: '#1C1C1E',
  controlFill: '#2C2C2E',
  controlThumb: '#636366',
  label: '#FFFFFF',
  secondaryLabel: '#A1A1A6',
  decoration: '#636366',
  separator: '#38383A',
  tint: '#0A84FF',
  linkLabel: '#4DA3FF',
  dangerLabel: '#FF6961',
};

export const COLOR_TOKENS: Readonly<Record<ColorScheme, ColorTokens>> = {
  light: LIGHT_COLOR_TOKENS,
  dark: DARK_COLOR_TOKENS,
};

/** Search matches look the same on every background. */
export const MATCH_COLORS = {
  label: '#000000',
  background: '#FFE58A',
  currentBackground: '#FFA63D',
} as const;

/** The 13% fill behind an icon or a tinted button. `color` has the form #RRGGBB. */
export function getTranslucentFill(color: string): string {
  return `${color}21`;
}
