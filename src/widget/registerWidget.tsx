import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import { AppProviders, type AppRootProps } from '../providers/AppProviders';
import { createWidgetConfigStore } from '../stores/createWidgetConfigStore';
import { WidgetConfigScreen } from './configuration/WidgetConfigScreen';
import { createWidgetTaskHandler } from './createWidgetTaskHandler';
import { createWidgetUpdater } from './createWidgetUpdater';
import { startWidgetUpdates } from './startWidgetUpdates';

/** Registers the Android widget's task handler and configuration root, on the app's own stores. */
export function registerWidget({ services, stores }: AppRootProps): void {
  if (Platform.OS !== 'android') return;

  const configStore = createWidgetConfigStore(stores.services.keyValueStore);
  const updater = createWidgetUpdater(stores, configStore);
  startWidgetUpdates(stores, updater);
  registerWidgetTaskHandler(createWidgetTaskHandler(stores, configStore, updater));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppProviders services={services} stores={stores}>
      <WidgetConfigScreen
        widgetId={String(widgetInfo.widgetId)}
        readConfig={configStore.readConfig}
        onSave={async (config) => {
          await configStore.saveConfig(config);
          // Android sends no update when a configuration activity finishes.
          updater.invalidateWidget(widgetInfo.widgetId);
          await updater.updateWidgets();
          setResult('ok');
        }}
        onCancel={() => setResult('cancel')}
      />
    </AppProviders>
  ));
}
