import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { usePagePadding } from '../../hooks/usePagePadding';
import { SPACING_SCALE } from '../../theme/layoutTokens';

// Leaves room for the label above a field.
const FOCUSED_FIELD_MARGIN = 36;

/** When the keyboard shortens the page, it shows the focused field and what fits of the form below. */
export function PageScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);
  const heightRef = useRef(0);

  function revealFocusedField(): void {
    const scrollView = scrollViewRef.current;
    const nativeScrollView = scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeScrollView) return;
    focusedFieldRef.current?.measureLayout(nativeScrollView, (_left, top) =>
      scrollView.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_MARGIN), animated: false }),
    );
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current) revealFocusedField();
    heightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, usePagePadding(), contentContainerStyle]}
      onLayout={handleLayout}
      onFocus={(event) => {
        focusedFieldRef.current = event.target;
      }}
      onBlur={(event) => {
        if (focusedFieldRef.current === event.target) focusedFieldRef.current = null;
      }}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.sm },
});
