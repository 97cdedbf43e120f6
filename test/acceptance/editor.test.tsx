import { fireEvent, screen } from '@testing-library/react-native';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import { getCardTitles } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  goBack,
  setCursorIndex,
  pressButtons,
  pressControl,
  runEvent,
  selectMenuItem,
} from '../support/userActions';

let device;

describe('a new note', () => {
  beforeEach(async () => {
    ({ device } = await renderApp());
    await pressButtons('New note');
  });

  test('opens with the focus in its text', () => {
    expect(screen.getByLabelText('Note text')).toHaveProp('autoFocus', true);
  });

  test.each([
    [999, 0],
    [1000, 1],
  ])('%i ms after typing stops, %i nodes are stored', async (delayMs, expectedCount) => {
    await enterText('Title', 'Milk');
    await advanceTime(delayMs);

    expect(await readStoredNodes(device)).toHaveLength(expectedCount);
  });

  test.each([
    ['Back', goBack],
    ['backgrounding', () => runEvent(() => device.setLifecycleState('background'))],
  ])('a title typed 100 ms before %s is stored', async (_name, leaveEditor) => {
    await enterText('Title', 'Milk');
    await advanceTime(100);

    await leaveEditor();

    expect(await readStoredNodes(device)).toMatchObject([{ title: 'Milk' }]);
  });

  test.each([[[]], [['Properties', 'Done']]])(
    'is discarded when left blank after pressing %j',
    async (buttonNames) => {
      await pressButtons(...buttonNames);

      await goBack();

      expect(await readStoredNodes(device)).toEqual([]);
    },
  );

  describe.each([
    ['Title', 200, /up to 200 characters/],
    ['Note text', 100_000, /up to 100,000 characters/],
  ])('text past the limit of %s', (label, maxLength, expectedMessage) => {
    beforeEach(async () => {
      await enterText(label, 'a'.repeat(maxLength));
      await enterText(label, 'b'.repeat(maxLength + 1));
    });

    test('shows a message', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('leaves the existing text unchanged', () => {
      expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(maxLength));
    });
  });
});

describe('an existing note', () => {
  const modifiedAt = '2026-01-01T00:00:00.000Z';

  beforeEach(async () => {
    ({ device } = await renderApp({
      notes: [{ title: 'Trip', body: 'Book flights', modifiedAt }],
    }));
    await pressButtons('Trip');
  });

  test('tapping its text starts editing', async () => {
    await runEvent(() => fireEvent.press(screen.getByText('Book flights')));

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Book flights');
  });

  test('opening it without typing does not change modifiedAt', async () => {
    await pressButtons('Edit', 'Done');
    await goBack();

    expect(await readStoredNodes(device)).toMatchObject([{ modifiedAt }]);
  });

  test.each([
    [['Undo edit'], 'Book flights'],
    [['Undo edit', 'Redo edit'], 'Book flights today'],
  ])('after continuous typing, %j gives "%s"', async (buttonNames, expectedText) => {
    await pressButtons('Edit');
    await enterText('Note text', 'Book flights to');
    await enterText('Note text', 'Book flights today');

    await pressButtons(...buttonNames);

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(expectedText);
  });

  test('Convert to folder keeps the body as the description', async () => {
    await selectMenuItem('More options', 'Convert to folder');

    expect(await readStoredNodes(device)).toMatchObject([{ kind: 'folder', body: 'Book flights' }]);
  });

  test('an empty folder converts back to a note', async () => {
    await selectMenuItem('More options', 'Convert to folder');
    await selectMenuItem('More options', 'Edit folder');

    await selectMenuItem('More options', 'Convert to note');
    await goBack();

    expect(screen.getByHintText(/^Note\. Book flights/)).toBeOnTheScreen();
  });

  test('Add child creates a note inside it', async () => {
    await selectMenuItem('More options', 'Add child', 'New note');
    await enterText('Title', 'Packing');
    await goBack();

    expect(await readStoredNodes(device)).toMatchObject([
      { id: 'Trip', kind: 'folder' },
      { title: 'Packing', parentId: 'Trip' },
    ]);
  });

  describe('with a child folder added', () => {
    beforeEach(async () => {
      await selectMenuItem('More options', 'Add child', 'New folder');
      await enterText('Folder name', 'Days');
      await pressButtons('Create');
    });

    test('the browser shows the child', () => {
      expect(getCardTitles()).toEqual(['Days']);
    });

    test('Convert to note is refused', async () => {
      await selectMenuItem('More options', 'Edit folder');

      await selectMenuItem('More options', 'Convert to note');

      expect(screen.getByText(/^Only an empty folder/)).toBeOnTheScreen();
    });
  });

  test('deleting it with unsaved text does not recreate it', async () => {
    await pressButtons('Edit');
    await enterText('Note text', 'Cancelled');

    await selectMenuItem('More options', 'Delete');
    await pressButtons('Delete');
    await advanceTime(2000);

    expect(await readStoredNodes(device)).toEqual([]);
  });

  describe('voice input', () => {
    async function dictateText(type, text) {
      await pressControl('switch', 'Voice input');
      await runEvent(() => device.emitTranscript(type, text));
    }

    test('a result is inserted at the cursor', async () => {
      await pressButtons('Edit');
      await setCursorIndex('Note text', 4);

      await dictateText('result', 'cheap');

      expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Book cheap flights');
    });

    test('consecutive results follow each other', async () => {
      await dictateText('result', 'and');
      await runEvent(() => device.emitTranscript('result', 'trains'));

      expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Book flights and trains');
    });

    test('interim text is inserted once, on Stop', async () => {
      await dictateText('interim', 'today');

      await pressButtons('Stop');

      expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Book flights today');
    });

    test.each([
      ['Back', goBack],
      ['backgrounding', () => runEvent(() => device.setLifecycleState('background'))],
    ])('%s keeps the words so far and ignores later ones', async (_name, leaveEditor) => {
      await dictateText('interim', 'today');

      await leaveEditor();
      await runEvent(() => device.emitTranscript('result', 'unrelated speech'));
      await advanceTime(1000);

      expect(await readStoredNodes(device)).toMatchObject([{ body: 'Book flights today' }]);
    });

    test('the offline message is shown', async () => {
      device.conditions.speechError = 'offlineUnavailable';

      await pressControl('switch', 'Voice input');

      expect(screen.getByText('Voice input unavailable offline')).toBeOnTheScreen();
    });
  });
});

test('a link that no app can open shows a message', async () => {
  await renderApp({
    notes: [{ title: 'Contact', body: 'ana@example.com' }],
    conditions: { canOpenUrls: false },
  });
  await pressButtons('Contact');

  await pressControl('link', 'ana@example.com');

  expect(screen.getByText('No app on this phone can open that link.')).toBeOnTheScreen();
});
