import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getCardTitles } from '../support/screenQueries';
import {
  enterText,
  goBack,
  pressButtons,
  pressControl,
  selectMenuItem,
} from '../support/userActions';

const NOTES = [
  {
    title: 'Groceries',
    isList: true,
    body: '[ ] lemons\n[x] lemon curd',
    keywords: ['home', 'urgent'],
  },
  { title: 'Recipes', children: [{ title: 'Lemon cake', keywords: ['home'] }] },
];

beforeEach(() => renderApp({ notes: NOTES }));

async function searchNotes(query) {
  await pressButtons('Search notes');
  await enterText('Search notes', query);
}

test('title matches are listed before body matches', async () => {
  await searchNotes('LEMON');

  expect(getCardTitles()).toEqual(['Lemon cake', 'Groceries']);
});

test('a result shows its path', async () => {
  await searchNotes('cake');

  expect(screen.getByText('Root › Recipes')).toBeOnTheScreen();
});

test('an empty result shows its message', async () => {
  await searchNotes('zeppelin');

  expect(screen.getByText('Nothing matches.')).toBeOnTheScreen();
});

test('a result must have every selected keyword', async () => {
  await pressControl('checkbox', 'home');
  await pressControl('checkbox', 'urgent');

  expect(getCardTitles()).toEqual(['Groceries']);
});

test('"This folder" limits results to the current folder', async () => {
  await pressButtons('Recipes');
  await searchNotes('lemon');

  await pressControl('checkbox', 'This folder');

  expect(getCardTitles()).toEqual(['Lemon cake']);
});

describe('an opened result', () => {
  beforeEach(async () => {
    await searchNotes('lemon');
    await pressButtons('Groceries');
  });

  test.each([
    [[], '1 of 2'],
    [['Next match'], '2 of 2'],
    [['Previous match'], '2 of 2'],
  ])('after %j, the current match is %s', async (buttonNames, expectedCounter) => {
    // Unchecked, the list's progress no longer has the same text as the match counter.
    await pressControl('checkbox', 'lemon curd');

    await pressButtons(...buttonNames);

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  });

  test('Back returns to the same results', async () => {
    await goBack();

    expect(getCardTitles()).toEqual(['Lemon cake', 'Groceries']);
  });

  test.each([
    [['Delete'], ['Lemon cake']],
    [
      ['Delete', 'Undo'],
      ['Lemon cake', 'Groceries'],
    ],
  ])('the results follow %j', async (buttonNames, expectedTitles) => {
    await selectMenuItem('More options', 'Delete');

    await pressButtons(...buttonNames);

    expect(getCardTitles()).toEqual(expectedTitles);
  });
});

describe('the keyword editor', () => {
  beforeEach(() => pressButtons('Recipes', 'Lemon cake', 'Keywords'));

  test('a suggestion adds that keyword', async () => {
    await enterText('Add a keyword', 'URG');
    await pressButtons('urgent');

    expect(screen.getByRole('button', { name: 'Remove urgent' })).toBeOnTheScreen();
  });

  test('a removed keyword leaves the note', async () => {
    await pressButtons('Remove home', 'Done');

    expect(screen.queryByText('home')).toBeNull();
  });

  test('a name over 40 characters shows a message', async () => {
    await enterText('Add a keyword', 'a'.repeat(41));

    expect(screen.getByText('A keyword can have up to 40 characters.')).toBeOnTheScreen();
  });
});

describe('the Keywords screen', () => {
  beforeEach(async () => {
    await selectMenuItem('More options', 'Settings');
    await pressButtons('Keywords');
  });

  test('renaming to an existing name leaves one keyword', async () => {
    await pressButtons('Rename urgent');
    await enterText('Keyword name', 'HOME');
    await pressButtons('Rename');

    expect(screen.getByRole('button', { name: /^Rename/ })).toHaveAccessibleName('Rename home');
  });

  test('a deleted keyword is no longer listed', async () => {
    await pressButtons('Delete urgent', 'Delete');

    expect(screen.queryByText('urgent')).toBeNull();
  });
});
