import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { AppStores } from '../stores/createAppStores';
import type { WidgetConfigStore } from '../stores/createWidgetConfigStore';
import type { WidgetUpdater } from './createWidgetUpdater';

/** Handles the launcher's events, possibly with no UI. Taps open links natively and never reach it. */
export function createWidgetTaskHandler(
  { startup }: AppStores,
  configStore: WidgetConfigStore,
  updater: WidgetUpdater,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo: { widgetId } }) => {
    updater.invalidateWidget(widgetId);
    if (widgetAction === 'WIDGET_DELETED') {
      await configStore.removeConfig(String(widgetId));
      return;
    }
    await startup.getState().loadApp();
    // The task's own renderWidget is not used: a task can run after its widget was resized or removed.
    await updater.updateWidgets();
  };
}
