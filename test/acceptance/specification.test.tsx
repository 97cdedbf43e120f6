import { fireEvent, screen, within } from '@testing-library/react-native';
import { JPEG_BYTES } from '../support/prepareDevice';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp, restartApp } from '../support/renderApp';
import { getCardTitles, getCheckboxLabels } from '../support/screenQueries';
import {
  advanceTime,
  backgroundAndResume,
  createFolder,
  enterPassword,
  enterText,
  goBack,
  pressButtons,
  pressControl,
  runEvent,
  selectMenuItem,
} from '../support/userActions';

const TRAVEL = {
  title: 'Travel',
  children: [
    { title: 'Lisbon', children: [{ title: 'Packing', body: 'Passports' }] },
    { title: 'Skye' },
  ],
};

test('1: a fresh install shows the empty message', async () => {
  await renderApp();

  expect(screen.getByText('No notes yet — tap + to create one.')).toBeOnTheScreen();
});

describe('2: after creating the note Milk in folder B in folder A', () => {
  beforeEach(async () => {
    await renderApp();
    for (const title of ['A', 'B']) {
      await createFolder(title);
      await pressButtons(title);
    }
    await selectMenuItem('Add', 'New note');
    await enterText('Title', 'Milk');
    await goBack();
  });

  test('folder B lists the note', () => {
    expect(getCardTitles()).toEqual(['Milk']);
  });

  test('the breadcrumb shows the path', () => {
    expect(screen.getByLabelText('Folder path')).toHaveTextContent('Root › A › B');
  });

  test('folder A shows a count of 1', async () => {
    await pressControl('link', 'Root');

    expect(screen.getByRole('button', { name: 'A' })).toHaveTextContent(/1 item$/);
  });
});

test('3: tapping a phone number opens the dialler with that number', async () => {
  const { device } = await renderApp({ notes: [{ title: 'Plumber', body: 'Call +441234567890' }] });

  await pressButtons('Plumber');
  await pressControl('link', '+441234567890');

  expect(device.getCalls('openUrl')).toEqual(['tel:+441234567890']);
});

test('4: a checked line is displayed last under "Unchecked first" and keeps its stored index', async () => {
  const { device } = await renderApp({
    notes: [{ title: 'Groceries', isList: true, body: '[ ] milk\n[ ] eggs\n[ ] tea' }],
  });
  await pressButtons('Groceries');

  await pressControl('checkbox', 'eggs');
  await pressButtons('Properties');
  await pressControl('radio', 'Unchecked first');
  await pressButtons('Done');

  expect(getCheckboxLabels()).toEqual(['milk', 'tea', 'eggs']);
  expect(await readStoredNodes(device)).toMatchObject([{ body: '[ ] milk\n[x] eggs\n[ ] tea' }]);
});

test('5: a folder cannot be moved into its own child', async () => {
  const { device } = await renderApp({ notes: [TRAVEL] });
  const nodesBefore = await readStoredNodes(device);
  await pressButtons('Travel');
  await selectMenuItem('More options', 'This folder', 'Move');

  await pressButtons('Expand Travel', 'Lisbon');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Lisbon' })).toBeDisabled();
  expect(await readStoredNodes(device)).toEqual(nodesBefore);
});

test('6: the order after a drop persists across a restart', async () => {
  const { device } = await renderApp({
    notes: [{ title: 'One' }, { title: 'Two' }, { title: 'Three' }],
  });

  fireEvent(screen.getByRole('button', { name: 'Three' }), 'reorder', { from: 2, to: 0 });
  await advanceTime(1000);
  await restartApp(device);

  expect(getCardTitles()).toEqual(['Three', 'One', 'Two']);
});

