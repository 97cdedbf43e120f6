import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The last child of a column that reaches the bottom of the window. With edge-to-edge, Android does
 * not resize the window for the keyboard. The content above keeps its own safe-area padding.
 */
export function KeyboardSpacer(): ReactElement {
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -keyboardTranslation.value - bottomInset),
  }));
  return <Animated.View style={style} />;
}
