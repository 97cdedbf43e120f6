import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { getTranslucentFill } from '../../theme/colorTokens';
import { CORNER_RADII } from '../../theme/layoutTokens';
import type { CardContent } from '../WidgetContent';
import { toWidgetColor } from './toWidgetColor';
import { WidgetIcon } from './WidgetIcon';
import { WIDGET_STYLES } from './widgetStyles';

interface CardIconProps {
  content: CardContent;
  size: number;
}

export function CardIcon({ content, size }: CardIconProps): ReactElement {
  const { type, icon, iconColor, colors } = content;
  const isAction = type === 'action';
  return (
    <FlexWidget
      style={{
        ...WIDGET_STYLES.centered,
        width: size,
        height: size,
        borderRadius: isAction ? size / 2 : CORNER_RADII.field,
        backgroundColor: toWidgetColor(
          isAction ? colors.buttonFill : getTranslucentFill(iconColor),
        ),
      }}
    >
      <WidgetIcon icon={icon} color={iconColor} size={size / 2} />
    </FlexWidget>
  );
}
