import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { AppShortcut, AppShortcuts } from '../services/AppShortcuts';

// The Android names are the keys of androidIcons in app.config.ts.
const SHORTCUT_ICONS: Record<AppShortcut['id'], { android: string; ios: string }> = {
  newNote: { android: 'shortcut_new_note', ios: 'symbol:square.and.pencil' },
  newChecklist: { android: 'shortcut_new_checklist', ios: 'symbol:checklist' },
  search: { android: 'shortcut_search', ios: 'symbol:magnifyingglass' },
};

function toQuickAction({ id, title, url }: AppShortcut): QuickActions.Action {
  return { id, title, icon: Platform.select(SHORTCUT_ICONS[id]), params: { url } };
}

function getActionUrl(action: QuickActions.Action | undefined): string | null {
  const url = action?.params?.url;
  return typeof url === 'string' ? url : null;
}

/**
 * On Android, shortcuts open the activity that is current during setShortcuts, and a chosen one
 * arrives as a deep link: see plugins/withLaunchIntentHandling.ts.
 */
export function createDeviceAppShortcuts(): AppShortcuts {
  let initialUrl = getActionUrl(QuickActions.initial);

  return {
    setShortcuts: (shortcuts) => QuickActions.setItems(shortcuts.map(toQuickAction)),
    takeInitialUrl: () => {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },
    subscribe: (listener) => {
      const subscription = QuickActions.addListener((action) => {
        const url = getActionUrl(action);
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
