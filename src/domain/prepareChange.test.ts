import { buildRecords } from '../../dev/samples/buildRecords';
import { eagerSlicer } from '../../test/support/eagerSlicer';
import { getChildIds } from './nodeTree';
import { applyNotebookChange, buildNotebook } from './notebook';
import { planCopy } from './planCopy';
import { planDelete } from './planDelete';
import { planReplaceAll } from './planImport';
import { planMove } from './planMove';
import { MIN_REBUILD_NODE_COUNT, prepareChange } from './prepareChange';

const NOTE_IDS = Array.from({ length: MIN_REBUILD_NODE_COUNT }, (_, index) => `Note ${index}`);
const RECORDS = buildRecords([
  { title: 'Large', children: NOTE_IDS.map((title) => ({ title, keywords: ['Sun'] })) },
  { title: 'Small', children: [{ title: 'Milk', keywords: ['Food'] }] },
]);

/** A folder that became empty may have an empty child list or none. */
function describeNotebook({ tree, ...otherFields }) {
  const childIdLists = [null, ...tree.nodesById.keys()].map((id) => [id, getChildIds(tree, id)]);
  return { ...otherFields, nodesById: tree.nodesById, childIdLists: new Map(childIdLists) };
}

describe.each([
  [
    'copy',
    async (notebook) => ({ saved: await planCopy(notebook, ['Large'], 'Small', eagerSlicer) }),
  ],
  [
    'delete',
    (notebook) => planDelete(notebook, ['Large'], '2027-01-01T00:00:00.000Z', eagerSlicer),
  ],
  [
    'move',
    async ({ tree }) => ({
      saved: { nodes: await planMove(tree, NOTE_IDS, 'Small', eagerSlicer) },
    }),
  ],
  [
    'Replace all',
    (notebook) => planReplaceAll(notebook, buildRecords([{ title: 'Milk' }]), eagerSlicer),
  ],
])('a large %s', (_name, planChange) => {
  let notebook;
  let change;

  beforeEach(async () => {
    notebook = buildNotebook(RECORDS);
    change = await planChange(notebook);
  });

  test('changes nothing while it is prepared', async () => {
    await prepareChange(notebook, change, eagerSlicer);

    expect(notebook).toEqual(buildNotebook(RECORDS));
  });

  test('has the result of applyNotebookChange', async () => {
    const expectedNotebook = buildNotebook(RECORDS);
    applyNotebookChange(expectedNotebook, change);

    const applyPreparedChange = await prepareChange(notebook, change, eagerSlicer);
    applyPreparedChange();

    expect(describeNotebook(notebook)).toEqual(describeNotebook(expectedNotebook));
  });
});
