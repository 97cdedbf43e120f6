import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../support/renderApp';
import { advanceTime, pressButtons, pressControl } from '../support/userActions';

async function openComposer(body) {
  const { device } = await renderApp({ notes: [{ title: 'Trip', body }] });
  await pressButtons('Trip', 'Share');
  return device;
}

test('the preview follows an option', async () => {
  await openComposer('Book flights');

  await pressControl('switch', 'Include titles');

  expect(screen.getByText('Book flights')).toBeOnTheScreen();
});

test('the options are remembered across a restart', async () => {
  const device = await openComposer('Book flights');
  await pressControl('radio', 'Dashes');
  await advanceTime(1000);

  await restartApp(device);
  await pressButtons('Trip', 'Share');

  expect(screen.getByRole('radio', { name: 'Dashes' })).toBeChecked();
});

test('Copy puts the text on the clipboard', async () => {
  const device = await openComposer('Book flights');

  await pressButtons('Copy text');

  expect(device.getCalls('copyText')).toEqual(['Trip\nBook flights']);
});

test('text over 50,000 characters is sent as a file', async () => {
  const body = 'é'.repeat(50_000);
  const device = await openComposer(body);

  await pressButtons('Send');

  const fileBytes = device.disk.filesByUri.get(device.getCalls('shareFile')[0]);
  expect(Buffer.from(fileBytes).toString()).toBe(`Trip\n${body}`);
});
