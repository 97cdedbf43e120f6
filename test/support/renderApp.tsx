import { render, screen } from '@testing-library/react-native';
import { FakePopupMenu } from '../../dev/fakes/FakePopupMenu';
import { App } from '../../src/App';
import { createAppStores } from '../../src/stores/createAppStores';
import { prepareDevice } from './prepareDevice';
import { advanceTime } from './userActions';

/** Launches the whole app on a fake device. It takes the options of prepareDevice. */
export async function renderApp(options = {}) {
  const device = options.device ?? (await prepareDevice(options));
  const services = { ...device.services, PopupMenu: FakePopupMenu };
  const stores = createAppStores(services);
  render(<App services={services} stores={stores} />);
  await advanceTime(0);
  return { device, stores };
}

/** Ends the process without warning, so only what is already stored survives. */
export async function restartApp(previousDevice, conditions) {
  const device = await prepareDevice({ disk: previousDevice.disk, conditions });
  screen.unmount();
  return renderApp({ device });
}
