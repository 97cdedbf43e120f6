import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '../hooks/useAppStores';
import { useColorTokens } from '../hooks/useColorTokens';
import { useOverlays } from '../hooks/useOverlays';
import type { AppRoute, AppRouteParams } from '../screens/AppRouteParams';
import type { ColorTokens } from '../theme/colorTokens';
import { AppStack } from './AppStack';
import { buildLinkRoutes } from './buildLinkRoutes';

function createNavigationTheme({
  scheme,
  screenBackground,
  label,
  tint,
  separator,
  dangerLabel,
}: ColorTokens): Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      background: screenBackground,
      card: screenBackground,
      text: label,
      primary: tint,
      border: separator,
      notification: dangerLabel,
    },
  };
}

interface AppNavigatorProps {
  /** Outlives this component, which is unmounted while the app is locked. */
  savedStateRef: RefObject<NavigationState | undefined>;
}

export function AppNavigator({ savedStateRef }: AppNavigatorProps): ReactElement {
  const navigationRef = useNavigationContainerRef<AppRouteParams>();
  const { tree, links, incomingShare, selection, operations } = useAppStores();
  const { closeOverlay } = useOverlays();
  const colors = useColorTokens();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [isReady, setIsReady] = useState(false);
  const pendingLink = useStore(links, (state) => state.pendingLink);
  const hasIncomingShare = useStore(incomingShare, (state) => state.share !== null);
  // Leaving a screen can discard the files that its running operation needs.
  const isLinkBlocked = useStore(
    operations,
    (state) => pendingLink !== null && state.operation !== null,
  );

  useEffect(() => {
    if (!isReady || pendingLink === null || isLinkBlocked) return;
    links.getState().clearLink();
    selection.getState().endSelection();
    closeOverlay();
    const routes = buildLinkRoutes(
      tree.getState().notebook.tree,
      pendingLink,
      navigationRef.getRootState()?.routes as AppRoute[],
    );
    navigationRef.reset({ index: routes.length - 1, routes });
  }, [isReady, pendingLink, isLinkBlocked, links, selection, closeOverlay, tree, navigationRef]);

  useEffect(() => {
    if (!isReady || !hasIncomingShare) return;
    closeOverlay();
    navigationRef.navigate('IncomingShare');
  }, [isReady, hasIncomingShare, closeOverlay, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={savedStateRef.current}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => {
        savedStateRef.current = state;
      }}
    >
      <AppStack />
    </NavigationContainer>
  );
}
