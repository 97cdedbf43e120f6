import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { NoticeBar } from '../components/feedback/NoticeBar';
import { useAppStores } from '../hooks/useAppStores';
import {
  CONTENT_COLUMN,
  MOTION_DURATION_MS,
  PAGE_MARGIN,
  SPACING_SCALE,
} from '../theme/layoutTokens';

// Keeps a notice above a screen's toolbar or its main button.
const BOTTOM_BAR_CLEARANCE = 76;

/** The toast library shows one toast and has no queue, so that toast holds all current notices. */
export function NoticeToast(): ReactElement {
  const { notices, dismissNotice } = useStore(useAppStores().notices);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_BAR_CLEARANCE;
  const hasNotices = notices.length > 0;

  useEffect(() => {
    if (hasNotices) {
      Toast.show({ type: 'notices', bottomOffset, animationConfig: { type: 'timing', duration } });
    } else {
      Toast.hide();
    }
  }, [hasNotices, bottomOffset, duration]);

  function renderNotices(): ReactElement {
    return (
      <View style={styles.notices}>
        {notices.map((notice) => (
          <NoticeBar key={notice.id} notice={notice} onDismiss={() => dismissNotice(notice.id)} />
        ))}
      </View>
    );
  }

  return (
    <Toast
      config={{ notices: renderNotices }}
      position="bottom"
      autoHide={false}
      swipeable={false}
      avoidKeyboard={false}
      type="notices"
    />
  );
}

const styles = StyleSheet.create({
  notices: {
    ...CONTENT_COLUMN,
    gap: SPACING_SCALE.sm,
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
});
