import { parseSearchTerms } from '../../src/domain/search/foldText';
import { FIRST_PAGE_SIZE } from '../../src/domain/search/searchNodes';
import { OperationCancelledError } from '../../src/domain/timeSlicer';
import { eagerSlicer } from '../support/eagerSlicer';
import { installFakeClock, launchStores, runToCompletion } from '../support/stores/launchStores';
import { pressUndo } from '../support/stores/storeActions';

installFakeClock();

async function searchIds(app, query, options) {
  const results = await app.searchActions.runSearch({
    terms: parseSearchTerms(query),
    filters: {},
    slicer: eagerSlicer,
    onFirstPage: () => undefined,
    ...options,
  });
  return results.map(({ node }) => node.id);
}

test.each([
  ['creme brulee', { title: 'Crème brûlée' }, true],
  ['creme brulee', { body: 'Crème brûlée'.normalize('NFD') }, true],
  ['BRÛLÉE crème', { title: 'creme', body: 'brulee' }, true],
  ['豆', { body: '麻婆豆腐' }, true],
  ['МОЛОКО', { body: 'молоко' }, true],
  ['strasse', { body: 'Straße' }, true],
  ['istanbul', { body: 'İSTANBUL' }, true],
  ["dad's", { body: 'Dad’s' }, true],
  ['c++', { body: 'Learn C++' }, true],
  ['(a', { body: 'Option (a)' }, true],
  ['c++', { body: 'ccc' }, false],
  ['creme tart', { title: 'Crème brûlée' }, false],
  ['x', { body: '[x] milk\n[x] tea', isList: true }, false],
])('"%s" matches %j: %s', async (query, fields, isMatch) => {
  const app = await launchStores({ notes: [{ title: 'Note', ...fields }] });

  expect(await searchIds(app, query)).toHaveLength(Number(isMatch));
});

test('title matches come first, each group with the newest first', async () => {
  const notes = [
    { title: 'Old tea' },
    { title: 'New tea' },
    { title: 'Old', body: 'tea' },
    { title: 'New', body: 'tea' },
  ];
  const app = await launchStores({
    notes: notes.map((note, index) => ({ ...note, modifiedAt: new Date(index).toISOString() })),
  });

  expect(await searchIds(app, 'tea')).toEqual(['New tea', 'Old tea', 'New', 'Old']);
});

describe('among 1,000 notes', () => {
  const launchWithManyNotes = () => launchStores({ notes: Array(1000).fill({ body: 'tea' }) });

  test('the first page is the start of the final result', async () => {
    const onFirstPage = jest.fn();

    const ids = await searchIds(await launchWithManyNotes(), 'tea', { onFirstPage });

    expect(onFirstPage.mock.calls[0][0].map(({ node }) => node.id)).toEqual(
      ids.slice(0, FIRST_PAGE_SIZE),
    );
  });

  test('a cancelled search rejects', async () => {
    const app = await launchWithManyNotes();

    const search = searchIds(app, 'tea', { slicer: app.createSlicer(AbortSignal.abort()) });

    await runToCompletion(expect(search).rejects.toThrow(OperationCancelledError));
  });
});

describe('in a small notebook', () => {
  let app;

  beforeEach(async () => {
    app = await launchStores({
      notes: [
        {
          title: 'Home',
          children: [
            {
              title: 'Kitchen',
              children: [{ title: 'Open', body: '[ ] tea', isList: true, keywords: ['a', 'b'] }],
            },
          ],
        },
        { title: 'Done', body: '[x] tea', isList: true, keywords: ['a'] },
        { title: 'Photo', body: '[x] jam', imagePath: 'images/a.jpg', keywords: ['a'] },
      ],
    });
    await app.searchActions.prepareIndex(eagerSlicer);
  });

  test.each([
    ['', { keywordIds: ['a', 'b'] }, ['Open']],
    ['', { hasUncheckedItems: true }, ['Open']],
    ['', { hasCheckedItems: true }, ['Done']],
    ['', { hasPicture: true }, ['Photo']],
    ['', { folderId: 'Home' }, ['Kitchen', 'Open']],
    ['', { folderId: 'Home', kind: 'folder' }, ['Kitchen']],
    ['tea', { keywordIds: ['a'] }, ['Done', 'Open']],
    ['tea', { hasPicture: true }, []],
  ])('"%s" with the filters %j finds %j', async (query, filters, expectedIds) => {
    expect((await searchIds(app, query, { filters })).sort()).toEqual(expectedIds);
  });

  test('results follow an edit', async () => {
    app.tree.getState().updateNode('Photo', { body: 'tea' });
    app.tree.getState().updateNode('Done', { body: 'jam' });

    expect(await searchIds(app, 'jam')).toEqual(['Done']);
  });

  test('results follow a move', async () => {
    await app.branchActions.moveBranches(['Photo'], 'Kitchen');

    expect(await searchIds(app, 'jam', { filters: { folderId: 'Home' } })).toEqual(['Photo']);
  });

  test('results follow a delete and its undo', async () => {
    await app.branchActions.deleteBranches(['Home']);
    expect(await searchIds(app, 'open')).toEqual([]);

    await pressUndo(app);
    expect(await searchIds(app, 'open')).toEqual(['Open']);
  });
});

test.each(['brulee', 'yolks creme', '麻婆豆腐', 'e'])(
  '"%s" still matches once the trigram filters are built',
  async (query) => {
    const app = await launchStores({
      notes: [{ id: 'note', title: 'Crème brûlée', body: '5 yolks, 麻婆豆腐' }],
    });

    await app.searchActions.prepareIndex(eagerSlicer);

    expect(await searchIds(app, query)).toEqual(['note']);
  },
);
