import type { Unsubscribe } from './Unsubscribe';

/** Delivers the deep links that open the app. */
export interface LinkSource {
  /** Returns the URL that launched the app on the first call, and null afterwards. */
  takeInitialUrl: () => string | null;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
