import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import type { ColorTokens } from '../../theme/colorTokens';
import { FONT_FAMILIES } from '../../theme/textStyles';
import { getWidgetFontScale } from '../widgetLayout';
import { toWidgetColor } from './toWidgetColor';

// app.config.ts bundles only these two font families for the widget.
const VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, tone: 'label' },
  smallTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, tone: 'label' },
  row: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, tone: 'label' },
  details: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, tone: 'secondaryLabel' },
} as const;

interface WidgetTextProps {
  text: string;
  variant: keyof typeof VARIANTS;
  colors: ColorTokens;
  maxLines?: number;
  isCentered?: boolean;
}

export function WidgetText({
  text,
  variant,
  colors,
  maxLines = 1,
  isCentered = false,
}: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize, tone } = VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: fontSize * getWidgetFontScale(),
        color: toWidgetColor(colors[tone]),
        textAlign: isCentered ? 'center' : undefined,
      }}
    />
  );
}
