import { screen } from '@testing-library/react-native';
import { HUES } from '../../src/theme/hues';
import { JPEG_BYTES, prepareDevice } from '../support/prepareDevice';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  goBack,
  pressButtons,
  pressControl,
  selectMenuItem,
} from '../support/userActions';

let device;

async function readSavedNode() {
  await advanceTime(1000);
  return (await readStoredNodes(device))[0];
}

describe('in the editor', () => {
  beforeEach(async () => {
    ({ device } = await renderApp({
      notes: [{ title: 'Trip' }],
      conditions: { chooseFile: async () => ({ name: 'photo.jpg', bytes: JPEG_BYTES }) },
    }));
    await pressButtons('Trip');
  });

  test('a preset background is stored', async () => {
    await pressButtons('Colours');

    await pressControl('radio', 'Background: Green');

    expect(await readSavedNode()).toMatchObject({ bgColor: HUES.green.background.light });
  });

  test('a typed colour code is stored', async () => {
    await pressButtons('Colours');
    await pressControl('radio', 'Text: Custom');

    await enterText('Colour code', '1f4e79');

    expect(await readSavedNode()).toMatchObject({ textColor: '#1F4E79' });
  });

  test.each([
    ['Done', { iconId: 'plane', iconColor: HUES.violet.accent }],
    ['Cancel', { iconId: null, iconColor: null }],
  ])('%s in the icon picker stores %j', async (buttonName, expectedFields) => {
    await pressButtons('Icon or picture');
    await enterText('Search icons', 'PLANE');
    await pressControl('radio', 'plane');
    await pressControl('radio', 'Icon colour: Violet');

    await pressButtons(buttonName);

    expect(await readSavedNode()).toMatchObject(expectedFields);
  });

  test.each(['Gallery', 'Camera'])(
    'a picture from the %s appears in the note',
    async (sourceName) => {
      await pressButtons('Icon or picture', sourceName);

      expect(screen.getByRole('button', { name: 'View picture' })).toBeOnTheScreen();
    },
  );

  test('the viewer shares the picture file', async () => {
    await pressButtons('Icon or picture', 'Gallery', 'View picture', 'Share picture');

    expect(device.disk.filesByUri.get(device.getCalls('shareFile')[0])).toEqual(JPEG_BYTES);
  });

  test('a picture can be removed', async () => {
    await pressButtons('Icon or picture', 'Gallery');

    await pressButtons('Icon or picture', 'Remove picture', 'Remove');

    expect(await readSavedNode()).toMatchObject({ imagePath: null });
  });

  test('denied camera permission offers the system settings', async () => {
    device.conditions.isCameraDenied = true;

    await pressButtons('Icon or picture', 'Camera', 'Open settings');

    expect(device.getCalls('openSystemSettings')).toHaveLength(1);
  });
});

test('a missing image file shows a placeholder', async () => {
  device = await prepareDevice({ notes: [{ title: 'Trip', imagePath: 'images/photo.jpg' }] });
  device.disk.filesByUri.clear();

  await renderApp({ device });

  expect(screen.getByLabelText('Picture not found')).toBeOnTheScreen();
});

test('a new note takes the default colours from Settings', async () => {
  ({ device } = await renderApp());
  await selectMenuItem('More options', 'Settings');
  await pressButtons('Default note colours');
  await pressControl('radio', 'Background: Blue');
  await pressButtons('Done');
  await goBack();

  await pressButtons('New note');
  await enterText('Title', 'Milk');

  expect(await readSavedNode()).toMatchObject({ bgColor: HUES.blue.background.light });
});

test('a stored dark theme is the only one that is applied at launch', async () => {
  ({ device } = await renderApp({ settings: { theme: 'dark' } }));

  expect(device.getCalls('setWindowBackground')).toEqual(['#000000']);
});

test('the font size setting scales the note text', async () => {
  await renderApp({ notes: [{ title: 'Trip', body: 'Book flights' }], settings: { fontSize: 24 } });

  await pressButtons('Trip');

  expect(screen.getByText('Book flights')).toHaveStyle({ fontSize: 24 });
});
