import { screen } from '@testing-library/react-native';
import { JPEG_BYTES, prepareDevice } from '../support/prepareDevice';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import { getCardTitles } from '../support/screenQueries';
import {
  advanceTime,
  backgroundAndResume,
  enterPassword,
  enterText,
  pressButtons,
  runEvent,
} from '../support/userActions';

const ALBUM = { title: 'Album', children: [] };

test('photos that are shared while the app is locked become notes after unlocking', async () => {
  const { device } = await renderApp({ notes: [ALBUM], password: 'abcd' });

  await runEvent(() => device.shareContent([JPEG_BYTES, JPEG_BYTES]));
  await enterPassword('abcd');
  await pressButtons('Album');

  expect(screen.getAllByLabelText('Picture')).toHaveLength(2);
});

test('a share survives the app locking over its folder picker', async () => {
  const { device } = await renderApp({ password: 'abcd' });
  await enterPassword('abcd');
  await runEvent(() => device.shareContent(['Ten walks']));

  await backgroundAndResume(device, 61_000);
  await enterPassword('abcd');
  await pressButtons('Root');

  expect(getCardTitles()).toEqual(['Ten walks']);
});

test('text that is shared at a cold start becomes a note', async () => {
  const device = await prepareDevice();
  device.shareContent(['https://example.com/walks']);

  await renderApp({ device });
  await pressButtons('Root');

  expect(getCardTitles()).toEqual(['https://example.com/walks']);
});

test('a share that arrives after a link, while locked, is not lost', async () => {
  const { device } = await renderApp({
    password: 'abcd',
    conditions: { initialUrl: 'fernfold://search' },
  });
  await runEvent(() => device.shareContent(['Ten walks']));

  await enterPassword('abcd');
  await pressButtons('Root');

  expect(getCardTitles()).toEqual(['Ten walks']);
});

test('Cancel leaves no copy of a shared photo', async () => {
  const { device } = await renderApp();
  await runEvent(() => device.shareContent([JPEG_BYTES]));

  await pressButtons('Cancel');

  expect([...device.disk.filesByUri.keys()]).toEqual(['content://gallery/0']);
});

test.each([
  ['New note', 'Note text'],
  ['New checklist', 'Item text'],
  ['Search', 'Search notes'],
])('the app shortcut "%s" focuses the field "%s"', async (shortcutTitle, fieldLabel) => {
  const { device } = await renderApp();
  const [shortcuts] = device.getCalls('setShortcuts');

  await runEvent(() =>
    device.openDeepLink(shortcuts.find(({ title }) => title === shortcutTitle).url),
  );

  expect(screen.getByLabelText(fieldLabel)).toHaveProp('autoFocus', true);
});

test('a replayed new-note link creates no blank note', async () => {
  const { device } = await renderApp({ conditions: { initialUrl: 'fernfold://new-note' } });

  await runEvent(() => device.openDeepLink('fernfold://new-note'));
  await backgroundAndResume(device, 1000);

  expect(await readStoredNodes(device)).toEqual([]);
});

test('a new-note link to a missing folder creates the note in the root', async () => {
  const { device } = await renderApp({ conditions: { initialUrl: 'fernfold://new-note/missing' } });

  await enterText('Note text', 'Milk');
  await advanceTime(1000);

  expect(await readStoredNodes(device)).toMatchObject([{ body: 'Milk', parentId: null }]);
});

test('a link to the open note keeps its unsaved text', async () => {
  const { device } = await renderApp({
    notes: [{ title: 'Trip' }],
    conditions: { initialUrl: 'fernfold://edit/Trip' },
  });
  await enterText('Note text', 'Book flights');

  await runEvent(() => device.openDeepLink('fernfold://edit/Trip'));

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Book flights');
});

test.each(['fernfold://edit/%E0%A4', 'fernfold://edit/missing', 'fernfold://unknown?x'])(
  'the link %s opens the list',
  async (url) => {
    const { device } = await renderApp({ notes: [ALBUM] });
    await pressButtons('Album');

    await runEvent(() => device.openDeepLink(url));

    expect(getCardTitles()).toEqual(['Album']);
  },
);
