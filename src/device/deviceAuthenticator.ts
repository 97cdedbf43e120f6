import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  type LocalAuthenticationOptions,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { DeviceAuthenticator } from '../services/DeviceAuthenticator';

async function showPrompt(options: LocalAuthenticationOptions): Promise<boolean> {
  // A prompt whose activity was destroyed still counts as open, and would block every later one.
  if (Platform.OS === 'android') await cancelAuthenticate();
  const result = await authenticateAsync(options);
  return result.success;
}

export const deviceAuthenticator: DeviceAuthenticator = {
  hasBiometrics: isEnrolledAsync,
  // An empty fallbackLabel hides the passcode button on iOS.
  confirmWithBiometrics: (prompt) =>
    showPrompt({ promptMessage: prompt, disableDeviceFallback: true, fallbackLabel: '' }),
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  confirmWithScreenLock: (prompt) => showPrompt({ promptMessage: prompt }),
};
