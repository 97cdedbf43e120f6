import { buildRecords } from '../../dev/samples/buildRecords';
import { eagerSlicer } from '../../test/support/eagerSlicer';
import { getDisplayedChildIds, needsSlicedSort, sortChildrenInSlices } from './childOrder';
import { buildNodeTree, getNode, removeNodes, saveNodes } from './nodeTree';

function buildTree() {
  const fixtures = [{ title: 'Note 10' }, { id: 'Untitled', body: 'éclair' }, { title: 'note 9' }];
  return buildNodeTree(
    buildRecords(
      fixtures.map((fixture, index) => ({ ...fixture, modifiedAt: new Date(index).toISOString() })),
    ).nodes,
  );
}

test.each([
  ['manual', ['Note 10', 'Untitled', 'note 9']],
  ['title', ['Untitled', 'note 9', 'Note 10']],
  ['modified', ['note 9', 'Untitled', 'Note 10']],
])('the %s order is %j', (childSort, expectedIds) => {
  expect(getDisplayedChildIds(buildTree(), null, childSort)).toEqual(expectedIds);
});

test('sorting by title leaves the manual order unchanged', () => {
  const tree = buildTree();

  getDisplayedChildIds(tree, null, 'title');

  expect(getDisplayedChildIds(tree, null, 'manual')).toEqual(['Note 10', 'Untitled', 'note 9']);
});

test('a cached order follows a rename and a removal', () => {
  const tree = buildTree();
  getDisplayedChildIds(tree, null, 'title');

  saveNodes(tree, [{ ...getNode(tree, 'Note 10'), title: 'Apple' }]);
  removeNodes(tree, [getNode(tree, 'note 9')]);

  expect(getDisplayedChildIds(tree, null, 'title')).toEqual(['Note 10', 'Untitled']);
});

test('a cached order drops a node that moved to another folder', () => {
  const tree = buildTree();
  getDisplayedChildIds(tree, null, 'title');

  saveNodes(tree, [{ ...getNode(tree, 'note 9'), parentId: 'Note 10' }]);

  expect(getDisplayedChildIds(tree, null, 'title')).toEqual(['Untitled', 'Note 10']);
});

test('an edit that keeps the order returns the same array', () => {
  const tree = buildTree();
  const childIds = getDisplayedChildIds(tree, null, 'title');

  saveNodes(tree, [{ ...getNode(tree, 'note 9'), body: 'edited' }]);

  expect(getDisplayedChildIds(tree, null, 'title')).toBe(childIds);
});

describe('a folder of 1,000 notes', () => {
  const SORTED_TITLES = Array.from({ length: 1000 }, (_, index) => `Note ${index}`);
  let tree;

  beforeEach(() => {
    tree = buildNodeTree(buildRecords(SORTED_TITLES.map((title) => ({ title })).reverse()).nodes);
  });

  test.each([
    ['manual', false],
    ['title', true],
  ])('in %s order needs a sliced sort: %s', (childSort, isNeeded) => {
    expect(needsSlicedSort(tree, null, childSort)).toBe(isNeeded);
  });

  test('needs no second sliced sort', async () => {
    await sortChildrenInSlices(tree, null, 'title', eagerSlicer);

    expect(needsSlicedSort(tree, null, 'title')).toBe(false);
  });

  test('omits a note that was removed during its sliced sort', async () => {
    const sort = sortChildrenInSlices(tree, null, 'title', eagerSlicer);
    removeNodes(tree, [getNode(tree, 'Note 0')]);
    await sort;

    expect(getDisplayedChildIds(tree, null, 'title')).toEqual(SORTED_TITLES.slice(1));
  });
});
