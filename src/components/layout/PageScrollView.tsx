import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { usePagePadding } from '../../hooks/usePagePadding';
import { SPACING_SCALE } from '../../theme/layoutTokens';

interface PageScrollViewProps extends ScrollViewProps {
  /** Keeps the end of the content visible when the keyboard makes the view shorter. */
  endsWithForm?: boolean;
}

export function PageScrollView({
  endsWithForm = false,
  contentContainerStyle,
  ...scrollProps
}: PageScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const heightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (endsWithForm && layout.height < heightRef.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, usePagePadding(), contentContainerStyle]}
      onLayout={handleLayout}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.sm },
});
