import type { FlexWidgetStyle } from 'react-native-android-widget';
import type { ColorTokens } from '../../theme/colorTokens';
import { CORNER_RADII } from '../../theme/layoutTokens';
import { toWidgetColor } from './toWidgetColor';

export const WIDGET_STYLES = {
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  // `flex` is a LinearLayout weight, which is added to the size of the content unless that is 0.
  remainingWidth: { flex: 1, width: 0 },
  remainingHeight: { flex: 1, height: 0, width: 'match_parent' },
} as const satisfies Record<string, FlexWidgetStyle>;

export function getSurfaceStyle(colors: ColorTokens): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: CORNER_RADII.sheet,
    backgroundColor: toWidgetColor(colors.surface),
  };
}
