import { buildFolderChain } from '../../dev/samples/buildRecords';
import { getPathNodes } from '../../src/domain/treeTraversal';
import { prepareDevice } from '../support/prepareDevice';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  runMaintenance,
} from '../support/stores/launchStores';
import { addNote } from '../support/stores/storeActions';
import { getNotebook, listDeletedBranches, listRows } from '../support/stores/storeQueries';

installFakeClock();

test.each([
  ['3,000 notes of 2,000 characters', 3000, 'a'.repeat(2000)],
  ['20 Chinese notes of 100,000 characters', 20, '豆'.repeat(100_000)],
  ['notes of 100,000 characters that JSON escapes', 3, '\x01'.repeat(100_000)],
])('%s reload through a store that limits value size', async (_name, noteCount, body) => {
  const app = await launchStores({ notes: Array(noteCount).fill({ body }) });

  expect(listRows(app).filter((row) => row.body === body)).toHaveLength(noteCount);
});

test('more leftover shards than one call accepts are all removed', async () => {
  const { disk } = await prepareDevice({ notes: [{ title: 'Milk' }] });
  for (let id = 2; id < 700; id += 1) disk.valuesByKey.set(`shard:nodes:${id}`, '[]');
  const app = await launchStores({ disk });

  await runMaintenance(app);

  expect([...app.device.disk.valuesByKey.keys()]).toEqual(['manifest', 'shard:nodes:1']);
});

test('editing one of many notes writes a bounded amount', async () => {
  const app = await launchStores({ notes: Array(1000).fill({ body: 'a'.repeat(2000) }) });
  const setItem = jest.spyOn(app.services.keyValueStore, 'setItem');

  app.tree.getState().updateNode('node-500', { title: 'Edited' });
  await flushWrites(app);

  expect(setItem.mock.calls.flat().join('').length).toBeLessThan(128_000);
});

test('small commits do not accumulate shards', async () => {
  const app = await launchStores();

  for (let index = 0; index < 30; index += 1) {
    addNote(app, `Note ${index}`);
    await flushWrites(app);
  }

  expect([...app.device.disk.valuesByKey.keys()]).toEqual(['manifest', 'shard:nodes:30']);
});

test('a chain 100,000 deep survives loading, moving, deleting, restoring and copying', async () => {
  const depth = 100_000;
  const app = await launchStores({
    notes: [buildFolderChain(depth), { title: 'Target', children: [] }],
  });

  await app.branchActions.moveBranches(['Level 1'], 'Target');
  await app.branchActions.deleteBranches(['Level 1']);
  await app.branchActions.restoreBranch(listDeletedBranches(app)[0]);
  await app.branchActions.copyBranches(['Level 1'], null);

  const { tree } = getNotebook(app);
  const deepestNodes = [...tree.nodesById.values()].filter(
    ({ title }) => title === `Level ${depth}`,
  );
  expect(deepestNodes.map(({ id }) => getPathNodes(tree, id).length)).toEqual([depth + 1, depth]);
});
