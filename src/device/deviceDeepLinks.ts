import * as Linking from 'expo-linking';
import type { LinkSource } from '../services/LinkSource';
import { deviceAppLifecycle } from './deviceAppLifecycle';

// expo-linking keeps the most recent URL until it is cleared.
function takePendingUrl(): string | null {
  const url = Linking.getLinkingURL();
  if (!url) return null;
  Linking.clearInitialURL();
  return url;
}

/** Supports one subscriber at a time, because delivering a pending URL consumes it. */
export const deviceDeepLinks: LinkSource = {
  takeInitialUrl: takePendingUrl,
  subscribe: (listener) => {
    const urlSubscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    // Android emits no url event when a link creates the activity in a running JS runtime, for
    // example one that a widget update started.
    const unsubscribeFromLifecycle = deviceAppLifecycle.subscribe((state) => {
      const url = state === 'active' ? takePendingUrl() : null;
      if (url !== null) listener(url);
    });

    return () => {
      urlSubscription.remove();
      unsubscribeFromLifecycle();
    };
  },
};
