import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Image, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type ImageWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

interface WidgetElementProps {
  element: ReactElement;
}

function convertStyle({ flex, flexGap, width, height, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return {
    alignItems: 'flex-start',
    ...style,
    flexGrow: flex,
    gap: flexGap,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    maxWidth: '100%',
    overflow: 'hidden',
  } as ViewStyle;
}

/** Approximates Android's drawing of a widget element with React Native views. */
export function WidgetElement({ element: { type, props } }: WidgetElementProps): ReactElement {
  if (type === FlexWidget) {
    const flexProps = props as FlexWidgetProps;
    return (
      <View style={convertStyle(flexProps.style)}>
        {Children.map(
          flexProps.children as ReactNode,
          (child) => isValidElement(child) && <WidgetElement element={child} />,
        )}
      </View>
    );
  }
  if (type === TextWidget) {
    const { text, maxLines, style } = props as TextWidgetProps;
    return (
      <Text numberOfLines={maxLines} style={convertStyle(style)}>
        {text}
      </Text>
    );
  }
  if (type === SvgWidget) {
    const { svg, style } = props as SvgWidgetProps;
    return (
      <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} width={style?.width} />
    );
  }
  if (type === ImageWidget) {
    const { image, imageWidth, imageHeight } = props as ImageWidgetProps;
    return <Image source={image as number} style={{ width: imageWidth, height: imageHeight }} />;
  }
  const renderComponent = type as (componentProps: unknown) => ReactElement;
  return <WidgetElement element={renderComponent(props)} />;
}
