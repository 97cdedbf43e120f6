import type { NavigationState } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppNavigator } from './navigation/AppNavigator';
import { AppProviders, type AppRootProps } from './providers/AppProviders';
import { startIntentListeners } from './stores/startIntentListeners';
import { startMaintenance } from './stores/startMaintenance';

export function App({ services, stores }: AppRootProps): ReactElement {
  const navigationStateRef = useRef<NavigationState>(undefined);
  const isLoaded = useStore(stores.startup, (state) => state.status === 'ready');

  useEffect(() => startIntentListeners(stores), [stores]);
  useEffect(() => (isLoaded ? startMaintenance(stores) : undefined), [stores, isLoaded]);

  return (
    <AppProviders isMainRoot services={services} stores={stores}>
      <AppNavigator savedStateRef={navigationStateRef} />
    </AppProviders>
  );
}
