import type { Unsubscribe } from './Unsubscribe';

/** "inactive" occurs on iOS only: in the app switcher and under system dialogs. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}
