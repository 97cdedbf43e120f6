import { colord } from 'colord';
import type { HexColor } from 'react-native-android-widget';

/** Returns "#" and hex digits for any input, which is safe in SVG markup and for Android's parser. */
export function toWidgetColor(color: string): HexColor {
  return colord(color).toHex() as HexColor;
}
