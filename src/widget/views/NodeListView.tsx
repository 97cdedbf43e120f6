import { __iconData as plusIcon } from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';
import { FlexWidget, ImageWidget } from 'react-native-android-widget';
import markImage from '../../../assets/mark.png';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { WIDGET_STRINGS } from '../../strings/widgetStrings';
import { CORNER_RADII, ICON_SIZES, MIN_TOUCH_SIZE, SPACING_SCALE } from '../../theme/layoutTokens';
import type { ListContent, WidgetItem } from '../WidgetContent';
import { getRowCapacity, getWidgetFontScale, type WidgetSize } from '../widgetLayout';
import { getClickProps } from './getClickProps';
import { WidgetIcon } from './WidgetIcon';
import { getSurfaceStyle, WIDGET_STYLES } from './widgetStyles';
import { WidgetText } from './WidgetText';

const MIN_WIDTH_WITH_APP_NAME = 168;
const MIN_WIDTH_WITH_DETAILS = 240;
const ROW_ICON_SIZE = 22;
const ADD_BUTTON_WIDTH = 48;

interface NodeListViewProps {
  content: ListContent;
  size: WidgetSize;
}

/**
 * Shows only the rows that fit. The library's scrolling ListWidget keeps its row images readable by
 * other apps after a drawing without a list, such as the locked one.
 */
export function NodeListView({ content, size }: NodeListViewProps): ReactElement {
  const { rows, hiddenRowCount, colors } = content;
  const fontScale = getWidgetFontScale();
  const showsAppName = size.width >= MIN_WIDTH_WITH_APP_NAME * fontScale;
  const showsDetails = size.width >= MIN_WIDTH_WITH_DETAILS * fontScale;

  const rowCapacity = getRowCapacity(size);
  const verticalPadding = Math.min(SPACING_SCALE.sm, (size.height % MIN_TOUCH_SIZE) / 2);
  const contentHeight = rowCapacity === 0 ? size.height : size.height - 2 * verticalPadding;
  const rowStyle = {
    ...WIDGET_STYLES.row,
    height: Math.floor(contentHeight / (rowCapacity + 1)),
    paddingLeft: SPACING_SCALE.lg,
    flexGap: SPACING_SCALE.sm,
  };

  function renderRow(
    { icon, iconColor, title, details, link }: WidgetItem,
    index: number,
  ): ReactElement {
    return (
      <FlexWidget
        key={index}
        {...getClickProps(link, [title, details])}
        style={{ ...rowStyle, paddingRight: SPACING_SCALE.lg }}
      >
        <WidgetIcon icon={icon} color={iconColor} size={ROW_ICON_SIZE} />
        <FlexWidget style={WIDGET_STYLES.remainingWidth}>
          <WidgetText variant="row" text={title} colors={colors} />
        </FlexWidget>
        {showsDetails && details !== undefined && (
          <WidgetText variant="details" text={details} colors={colors} />
        )}
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      {...getClickProps({ type: 'list' }, [COMMON_STRINGS.appName])}
      style={{ ...getSurfaceStyle(colors), paddingTop: (size.height - contentHeight) / 2 }}
    >
      <FlexWidget style={rowStyle}>
        <ImageWidget
          image={markImage as ImageRequireSource}
          imageWidth={ROW_ICON_SIZE}
          imageHeight={ROW_ICON_SIZE}
        />
        <FlexWidget style={WIDGET_STYLES.remainingWidth}>
          {showsAppName && (
            <WidgetText variant="title" text={COMMON_STRINGS.appName} colors={colors} />
          )}
        </FlexWidget>
        {showsDetails && hiddenRowCount > 0 && rows.length > 0 && (
          <WidgetText
            variant="details"
            text={WIDGET_STRINGS.formatHiddenCount(hiddenRowCount)}
            colors={colors}
          />
        )}
        <FlexWidget
          {...getClickProps({ type: 'new-note', folderId: null }, [NODE_STRINGS.newNote])}
          style={{
            ...WIDGET_STYLES.centered,
            width: ADD_BUTTON_WIDTH,
            height: 'match_parent',
            borderRadius: CORNER_RADII.sheet,
          }}
        >
          <WidgetIcon icon={plusIcon} color={colors.tint} size={ICON_SIZES.header} />
        </FlexWidget>
      </FlexWidget>
      {rows.map(renderRow)}
      {rows.length === 0 && rowCapacity > 0 && (
        <FlexWidget
          style={{
            ...WIDGET_STYLES.remainingHeight,
            ...WIDGET_STYLES.centered,
            paddingHorizontal: SPACING_SCALE.lg,
            paddingBottom: SPACING_SCALE.sm,
          }}
        >
          <WidgetText
            isCentered
            variant="details"
            text={BROWSER_STRINGS.emptyRoot}
            colors={colors}
            maxLines={2 * rowCapacity}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
