import { installFakeClock, launchStores } from '../support/stores/launchStores';

installFakeClock();

test('text of up to 50,000 characters is shared as text', async () => {
  const { shareActions, device } = await launchStores();
  const text = 'a'.repeat(50_000);

  await shareActions.sendText(text);

  expect(device.getCalls('shareText')).toEqual([text]);
});

test('longer text is shared as a UTF-8 .txt file', async () => {
  const { shareActions, device } = await launchStores();
  const text = '豆'.repeat(50_001);

  await shareActions.sendText(text);

  const [uri] = device.getCalls('shareFile');
  expect(uri).toMatch(/\.txt$/);
  expect(Buffer.from(device.disk.filesByUri.get(uri)).toString()).toBe(text);
});
