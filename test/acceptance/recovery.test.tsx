import { screen } from '@testing-library/react-native';
import { prepareDevice } from '../support/prepareDevice';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp, restartApp } from '../support/renderApp';
import { getCardTitles } from '../support/screenQueries';
import {
  advanceTime,
  backgroundAndResume,
  createFolder,
  pressButtons,
  selectMenuItem,
} from '../support/userActions';

const NOTES = [{ title: 'Milk' }];

let device;

function failShardReads(operationName, key) {
  if (operationName.startsWith('get') && key.startsWith('shard:')) throw new Error('EIO');
}

describe('a failed write', () => {
  beforeEach(async () => {
    ({ device } = await renderApp({ conditions: { isStorageFull: true } }));
    await createFolder('Travel');
    await advanceTime(1000);
  });

  test('shows the storage banner', () => {
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  test('Retry stores the change once space is free', async () => {
    device.conditions.isStorageFull = false;

    await pressButtons('Retry');

    expect(await readStoredNodes(device)).toMatchObject([{ title: 'Travel' }]);
  });
});

describe('a failed read', () => {
  beforeEach(async () => {
    ({ device } = await renderApp({
      notes: NOTES,
      conditions: { beforeOperation: failShardReads },
    }));
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('Couldn’t open your notes')).toBeOnTheScreen();
  });

  test('changes nothing on disk', async () => {
    const { disk: diskBefore } = await prepareDevice({ disk: device.disk });

    await backgroundAndResume(device, 10_000);

    expect(device.disk).toEqual(diskBefore);
  });

  test('Try again opens the notes once the read succeeds', async () => {
    device.conditions.beforeOperation = () => undefined;

    await pressButtons('Try again');

    expect(getCardTitles()).toEqual(['Milk']);
  });
});

describe('with an automatic backup from launch', () => {
  const RESTORE_BUTTONS = ['Restore from backup', /1 item$/, 'Restore this backup', 'Restore'];

  beforeEach(async () => {
    ({ device } = await renderApp({ notes: NOTES }));
    await advanceTime(3000);
  });

  test('restoring from Settings replaces the notes', async () => {
    await createFolder('Travel');
    await selectMenuItem('More options', 'Settings');

    await pressButtons(...RESTORE_BUTTONS);

    expect(getCardTitles()).toEqual(['Milk']);
  });

  test('the recovery screen restores a missing database', async () => {
    device.disk.valuesByKey.clear();
    await restartApp(device);

    await pressButtons(...RESTORE_BUTTONS);

    expect(getCardTitles()).toEqual(['Milk']);
  });
});

describe('import', () => {
  async function chooseFile(name, text) {
    await renderApp({
      conditions: { chooseFile: async () => ({ name, bytes: new TextEncoder().encode(text) }) },
    });
    await pressButtons('Import from a file', 'Choose a file');
  }

  test('a newer version is rejected with its cause', async () => {
    await chooseFile('notes.json', '{"format":"treenotes","version":2}');

    expect(screen.getByText(/newer version of Fernfold/)).toBeOnTheScreen();
  });

  test('Merge is the default and adds a dated folder', async () => {
    jest.setSystemTime(new Date(2027, 0, 8));
    await chooseFile('Pancakes.md', 'Flour, eggs, milk');

    await pressButtons('Merge 1 item');

    expect(getCardTitles()).toEqual(['Imported 8 Jan 2027']);
  });
});
