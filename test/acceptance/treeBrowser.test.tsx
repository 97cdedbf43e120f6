import { fireEvent, screen } from '@testing-library/react-native';
import { buildFolderChain } from '../../dev/samples/buildRecords';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import { countHostElements, getCardTitles } from '../support/screenQueries';
import {
  advanceTime,
  goBack,
  pressButtons,
  pressControl,
  runEvent,
  selectMenuItem,
} from '../support/userActions';

const FRUIT = [
  { title: 'Pear', modifiedAt: '2026-01-02T00:00:00.000Z' },
  { title: 'apple', modifiedAt: '2026-01-01T00:00:00.000Z' },
  { title: 'Fig', modifiedAt: '2026-01-03T00:00:00.000Z' },
];

test('an untitled note shows its first line', async () => {
  await renderApp({ notes: [{ body: '\nCall the plumber\nbefore Friday' }] });

  expect(getCardTitles()).toEqual(['Call the plumber']);
});

test('a checklist card shows its progress', async () => {
  await renderApp({
    notes: [{ title: 'Groceries', isList: true, body: '[x] milk\n[ ] eggs\ntea' }],
  });

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a folder shows its description', async () => {
  await renderApp({ notes: [{ title: 'Lisbon', body: '14–19 April', children: [] }] });

  await pressButtons('Lisbon');

  expect(screen.getByText('14–19 April')).toBeOnTheScreen();
});

describe('after a jump to depth 1,000', () => {
  beforeEach(() =>
    renderApp({
      notes: [buildFolderChain(1000)],
      conditions: { initialUrl: 'fernfold://open/Level%201000' },
    }),
  );

  test('the breadcrumb shows the root and the last levels', () => {
    expect(screen.getByLabelText('Folder path')).toHaveTextContent(
      'Root › … › Level 999 › Level 1000',
    );
  });

  test('only the root, the parent and the folder are mounted', () => {
    expect(countHostElements('RNSScreen')).toBe(3);
  });

  test('each Back goes up one level', async () => {
    for (let count = 0; count < 3; count += 1) await goBack();

    expect(getCardTitles()).toEqual(['Level 998']);
  });

  test('a breadcrumb link opens that ancestor', async () => {
    await pressControl('link', 'Level 999');

    expect(getCardTitles()).toEqual(['Level 1000']);
  });
});

describe('ordering', () => {
  test.each([
    ['Title', ['apple', 'Fig', 'Pear']],
    ['Last modified', ['Fig', 'Pear', 'apple']],
  ])('sorting by %s displays %j', async (sortName, expectedTitles) => {
    await renderApp({ notes: [{ title: 'Fruit', children: FRUIT }] });
    await pressButtons('Fruit');

    await selectMenuItem('More options', 'Sort by', sortName);

    expect(getCardTitles()).toEqual(expectedTitles);
  });

  test('a folder that is sorted in slices shows its first title', async () => {
    const notes = Array.from({ length: 300 }, (_, index) => ({ title: `Note ${300 - index}` }));
    await renderApp({ notes });

    await selectMenuItem('More options', 'Sort by', 'Title');

    expect(getCardTitles()[0]).toBe('Note 1');
  });

  test('sorting the root changes no node', async () => {
    const { device } = await renderApp({ notes: FRUIT });
    const nodesBefore = await readStoredNodes(device);

    await selectMenuItem('More options', 'Sort by', 'Title');
    await advanceTime(1000);

    expect(await readStoredNodes(device)).toEqual(nodesBefore);
  });

  test.each([
    ['Manual order', ['dragPickup']],
    ['Title', []],
  ])('under %s, a long press plays the haptic effects %j', async (sortName, expectedEffects) => {
    const { device } = await renderApp({ notes: FRUIT });
    await selectMenuItem('More options', 'Sort by', sortName);

    await runEvent(() => fireEvent(screen.getByRole('button', { name: 'Fig' }), 'longPress'));

    expect(device.getCalls('playEffect')).toEqual(expectedEffects);
  });

  test.each([
    ['moveUp', ['apple', 'Pear', 'Fig']],
    ['moveDown', ['Pear', 'Fig', 'apple']],
  ])('the %s accessibility action reorders a card', async (actionName, expectedTitles) => {
    await renderApp({ notes: FRUIT });

    await runEvent(() =>
      fireEvent(screen.getByRole('button', { name: 'apple' }), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );

    expect(getCardTitles()).toEqual(expectedTitles);
  });
});

test('Back from a note that was opened in the outline shows its folder', async () => {
  await renderApp({ notes: [buildFolderChain(2, [{ title: 'Packing' }])] });
  await selectMenuItem('More options', 'Outline');

  await pressButtons('Expand Level 1', 'Expand Level 2', 'Packing');
  await goBack();

  expect(getCardTitles()).toEqual(['Packing']);
});
