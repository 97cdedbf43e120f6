import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/renderApp';
import { getCardTitles } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  goBack,
  pressButtons,
  pressControl,
  runEvent,
  selectMenuItem,
} from '../support/userActions';

const NOTES = [
  { title: 'Archive', children: [] },
  { title: 'Travel', children: [{ title: 'Lisbon' }] },
  { title: 'Milk' },
];

let stores;

beforeEach(async () => {
  ({ stores } = await renderApp({ notes: NOTES }));
  await selectMenuItem('More options', 'Select');
  await pressControl('checkbox', 'Milk');
  await pressControl('checkbox', 'Travel');
});

test('Select all checks every card', async () => {
  await pressButtons('Select all');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('Back on Android, or Cancel on iOS, leaves selection mode', async () => {
  await (Platform.OS === 'android' ? goBack() : pressButtons('Cancel'));

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('Move puts the selection into the target in displayed order', async () => {
  await pressButtons('Move', 'Archive');

  await pressButtons('Archive');
  expect(getCardTitles()).toEqual(['Travel', 'Milk']);
});

test('Undo reverts a move', async () => {
  await pressButtons('Move', 'Archive', 'Undo');

  expect(getCardTitles()).toEqual(['Archive', 'Travel', 'Milk']);
});

test('a folder that is created in the picker becomes the target', async () => {
  await pressButtons('Move', 'New folder');
  await enterText('Folder name', 'Later');
  await pressButtons('Create');

  expect(screen.getByRole('button', { name: 'Later' })).toHaveTextContent(/2 items$/);
});

test('the picker lists only the folders that match its search', async () => {
  await pressButtons('Move');

  await enterText('Search folders', 'arch');

  expect(screen.getAllByHintText('Root').map((row) => row.props.accessibilityLabel)).toEqual([
    'Archive',
  ]);
});

test('Copy appends copies to the target', async () => {
  await pressButtons('Copy', 'Root');

  expect(getCardTitles()).toEqual(['Archive', 'Travel', 'Milk', 'Travel', 'Milk']);
});

test('a keyword is added to every selected node', async () => {
  await pressButtons('Keywords');
  await enterText('Add a keyword', 'spring');
  await pressButtons('Done');

  expect(screen.getAllByText('spring')).toHaveLength(2);
});

test('Share previews the selection in displayed order', async () => {
  await pressButtons('Share');

  expect(screen.getByText('Travel Lisbon Milk')).toBeOnTheScreen();
});

test('Delete asks with the count of all descendants', async () => {
  await pressButtons('Delete');

  expect(screen.getByText('Delete 3 items?')).toBeOnTheScreen();
});

describe('after a confirmed delete', () => {
  beforeEach(() => pressButtons('Delete', 'Delete'));

  async function openRecentlyDeleted() {
    await selectMenuItem('More options', 'Settings');
    await pressButtons('Recently deleted');
  }

  test('Undo disappears after 5 seconds', async () => {
    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('another notice does not displace Undo', async () => {
    await runEvent(() => stores.notices.getState().showError('Another notice'));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Restore in Recently deleted brings back one branch', async () => {
    await openRecentlyDeleted();

    await pressButtons('Restore: Travel');

    await goBack();
    await goBack();
    expect(getCardTitles()).toEqual(['Archive', 'Travel']);
  });

  test('Empty removes all deleted branches', async () => {
    await openRecentlyDeleted();

    await pressButtons('Empty', 'Delete');

    expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  });
});
