import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { DraggableList } from '../../src/components/layout/DraggableList';
import { renderApp } from '../support/renderApp';
import { getCheckboxLabels } from '../support/screenQueries';
import {
  advanceTime,
  backgroundAndResume,
  enterPassword,
  goBack,
  pressButtons,
  runEvent,
  selectMenuItem,
  setCursorIndex,
} from '../support/userActions';

/** The events of one edit in a phone's order, with no render between them. */
function emitEdit(input, text, cursorIndex = text.length) {
  fireEvent(input, 'change', { nativeEvent: { text } });
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: cursorIndex, end: cursorIndex } },
  });
}

describe('an edited checklist item', () => {
  const getInput = () => screen.getByLabelText('Item text');

  function pressBackspace() {
    const event = { nativeEvent: { key: 'Backspace' }, preventDefault: jest.fn() };
    return runEvent(() => fireEvent(getInput(), 'keyPress', event));
  }

  beforeEach(async () => {
    await renderApp({ notes: [{ title: 'Groceries', isList: true, body: 'milk\nbanan' }] });
    await pressButtons('Groceries');
    await runEvent(() => fireEvent.press(screen.getByText('banan')));
  });

  test('keeps an autocorrection that arrives together with Enter', async () => {
    const input = getInput();

    await runEvent(() => {
      emitEdit(input, 'bananas');
      fireEvent(input, 'submitEditing');
    });

    expect(getCheckboxLabels()).toEqual(['milk', 'bananas', 'Empty item']);
  });

  test('survives the Backspace that empties it, which Android reports after the change', async () => {
    if (Platform.OS === 'ios') await pressBackspace();
    await runEvent(() => emitEdit(getInput(), ''));
    if (Platform.OS === 'android') await pressBackspace();

    expect(getCheckboxLabels()).toEqual(['milk', 'Empty item']);
  });

  test('is removed by a later Backspace', async () => {
    await runEvent(() => emitEdit(getInput(), ''));
    await advanceTime(100);

    await pressBackspace();

    expect(getCheckboxLabels()).toEqual(['milk']);
  });

  test('is removed only after the previous item has requested the focus', async () => {
    let labelsAtFocus;
    TextInput.prototype.focus.mockImplementationOnce(() => (labelsAtFocus = getCheckboxLabels()));

    await pressButtons('Remove item');

    expect([labelsAtFocus, getCheckboxLabels()]).toEqual([['milk', 'banan'], ['milk']]);
  });

  test.each([
    [[], false],
    [['Done'], true],
  ])('disables the drag gesture until editing ends: %j', async (buttonNames, expectedIsEnabled) => {
    await pressButtons(...buttonNames);

    const checklist = screen.UNSAFE_getAllByType(DraggableList).at(-1);
    expect(checklist.props.dragEnabled).toBe(expectedIsEnabled);
  });
});

describe('the cursor in a note', () => {
  beforeEach(async () => {
    await renderApp({ notes: [{ title: 'Trip', body: 'Book flights' }] });
    await pressButtons('Trip', 'Edit');
    await setCursorIndex('Note text', 5);
  });

  function pasteText(text) {
    const input = screen.getByLabelText('Note text');
    return runEvent(() => emitEdit(input, `Book ${text}flights`, 5 + text.length));
  }

  test('returns to its index after a paste over the limit', async () => {
    await pasteText('x'.repeat(100_000));

    expect(screen.getByLabelText('Note text')).toHaveProp('selection', { start: 5, end: 5 });
  });

  test('returns to its index after an undone paste', async () => {
    await pasteText('cheap ');

    await pressButtons('Undo edit');

    expect(screen.getByLabelText('Note text')).toHaveProp('selection', { start: 5, end: 5 });
  });
});

test('unlocking does not start editing in an editor below another screen', async () => {
  const { device } = await renderApp({ password: 'abcd' });
  await enterPassword('abcd');
  await selectMenuItem('Add', 'New note');
  await pressButtons('Icon or picture');
  await backgroundAndResume(device, 60_000);

  await enterPassword('abcd');
  await goBack();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('the action of a notice keeps a touch that moves', async () => {
  const { stores } = await renderApp();
  await runEvent(() => stores.notices.getState().offerUndo('Deleted', jest.fn()));

  const undoButton = screen.getByRole('button', { name: 'Undo' });

  expect(undoButton.props.onResponderTerminationRequest()).toBe(false);
});

test('an outline that is too short to scroll renders its first rows', async () => {
  const notes = Array.from({ length: 9 }, (_, index) => ({
    title: `Folder ${index}`,
    children: [],
  }));
  await renderApp({ notes });
  await pressButtons('Folder 8');

  await selectMenuItem('More options', 'Outline');

  expect(screen.getByRole('button', { name: 'Folder 0' })).toBeOnTheScreen();
});
