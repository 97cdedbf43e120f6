import { createStore, type StoreApi } from 'zustand';
import type { AppLink } from '../domain/appLink';

export interface LinkState {
  /** Waits here until the navigator is mounted, which requires the app to be loaded and unlocked. */
  readonly pendingLink: AppLink | null;
  queueLink: (link: AppLink) => void;
  clearLink: () => void;
}

export function createLinkStore(): StoreApi<LinkState> {
  return createStore((set) => ({
    pendingLink: null,
    queueLink: (pendingLink) => set({ pendingLink }),
    clearLink: () => set({ pendingLink: null }),
  }));
}
