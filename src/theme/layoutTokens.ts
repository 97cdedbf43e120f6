export const SPACING_SCALE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADII = {
  field: 10,
  card: 12,
  button: 13,
  dialog: 16,
  sheet: 20,
  pill: 999,
} as const;

export const ICON_SIZES = { header: 23, toolbar: 21, field: 18, inline: 14 } as const;

export const PAGE_MARGIN = SPACING_SCALE.lg;
export const EDITOR_MARGIN = SPACING_SCALE.xl;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.2)';

/** Centres content on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
