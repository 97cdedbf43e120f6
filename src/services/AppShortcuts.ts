import type { LinkSource } from './LinkSource';

export interface AppShortcut {
  readonly id: 'newNote' | 'newChecklist' | 'search';
  readonly title: string;
  readonly url: string;
}

/** The menu of the launcher icon. A chosen shortcut is delivered as its URL. */
export interface AppShortcuts extends LinkSource {
  setShortcuts: (shortcuts: readonly AppShortcut[]) => Promise<void>;
}
