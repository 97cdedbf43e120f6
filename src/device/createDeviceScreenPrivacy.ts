import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '../services/ScreenPrivacy';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  const activeKeys: string[] = [];
  let keyCount = 0;

  // FLAG_SECURE belongs to one activity, but expo-screen-capture ignores a key that is already
  // active. A new key for each call reaches a second or recreated activity too.
  async function setSecureFlag(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      keyCount += 1;
      const key = `protection-${keyCount}`;
      activeKeys.push(key);
      await preventScreenCaptureAsync(key);
    } else {
      const releasedKeys = activeKeys.splice(0);
      await Promise.all(releasedKeys.map((key) => allowScreenCaptureAsync(key)));
    }
  }

  return { setProtectionEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag };
}
