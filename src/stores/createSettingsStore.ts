import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { KeyValueStore } from '../services/KeyValueStore';
import { createStoredValue } from '../storage/createStoredValue';
import type { WriteQueue } from '../storage/createWriteQueue';

export interface SettingsState {
  readonly settings: Settings;
  readonly loadStatus: 'pending' | 'loaded' | 'absent' | 'unreadable';
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  writeQueue: WriteQueue,
): StoreApi<SettingsState> {
  const storedSettings = createStoredValue(keyValueStore, writeQueue, 'settings', settingsSchema);

  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    loadStatus: 'pending',
    loadSettings: async () => {
      try {
        const settings = await storedSettings.readValue();
        set(settings === null ? { loadStatus: 'absent' } : { settings, loadStatus: 'loaded' });
      } catch {
        set({ loadStatus: 'unreadable' });
      }
    },
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      storedSettings.saveValue(settings);
      set({ settings });
    },
  }));
}
