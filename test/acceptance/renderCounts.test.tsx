import { DraggableList } from '../../src/components/layout/DraggableList';
import { ScreenHeader } from '../../src/components/layout/ScreenHeader';
import { NodeCard } from '../../src/components/nodes/NodeCard';
import { LinkedText } from '../../src/screens/nodeEditor/LinkedText';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  pressButtons,
  pressControl,
  selectMenuItem,
} from '../support/userActions';

jest.mock('../../src/components/layout/DraggableList', () => {
  const actualModule = jest.requireActual('../../src/components/layout/DraggableList');
  return { ...actualModule, DraggableList: jest.fn(actualModule.DraggableList) };
});
jest.mock('../../src/components/layout/ScreenHeader', () => ({
  ScreenHeader: jest.fn(
    jest.requireActual('../../src/components/layout/ScreenHeader').ScreenHeader,
  ),
}));
jest.mock('../../src/components/nodes/NodeCard', () => ({
  NodeCard: jest.fn(jest.requireActual('../../src/components/nodes/NodeCard').NodeCard),
}));
jest.mock('../../src/screens/nodeEditor/LinkedText', () => ({
  LinkedText: jest.fn(jest.requireActual('../../src/screens/nodeEditor/LinkedText').LinkedText),
}));

const NOTES = [
  { title: 'Trip' },
  { title: 'Groceries', isList: true, body: 'milk\neggs\ntea' },
  { title: 'Work', children: [] },
];

function getRenderedCardIds() {
  return NodeCard.mock.calls.map(([props]) => props.node.id);
}

beforeEach(() => renderApp({ notes: NOTES }));

test.each([
  ['a keystroke', 0, []],
  ['an autosave', 1000, ['Trip']],
])('%s (after %i ms) re-renders the cards %j', async (_name, delayMs, expectedIds) => {
  await pressButtons('Trip', 'Edit');
  NodeCard.mockClear();

  await enterText('Note text', 'a');
  await advanceTime(delayMs);

  expect(getRenderedCardIds()).toEqual(expectedIds);
});

test('selecting a card re-renders only that card', async () => {
  await selectMenuItem('More options', 'Select');
  NodeCard.mockClear();

  await pressControl('checkbox', 'Work');

  expect(getRenderedCardIds()).toEqual(['Work']);
});

test('a tick re-renders one row', async () => {
  await pressButtons('Groceries');
  LinkedText.mockClear();

  await pressControl('checkbox', 'eggs');
  await advanceTime(1000);

  expect(LinkedText.mock.calls.map(([props]) => props.text)).toEqual(['eggs']);
});

test.each([
  ['a list', DraggableList],
  ['a screen header', ScreenHeader],
])('a tick and its autosave do not re-render %s', async (_name, component) => {
  await pressButtons('Groceries');
  component.mockClear();

  await pressControl('checkbox', 'eggs');
  await advanceTime(1000);

  expect(component).not.toHaveBeenCalled();
});

test('a keystroke in a checklist item does not re-render the list', async () => {
  await pressButtons('Groceries', 'Add item');
  DraggableList.mockClear();

  await enterText('Item text', 'b');

  expect(DraggableList).not.toHaveBeenCalled();
});

test('a keystroke in search does not re-render the screen header', async () => {
  await pressButtons('Search notes');
  ScreenHeader.mockClear();

  await enterText('Search notes', 't');

  expect(ScreenHeader).not.toHaveBeenCalled();
});
