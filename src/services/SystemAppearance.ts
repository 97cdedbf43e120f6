import type { ThemePreference } from '../domain/settings';

export interface SystemAppearance {
  /** Applies the theme to native views: menus, the keyboard and system sheets. */
  setThemePreference: (preference: ThemePreference) => void;
  setWindowBackground: (color: string) => void;
  hideSplashScreen: () => void;
}
