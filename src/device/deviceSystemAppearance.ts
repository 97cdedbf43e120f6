import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemAppearance } from '../services/SystemAppearance';

export const deviceSystemAppearance: SystemAppearance = {
  setThemePreference: (preference) => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
  setWindowBackground: (color) => void setBackgroundColorAsync(color),
  hideSplashScreen: SplashScreen.hide,
};
