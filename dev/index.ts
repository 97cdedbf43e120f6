import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createAppStores } from '../src/stores/createAppStores';
import { createFakeDevice } from './fakes/createFakeDevice';
import { connectToBrowser } from './preview/connectToBrowser';
import { mountControls } from './preview/mountControls';
import { openBrowserDisk } from './preview/openBrowserDisk';
import { SCENARIOS } from './preview/scenarios';
import { WidgetPreview } from './widgetPreview/WidgetPreview';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const scenarioName = parameters.get('scenario') ?? 'fresh';
  const disk = await openBrowserDisk(scenarioName);
  if (disk.wasEmpty) await SCENARIOS[scenarioName]?.(disk);

  const device = createFakeDevice(disk);
  const services = connectToBrowser(device);
  const stores = createAppStores(services);
  if (parameters.has('controls')) mountControls(device, disk);
  // Browser tests simulate device events through this global.
  Object.assign(window, { fakeDevice: device });

  const showsWidgets = parameters.has('widgets');
  if (showsWidgets) await stores.startup.getState().loadApp();
  registerRootComponent(() =>
    createElement(showsWidgets ? WidgetPreview : App, { services, stores }),
  );
}

void startPreview();
