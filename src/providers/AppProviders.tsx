import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoresContext } from '../hooks/useAppStores';
import { ServicesContext } from '../hooks/useServices';
import type { UiServices } from '../services/AppServices';
import type { AppStores } from '../stores/createAppStores';
import { AppearanceProvider } from './AppearanceProvider';
import { LockGate } from './LockGate';
import { OverlayHost } from './OverlayHost';
import { StartupGate } from './StartupGate';

export interface AppRootProps {
  services: UiServices;
  stores: AppStores;
}

interface AppProvidersProps extends AppRootProps {
  /** False in the widget configuration root. */
  isMainRoot?: boolean;
  /** Mounted only while the notes are loaded and unlocked. */
  children: ReactNode;
}

export function AppProviders({
  services,
  stores,
  isMainRoot = false,
  children,
}: AppProvidersProps): ReactElement {
  useEffect(() => void stores.startup.getState().loadApp(), [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppStoresContext value={stores}>
              <AppearanceProvider>
                <LockGate canConfirmOwner={isMainRoot}>
                  <OverlayHost>
                    <StartupGate>{children}</StartupGate>
                  </OverlayHost>
                </LockGate>
              </AppearanceProvider>
            </AppStoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
