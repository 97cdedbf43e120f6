import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useOverlays } from '../../hooks/useOverlays';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import {
  CONTENT_COLUMN,
  CORNER_RADII,
  MOTION_DURATION_MS,
  PAGE_MARGIN,
  SPACING_SCALE,
} from '../../theme/layoutTokens';
import { HeaderTextButton } from '../layout/HeaderTextButton';
import { AppText } from '../text/AppText';
import { OverlayLayer } from './OverlayLayer';

const SLIDE_IN = SlideInDown.duration(MOTION_DURATION_MS);
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** False when the screen behind the sheet previews its changes. */
  isDimmed?: boolean;
  /** False for form rows, which bring their own margins. */
  hasMargins?: boolean;
  onClose?: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isDimmed,
  hasMargins = true,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const { closeOverlay } = useOverlays();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.value }] }));

  const closeSheet = (): void => {
    onClose?.();
    closeOverlay();
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => {
      dragDistance.value = Math.max(0, event.translationY);
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else dragDistance.value = withTiming(0, { duration: MOTION_DURATION_MS });
    });

  return (
    <OverlayLayer isDimmed={isDimmed} contentStyle={styles.layer} onDismiss={closeSheet}>
      <Animated.View role="dialog" aria-label={title} entering={SLIDE_IN} style={styles.column}>
        <Animated.View style={[styles.sheet, { backgroundColor: colors.surface }, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.separator }]} />
              <View style={styles.header}>
                <AppText role="heading" variant="header" style={styles.title}>
                  {title}
                </AppText>
                <HeaderTextButton isPrimary label={COMMON_STRINGS.done} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={[
              hasMargins && styles.contentWithMargins,
              { paddingBottom: insets.bottom + PAGE_MARGIN },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', paddingTop: SPACING_SCALE.xxl },
  column: { ...CONTENT_COLUMN, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.16)',
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING_SCALE.sm,
    borderRadius: CORNER_RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: PAGE_MARGIN,
    paddingEnd: SPACING_SCALE.xs,
    paddingBottom: SPACING_SCALE.xs,
  },
  title: { flex: 1 },
  contentWithMargins: { gap: SPACING_SCALE.md, paddingHorizontal: PAGE_MARGIN },
});
