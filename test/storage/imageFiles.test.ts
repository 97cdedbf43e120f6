import { createTreeNode } from '../../src/domain/treeNode';
import { writeFileBytes } from '../../src/storage/writeFileBytes';
import { JPEG_BYTES } from '../support/prepareDevice';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  runMaintenance,
} from '../support/stores/launchStores';
import {
  findNode,
  listDeletedBranches,
  listFileNames,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

let app;
const listImages = () => listFileNames(app, 'documents/images');

beforeEach(async () => {
  app = await launchStores({ notes: [{ title: 'Photo', imagePath: 'images/a.jpg' }] });
});

test('removing a picture removes its file', async () => {
  app.tree.getState().updateNode('Photo', { imagePath: null });
  await flushWrites(app);

  expect(listImages()).toEqual([]);
});

test.each([
  [null, []],
  ['images/a.jpg', ['a.jpg']],
])(
  'replacing a note by 10,001 nodes with imagePath %s leaves %j',
  async (imagePath, expectedNames) => {
    const nodes = Array.from({ length: 10_001 }, () => createTreeNode({ imagePath }));

    app.tree
      .getState()
      .applyChange({ removed: { nodes: [findNode(app, 'Photo')] }, saved: { nodes } });
    await flushWrites(app);

    expect(listImages()).toEqual(expectedNames);
  },
);

test('a file stays until the removal of its picture is committed', async () => {
  app.device.conditions.beforeOperation = failOperations(/setItem manifest/);

  app.tree.getState().updateNode('Photo', { imagePath: null });
  await flushWrites(app);
  await app.storage.imageFiles.removeUnreferencedImages();

  expect(listImages()).toEqual(['a.jpg']);
});

test('a file stays while another node refers to it', async () => {
  app.tree.getState().createNode(null, { imagePath: 'images/a.jpg' });

  app.tree.getState().updateNode('Photo', { imagePath: null });
  await flushWrites(app);

  expect(listImages()).toEqual(['a.jpg']);
});

test('a file stays while its note is in Recently deleted', async () => {
  await app.branchActions.deleteBranches(['Photo']);
  app = await restartStores(app);
  await runMaintenance(app);

  expect(listImages()).toEqual(['a.jpg']);
});

test('a file is removed when its note leaves Recently deleted', async () => {
  await app.branchActions.deleteBranches(['Photo']);
  await flushWrites(app);

  app.branchActions.purgeBranches(listDeletedBranches(app));
  await flushWrites(app);

  expect(listImages()).toEqual([]);
});

test('a copied note gets a file of its own', async () => {
  await app.branchActions.copyBranches(['Photo'], null);
  await flushWrites(app);

  expect(listImages()).toHaveLength(2);
});

test('a note whose file is missing can be copied', async () => {
  app.services.documentFiles.removeFile('images/a.jpg');

  await app.branchActions.copyBranches(['Photo'], null);

  expect(listTreeTitles(app)).toEqual(['Photo', 'Photo']);
});

test('a file left by an interrupted operation is removed after the next launch', async () => {
  writeFileBytes(app.services.documentFiles, 'images/leftover.jpg', JPEG_BYTES);

  app = await restartStores(app);
  await runMaintenance(app);

  expect(listImages()).toEqual(['a.jpg']);
});
