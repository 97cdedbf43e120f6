import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { MOTION_DURATION_MS } from '../../theme/layoutTokens';
import { KeyboardSpacer } from '../layout/KeyboardSpacer';

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);

interface OverlayLayerProps {
  /** Called for Android Back, the VoiceOver escape gesture and a tap outside the content. */
  onDismiss: () => void;
  isDimmed?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OverlayLayer({
  onDismiss,
  isDimmed = true,
  contentStyle,
  children,
}: OverlayLayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaMargins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  useAndroidBack(onDismiss);
  return (
    <Animated.View
      entering={FADE_IN}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
      onAccessibilityEscape={onDismiss}
    >
      <Pressable
        aria-hidden
        focusable={false}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <View style={[styles.content, safeAreaMargins, contentStyle]}>{children}</View>
      <KeyboardSpacer />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
