import { PixelRatio } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layoutTokens';

// A widget can neither grow nor scroll to fit larger text.
const MAX_FONT_SCALE = 1.3;

/** In dp. */
export interface WidgetSize {
  readonly width: number;
  readonly height: number;
}

export function getWidgetFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

/** How many list rows fit below the header, which is as high as a row. */
export function getRowCapacity({ height }: WidgetSize): number {
  return Math.max(0, Math.floor(height / MIN_TOUCH_SIZE) - 1);
}
