import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/providers/AppProviders';
import { createAppStores } from '../../src/stores/createAppStores';
import { prepareDevice } from '../support/prepareDevice';
import { advanceTime, pressButtons } from '../support/userActions';

test('with a lost credential, the widget configuration root opens the app', async () => {
  const device = await prepareDevice({ notes: [{ title: 'Secret' }], password: 'abcd' });
  device.disk.secretsByKey.clear();
  render(<AppProviders services={device.services} stores={createAppStores(device.services)} />);
  await advanceTime(0);

  await pressButtons('Open the app');

  expect(device.getCalls('openUrl')).toEqual(['fernfold://list']);
});
