import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import type { CardContent } from '../WidgetContent';
import { getWidgetFontScale, type WidgetSize } from '../widgetLayout';
import { CardIcon } from './CardIcon';
import { WidgetProgressBar } from './WidgetProgressBar';
import { WIDGET_STYLES } from './widgetStyles';
import { WidgetText } from './WidgetText';

const MIN_HEIGHT_WITH_WRAPPED_TEXT = 152;

interface VerticalCardProps {
  content: CardContent;
  size: WidgetSize;
}

export function VerticalCard({ content, size }: VerticalCardProps): ReactElement {
  const { title, details, progress, colors } = content;
  const isCentered = content.type !== 'note';
  const canWrapText =
    size.height >= MIN_HEIGHT_WITH_WRAPPED_TEXT * Math.max(1, getWidgetFontScale());
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        ...(isCentered && WIDGET_STYLES.centered),
      }}
    >
      <CardIcon content={content} size={isCentered ? 54 : 40} />
      <FlexWidget
        style={isCentered ? { height: SPACING_SCALE.sm } : WIDGET_STYLES.remainingHeight}
      />
      <WidgetText
        variant="title"
        text={title}
        colors={colors}
        maxLines={canWrapText ? 2 : 1}
        isCentered={isCentered}
      />
      {details !== undefined && (
        <WidgetText
          variant="details"
          text={details}
          colors={colors}
          maxLines={canWrapText && progress === undefined ? 2 : 1}
          isCentered={isCentered}
        />
      )}
      {progress && <WidgetProgressBar progress={progress} colors={colors} />}
    </FlexWidget>
  );
}
