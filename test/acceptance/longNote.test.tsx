import { fireEvent, screen } from '@testing-library/react-native';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  pressButtons,
  pressControl,
  runEvent,
} from '../support/userActions';

const BODY = Array.from({ length: 3000 }, (_, index) => `Line ${index + 1}.`).join('\n');
let device;

function getInput() {
  return screen.getByLabelText('Note text');
}

function getTextBeforeCursor() {
  const { value, selection } = getInput().props;
  return value.slice(0, selection.start);
}

async function readSavedBody() {
  await advanceTime(1000);
  const [node] = await readStoredNodes(device);
  return node.body;
}

beforeEach(async () => {
  ({ device } = await renderApp({ notes: [{ title: 'Diary', body: BODY }] }));
  await pressButtons('Diary');
});

test('the input holds a bounded part of the body', async () => {
  await pressButtons('Edit');

  expect(getInput().props.value.length).toBeLessThanOrEqual(6000);
});

test('a tap on a line puts the cursor after it', async () => {
  await runEvent(() => fireEvent.press(screen.getByText('Line 2.')));

  expect(getTextBeforeCursor()).toBe('Line 1.\nLine 2.');
});

test('an edit keeps the text on both sides of the window', async () => {
  await pressButtons('Edit', 'Earlier text', 'Earlier text');

  await enterText('Note text', getInput().props.value.replace('Line 2500.', 'Changed.'));

  expect(await readSavedBody()).toBe(BODY.replace('Line 2500.', 'Changed.'));
});

test('Later text shows the line after the window', async () => {
  await pressButtons('Diary');
  const nextLine = `Line ${getInput().props.value.split('\n').length + 1}.`;

  await pressButtons('Later text');

  expect(getInput().props.value).toContain(nextLine);
});

test('Show all keeps the cursor at its index in the body', async () => {
  await pressButtons('Edit', 'Show all');

  expect(getTextBeforeCursor()).toBe(BODY);
});

test('undo returns to the window of the undone edit', async () => {
  await pressButtons('Edit');
  const windowText = getInput().props.value;
  await enterText('Note text', `${windowText} More.`);

  await pressButtons('Earlier text', 'Earlier text', 'Undo edit');

  expect(getInput().props.value).toBe(windowText);
});

test('an event from the previous window overwrites no text', async () => {
  await pressButtons('Edit');
  const input = getInput();

  await runEvent(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Earlier text' }));
    fireEvent.changeText(input, input.props.value);
  });

  expect(await readSavedBody()).toBe(BODY);
});

test('dictation is inserted at the cursor', async () => {
  await pressControl('switch', 'Voice input');

  await runEvent(() => device.emitTranscript('result', 'The end'));

  expect(await readSavedBody()).toBe(`${BODY} The end`);
});

test('the length limit counts the text outside the window', async () => {
  await pressButtons('Edit');

  await enterText('Note text', 'a'.repeat(90_000));

  expect(await readSavedBody()).toBe(BODY);
});