describe('7: after setting the password "abcd" and backgrounding past the timeout', () => {
  beforeEach(async () => {
    const { device } = await renderApp();
    await selectMenuItem('More options', 'Settings');
    await pressButtons('Password');
    await enterText('New password', 'abcd');
    await enterText('Repeat new password', 'abcd');
    await pressButtons('Set password');
    await backgroundAndResume(device, 61_000);
  });

  test('the lock screen appears', () => {
    expect(screen.getByText('Fernfold is locked')).toBeOnTheScreen();
  });

  test('"abce" fails', async () => {
    await enterPassword('abce');

    expect(screen.getByText(/^Wrong password/)).toBeOnTheScreen();
  });

  test('"abcd" opens the last screen', async () => {
    await enterPassword('abcd');

    expect(screen.getByRole('button', { name: 'Lock after' })).toBeOnTheScreen();
  });
});

test('8: the share sheet receives the indented text of the preview', async () => {
  const { device } = await renderApp({ notes: [TRAVEL] });
  const expectedText = 'Travel\n\n    Lisbon\n\n        Packing\n        Passports\n\n    Skye';
  await pressButtons('Travel');

  await selectMenuItem('More options', 'This folder', 'Share');
  await pressButtons('Send');

  expect(screen.getByText(expectedText, { normalizer: String })).toBeOnTheScreen();
  expect(device.getCalls('shareText')).toEqual([expectedText]);
});

test('9: 10 notes and their image return after export, reinstall and Replace all', async () => {
  const notes = Array.from({ length: 10 }, (_, index) => ({
    title: `Note ${index}`,
    imagePath: index === 0 ? 'images/photo.jpg' : null,
  }));
  const { device: oldDevice } = await renderApp({ notes });
  await selectMenuItem('More options', 'Settings');
  await pressButtons('Export', 'Export and share');
  const bytes = oldDevice.disk.filesByUri.get(oldDevice.getCalls('shareFile')[0]);
  screen.unmount();

  const { device } = await renderApp({
    conditions: { chooseFile: async () => ({ name: 'export.json', bytes }) },
  });
  await pressButtons('Import from a file', 'Choose a file');
  await pressControl('radio', 'Replace all');
  await pressButtons('Replace all with 10 items');

  expect(getCardTitles()).toEqual(notes.map((note) => note.title));
  expect(device.disk.filesByUri.get(screen.getByLabelText('Picture').props.source.uri)).toEqual(
    JPEG_BYTES,
  );
});

describe('10: after tapping the microphone without permission', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({ conditions: { speechError: 'denied' } }));
    await pressButtons('New note');
    await pressControl('switch', 'Voice input');
  });

  test('the message is shown', () => {
    expect(screen.getByText('Voice input needs microphone access')).toBeOnTheScreen();
  });

  test('typing still works', async () => {
    await enterText('Note text', 'Typed instead');
    await advanceTime(1000);

    expect(await readStoredNodes(device)).toMatchObject([{ body: 'Typed instead' }]);
  });
});

test('11: Undo within 5 seconds restores a deleted branch of 5', async () => {
  const { device } = await renderApp({ notes: [{ title: 'Plans', children: [TRAVEL] }] });
  const nodesBefore = await readStoredNodes(device);
  await pressButtons('Plans');
  await selectMenuItem('More options', 'This folder', 'Delete');
  await pressButtons('Delete');
  await advanceTime(4900);
  expect(await readStoredNodes(device)).toEqual([]);

  await pressButtons('Undo');
  await advanceTime(1000);

  expect(new Set(await readStoredNodes(device))).toEqual(new Set(nodesBefore));
});

test('12: two shared photos become two notes with thumbnails in the chosen folder', async () => {
  const { device } = await renderApp({ notes: [{ title: 'Album', children: [] }] });

  await runEvent(() => device.shareContent([JPEG_BYTES, JPEG_BYTES]));
  await pressButtons('Album');

  const cards = screen.getAllByRole('button', { name: /^Photo/ });
  expect(screen.getByLabelText('Folder path')).toHaveTextContent('Root › Album');
  expect(cards.map((card) => within(card).getByLabelText('Picture'))).toHaveLength(2);
});
