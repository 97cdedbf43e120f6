import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { DEFAULT_FONT_SIZE } from '../domain/settings';
import { useAppStores } from '../hooks/useAppStores';
import { ColorTokensContext } from '../hooks/useColorTokens';
import { NoteTextScaleContext } from '../hooks/useFontStyle';
import { useSetting } from '../hooks/useSetting';
import { COLOR_TOKENS } from '../theme/colorTokens';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored theme are known. */
export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement | null {
  const { services, settings } = useAppStores();
  const { systemAppearance } = services;
  const [theme] = useSetting('theme');
  const [fontSize] = useSetting('fontSize');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLOR_TOKENS[theme === 'system' ? systemScheme : theme];

  // If a font fails to load, the notes still open in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const areSettingsRead = useStore(settings, (state) => state.loadStatus !== 'pending');
  const isReady = areSettingsRead && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    systemAppearance.setThemePreference(theme);
    systemAppearance.setWindowBackground(colors.screenBackground);
    systemAppearance.hideSplashScreen();
  }, [isReady, systemAppearance, theme, colors]);

  if (!isReady) return null;
  return (
    <ColorTokensContext value={colors}>
      <NoteTextScaleContext value={fontSize / DEFAULT_FONT_SIZE}>
        <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
        <View style={[styles.root, { backgroundColor: colors.screenBackground }]}>{children}</View>
      </NoteTextScaleContext>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
