import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../services/DeviceAuthenticator';

export const deviceAuthenticator: DeviceAuthenticator = {
  hasBiometrics: isEnrolledAsync,
  confirmWithBiometrics: async (prompt) => {
    const result = await authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    });
    return result.success;
  },
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  confirmWithScreenLock: async (prompt) => {
    const result = await authenticateAsync({ promptMessage: prompt });
    return result.success;
  },
};
