import { z } from 'zod';
import { WIDGET_MODES, type WidgetConfig } from '../domain/widgetConfig';
import type { KeyValueStore } from '../services/KeyValueStore';
import { readJsonValue } from '../storage/readJsonValue';

const widgetConfigSchema = z.object({
  widgetId: z.string(),
  mode: z.enum(WIDGET_MODES),
  nodeId: z.string().nullable(),
});

export type StoredWidgetConfig = WidgetConfig | 'unreadable';

export interface WidgetConfigStore {
  /** A widget that has no config yet is in "list" mode. */
  readConfig: (widgetId: string) => Promise<StoredWidgetConfig>;
  /** A failed write rejects and is not retried, so it cannot take effect after the user cancels. */
  saveConfig: (config: WidgetConfig) => Promise<void>;
  removeConfig: (widgetId: string) => Promise<void>;
}

function getConfigKey(widgetId: string): string {
  return `widgetConfig-${widgetId}`;
}

/** Each widget has its own key, so no write depends on a read or affects another widget. */
export function createWidgetConfigStore(keyValueStore: KeyValueStore): WidgetConfigStore {
  return {
    readConfig: async (widgetId) => {
      try {
        const config = await readJsonValue(
          keyValueStore,
          getConfigKey(widgetId),
          widgetConfigSchema,
        );
        return config ?? { widgetId, mode: 'list', nodeId: null };
      } catch {
        return 'unreadable';
      }
    },
    saveConfig: (config) =>
      keyValueStore.setItem(getConfigKey(config.widgetId), JSON.stringify(config)),
    removeConfig: (widgetId) => keyValueStore.removeMany([getConfigKey(widgetId)]),
  };
}
