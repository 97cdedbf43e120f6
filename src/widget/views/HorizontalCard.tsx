import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import type { CardContent } from '../WidgetContent';
import { getWidgetFontScale, type WidgetSize } from '../widgetLayout';
import { CardIcon } from './CardIcon';
import { WIDGET_STYLES } from './widgetStyles';
import { WidgetText } from './WidgetText';

const MIN_REGULAR_SIZE = { width: 200, height: 56 };
const MIN_WIDTH_WITH_ICON = 128;
const LINE_HEIGHT = 20;

interface HorizontalCardProps {
  content: CardContent;
  size: WidgetSize;
}

function formatDetails(
  { progress, details, shortDetails }: CardContent,
  isCompact: boolean,
): string | undefined {
  if (progress !== undefined) return NODE_STRINGS.formatProgress(progress);
  return isCompact ? (shortDetails ?? details) : details;
}

export function HorizontalCard({ content, size }: HorizontalCardProps): ReactElement {
  const { title, colors } = content;
  const isCompact = size.width < MIN_REGULAR_SIZE.width || size.height < MIN_REGULAR_SIZE.height;
  const details = formatDetails(content, isCompact);
  const lineCapacity = Math.floor(size.height / (LINE_HEIGHT * getWidgetFontScale()));
  const maxLines = lineCapacity >= 4 ? 2 : 1;
  return (
    <FlexWidget
      style={{
        ...WIDGET_STYLES.row,
        height: 'match_parent',
        paddingHorizontal: isCompact ? SPACING_SCALE.md : SPACING_SCALE.lg,
        flexGap: isCompact ? SPACING_SCALE.sm : SPACING_SCALE.md,
      }}
    >
      {size.width >= MIN_WIDTH_WITH_ICON && (
        <CardIcon content={content} size={isCompact ? 30 : 40} />
      )}
      <FlexWidget style={WIDGET_STYLES.remainingWidth}>
        <WidgetText
          variant={isCompact ? 'smallTitle' : 'title'}
          text={title}
          colors={colors}
          maxLines={maxLines}
        />
        {details !== undefined && lineCapacity >= 2 && (
          <WidgetText variant="details" text={details} colors={colors} maxLines={maxLines} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
