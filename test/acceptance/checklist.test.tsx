import { fireEvent, screen } from '@testing-library/react-native';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import { getCheckboxLabels } from '../support/screenQueries';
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

async function openList(body, fields) {
  ({ device } = await renderApp({
    notes: [{ title: 'Groceries', isList: true, body, ...fields }],
  }));
  await pressButtons('Groceries');
}

async function readAutosavedBody() {
  await advanceTime(1000);
  return (await readStoredNodes(device))[0].body;
}

function editItem(text) {
  return runEvent(() => fireEvent.press(screen.getByText(text)));
}

function pressEnter() {
  return runEvent(() => fireEvent(screen.getByLabelText('Item text'), 'submitEditing'));
}

test('ticking the second of two equal items changes only its stored line', async () => {
  await openList('milk\neggs\nmilk\ntea', { listSort: 'uncheckedFirst' });

  await runEvent(() => fireEvent.press(screen.getAllByRole('checkbox', { name: 'milk' })[1]));

  expect(await readAutosavedBody()).toBe('milk\neggs\n[x] milk\ntea');
});

test('Enter adds an item after the edited one', async () => {
  await openList('[ ] milk\n[ ] tea');
  await editItem('milk');

  await pressEnter();
  await enterText('Item text', 'eggs');

  expect(getCheckboxLabels()).toEqual(['milk', 'eggs', 'tea']);
});

test('Enter inside an item splits it at the cursor', async () => {
  await openList('[ ] milkeggs');
  await editItem('milkeggs');
  await setCursorIndex('Item text', 4);

  await pressEnter();

  expect(getCheckboxLabels()).toEqual(['milk', 'eggs']);
});

test('Backspace in an empty item removes it', async () => {
  await openList('[ ] milk');
  await pressButtons('Add item');

  await runEvent(() =>
    fireEvent(screen.getByLabelText('Item text'), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
      preventDefault: jest.fn(),
    }),
  );

  expect(getCheckboxLabels()).toEqual(['milk']);
});

test('Done removes the empty item that was being added', async () => {
  await openList('[ ] milk');

  await pressButtons('Add item', 'Done');

  expect(await readAutosavedBody()).toBe('[ ] milk');
});

test('a multi-line paste becomes several items', async () => {
  await openList('');
  await pressButtons('Add item');

  await enterText('Item text', 'milk\r\n- [x] eggs\r\ntea');

  expect(await readAutosavedBody()).toBe('[ ] milk\n[x] eggs\n[ ] tea');
});

test('a drop changes the stored order', async () => {
  await openList('milk\neggs\ntea');

  await runEvent(() => fireEvent(screen.getByText('tea'), 'reorder', { from: 2, to: 0 }));

  expect(await readAutosavedBody()).toBe('tea\nmilk\neggs');
});

test.each([
  [[], ['zucchini', 'milk']],
  [['Done'], ['milk', 'zucchini']],
])(
  'under A–Z, an edited item moves only once editing ends: %j',
  async (buttonNames, expectedLabels) => {
    await openList('milk\neggs', { listSort: 'alpha' });
    await editItem('eggs');
    await enterText('Item text', 'zucchini');

    await pressButtons(...buttonNames);

    expect(getCheckboxLabels()).toEqual(expectedLabels);
  },
);

describe.each([
  ['Uncheck all', '[ ] milk\n[ ] eggs'],
  ['Delete checked', '[ ] eggs'],
])('%s', (commandName, expectedBody) => {
  beforeEach(async () => {
    await openList('[x] milk\n[ ] eggs');
    await selectMenuItem('More options', commandName);
  });

  test('changes the checked items', async () => {
    expect(await readAutosavedBody()).toBe(expectedBody);
  });

  test('can be undone', async () => {
    await advanceTime(3000);

    await pressButtons('Undo');

    expect(await readAutosavedBody()).toBe('[x] milk\n[ ] eggs');
  });

  test('withdraws its Undo when the editor closes', async () => {
    await goBack();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('turning list mode off and on keeps the text and the ticks', async () => {
  const body = '- [x] milk\n\n[X] eggs\ntea';
  await openList(body);

  await pressControl('switch', 'List mode');
  await pressControl('switch', 'List mode');

  expect(await readAutosavedBody()).toBe(body);
});

test('a link in an item opens on a tap', async () => {
  await openList('[ ] Order at www.example.com');

  await pressControl('link', 'www.example.com');

  expect(device.getCalls('openUrl')).toEqual(['https://www.example.com']);
});

test('dictated text becomes a new item', async () => {
  await openList('[ ] milk');

  await pressControl('switch', 'Voice input');
  await runEvent(() => device.emitTranscript('result', 'eggs'));

  expect(getCheckboxLabels()).toEqual(['milk', 'eggs']);
});

test('"Show last modified date" hides the date line', async () => {
  await openList('milk');
  await pressButtons('Properties');

  await pressControl('switch', 'Show last modified date');
  await pressButtons('Done');

  expect(screen.queryByText(/^Edited/)).toBeNull();
});

test('an untouched new checklist is never stored', async () => {
  ({ device } = await renderApp());

  await selectMenuItem('Add', 'New checklist');
  await advanceTime(3000);

  expect(await readStoredNodes(device)).toEqual([]);
});
