import { buildRecords } from '../../dev/samples/buildRecords';
import { eagerSlicer } from '../../test/support/eagerSlicer';
import { groupDeletedEntries } from './deletedBranch';
import { buildNotebook } from './notebook';
import { planDelete } from './planDelete';
import { repairRecords } from './repairRecords';

const NO_RECORDS = { nodes: [], keywords: [], nodeKeywords: [], deletedBranches: [] };

test.each([
  ['is missing', [{ id: 'a', parentId: 'missing' }], [null]],
  ['is a note', [{ id: 'a' }, { id: 'b', parentId: 'a' }], [null, null]],
  [
    'closes a cycle',
    [{ id: 'a', parentId: 'b', children: [{ id: 'b', children: [] }] }],
    ['b', null],
  ],
])('a node whose parent %s moves to the root', (_name, fixtures, expectedParentIds) => {
  const { nodes } = repairRecords({ ...NO_RECORDS, ...buildRecords(fixtures) });

  expect(nodes.map(({ parentId }) => parentId)).toEqual(expectedParentIds);
});

test.each(['nodes', 'keywords'])('links to unreadable %s are dropped', (collectionName) => {
  const records = { ...NO_RECORDS, ...buildRecords([{ keywords: ['a'] }]), [collectionName]: [] };

  expect(repairRecords(records).nodeKeywords).toEqual([]);
});

test('a deleted branch without its root becomes one branch for each subtree', async () => {
  const notebook = buildNotebook(
    buildRecords([{ id: 'a', children: [{ id: 'b', children: [{ id: 'c' }] }, { id: 'd' }] }]),
  );
  const { saved } = await planDelete(notebook, ['a'], new Date(0).toISOString(), eagerSlicer);

  const { deletedBranches } = repairRecords({
    ...NO_RECORDS,
    deletedBranches: saved.deletedBranches.slice(1),
  });

  expect(
    groupDeletedEntries(deletedBranches).map(({ entries }) => entries.map(({ node }) => node.id)),
  ).toEqual([['b', 'c'], ['d']]);
});
