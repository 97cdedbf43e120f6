import { buildRecords } from '../../dev/samples/buildRecords';
import { getDisplayedChildIds } from './childOrder';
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
