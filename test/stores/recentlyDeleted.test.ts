import { planKeywordDeletion, planKeywordRename } from '../../src/domain/planKeywordEdits';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  runMaintenance,
  shiftClock,
} from '../support/stores/launchStores';
import { backUpAfter, pressUndo } from '../support/stores/storeActions';
import {
  getNotebook,
  listDeletedBranches,
  listRows,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

const CITIES = ['Porto', 'Lisbon', 'Faro'];
const NOTES = [
  {
    title: 'Travel',
    children: CITIES.map((title) => ({
      title,
      keywords: ['sun'],
      imagePath: `images/${title}.jpg`,
    })),
  },
  { title: 'Milk' },
];
let app;

async function deleteBranch(nodeId) {
  await app.branchActions.deleteBranches([nodeId]);
  return listDeletedBranches(app).at(-1);
}

beforeEach(async () => {
  app = await launchStores({ notes: NOTES });
});

test.each([[['Travel']], [['Porto', 'Faro']]])(
  'Undo after deleting %j restores order, keywords and pictures',
  async (nodeIds) => {
    const oldRows = listRows(app);
    await app.branchActions.deleteBranches(nodeIds);
    await flushWrites(app);

    await pressUndo(app);

    expect(listRows(await restartStores(app))).toEqual(oldRows);
    expect(listDeletedBranches(app)).toEqual([]);
  },
);

test.each([
  [4999, ['4 items deleted']],
  [5000, []],
])(
  '%d ms after a delete, the Undo notices are %j despite other notices',
  async (elapsedMs, messages) => {
    await deleteBranch('Travel');

    app.notices.getState().showError('Another notice');
    jest.advanceTimersByTime(elapsedMs);

    const undoNotices = app.notices.getState().notices.filter(({ kind }) => kind === 'undo');
    expect(undoNotices.map(({ message }) => message)).toEqual(messages);
  },
);

test('Undo after Restore adds nothing', async () => {
  const oldRows = listRows(app);
  await app.branchActions.restoreBranch(await deleteBranch('Travel'));

  await pressUndo(app);

  expect(listRows(app)).toEqual(oldRows);
});

test('a branch whose parent is deleted is restored to the root', async () => {
  const branch = await deleteBranch('Lisbon');
  await deleteBranch('Travel');

  await app.branchActions.restoreBranch(branch);

  expect(listTreeTitles(app)).toEqual(['Milk', 'Lisbon']);
});

test('siblings whose parent has become a note are restored to the root in their order', async () => {
  await app.branchActions.deleteBranches(CITIES);
  app.tree.getState().updateNode('Travel', { kind: 'note' });

  await pressUndo(app);

  expect(listTreeTitles(app)).toEqual(['Travel', 'Milk', ...CITIES]);
});

test('a branch whose ids are in use again is restored beside the notes that use them', async () => {
  const fileName = await backUpAfter(app);
  const branch = await deleteBranch('Travel');
  await app.imports.getState().restoreBackup(fileName);

  await app.branchActions.restoreBranch(branch);

  const branchTitles = ['Travel', '  Porto', '  Lisbon', '  Faro'];
  expect(listTreeTitles(await restartStores(app))).toEqual([
    ...branchTitles,
    ...branchTitles,
    'Milk',
  ]);
});

test.each([
  ['deleted', planKeywordDeletion, 'sun'],
  ['renamed', (notebook, keyword) => planKeywordRename(notebook, keyword, 'summer'), 'summer'],
])(
  'a restored note keeps a keyword that was %s meanwhile',
  async (_name, planEdit, expectedName) => {
    const branch = await deleteBranch('Porto');
    app.tree.getState().applyChange(planEdit(getNotebook(app), { id: 'sun', name: 'sun' }));

    await app.branchActions.restoreBranch(branch);

    expect(listRows(app)[1]).toMatchObject({ title: 'Porto', keywordNames: [expectedName] });
  },
);

test.each([
  [30 * 24 - 1, 1],
  [30 * 24, 0],
  [-365 * 24, 1],
])('%d hours after a delete, %d branches remain', async (hourCount, branchCount) => {
  await deleteBranch('Travel');

  shiftClock(hourCount);
  await runMaintenance(app);

  expect(listDeletedBranches(await restartStores(app))).toHaveLength(branchCount);
});

test('Delete now removes the text of that branch, and no other, from storage', async () => {
  await deleteBranch('Milk');

  app.branchActions.purgeBranches([await deleteBranch('Travel')]);
  await flushWrites(app);

  const storedText = [...app.device.disk.valuesByKey.values()].join();
  expect(storedText).not.toContain('Lisbon');
  expect(storedText).toContain('Milk');
});
