import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { ListProgress } from '../../domain/listLine';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import type { ColorTokens } from '../../theme/colorTokens';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { toWidgetColor } from './toWidgetColor';
import { WIDGET_STYLES } from './widgetStyles';
import { WidgetText } from './WidgetText';

const BAR_STYLE = { ...WIDGET_STYLES.remainingWidth, height: 4, borderRadius: 2 };

interface WidgetProgressBarProps {
  progress: ListProgress;
  colors: ColorTokens;
}

export function WidgetProgressBar({ progress, colors }: WidgetProgressBarProps): ReactElement {
  const { checkedCount, itemCount } = progress;
  return (
    <FlexWidget style={{ ...WIDGET_STYLES.row, marginTop: 6, flexGap: SPACING_SCALE.sm }}>
      <FlexWidget
        style={{
          ...BAR_STYLE,
          flexDirection: 'row',
          backgroundColor: toWidgetColor(colors.separator),
        }}
      >
        <FlexWidget
          style={{ ...BAR_STYLE, flex: checkedCount, backgroundColor: toWidgetColor(colors.tint) }}
        />
        <FlexWidget style={{ ...BAR_STYLE, flex: itemCount - checkedCount }} />
      </FlexWidget>
      <WidgetText variant="details" text={NODE_STRINGS.formatProgress(progress)} colors={colors} />
    </FlexWidget>
  );
}
