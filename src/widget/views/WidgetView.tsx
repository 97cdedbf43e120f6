import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import type { WidgetContent } from '../WidgetContent';
import { getWidgetFontScale, type WidgetSize } from '../widgetLayout';
import { getClickProps } from './getClickProps';
import { HorizontalCard } from './HorizontalCard';
import { NodeListView } from './NodeListView';
import { VerticalCard } from './VerticalCard';
import { getSurfaceStyle } from './widgetStyles';

const MIN_VERTICAL_CARD_HEIGHT = 132;

interface WidgetViewProps {
  content: WidgetContent;
  size: WidgetSize;
}

/** The library calls widget components as plain functions: no hooks, fragments or null results. */
export function WidgetView({ content, size }: WidgetViewProps): ReactElement {
  if (content.type === 'list') return <NodeListView content={content} size={size} />;

  const { link, title, details, progress, colors } = content;
  const isVertical = size.height >= MIN_VERTICAL_CARD_HEIGHT * Math.max(1, getWidgetFontScale());
  const Card = isVertical ? VerticalCard : HorizontalCard;
  return (
    <FlexWidget
      {...getClickProps(link, [title, details, progress && NODE_STRINGS.formatProgress(progress)])}
      style={getSurfaceStyle(colors)}
    >
      <Card content={content} size={size} />
    </FlexWidget>
  );
}
