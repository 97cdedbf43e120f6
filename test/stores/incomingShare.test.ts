import { startIntentListeners } from '../../src/stores/startIntentListeners';
import { JPEG_BYTES } from '../support/prepareDevice';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  runToCompletion,
} from '../support/stores/launchStores';
import { getLatestNotice, listFileNames, listRows } from '../support/stores/storeQueries';

installFakeClock();

const PHOTOS = [Uint8Array.of(1), Uint8Array.of(2)];
let app;

beforeEach(async () => {
  app = await launchStores({ notes: [{ title: 'Inbox', children: [] }], password: 'abcd' });
});

async function startWithShare(items) {
  app.device.shareContent(items);
  startIntentListeners(app);
  await flushWrites(app);
}

/** Returns the notes in Inbox. */
async function saveShare() {
  await runToCompletion(app.incomingShare.getState().saveShare('Inbox'));
  await flushWrites(app);
  return listRows(app).filter(({ parentId }) => parentId === 'Inbox');
}

test('each photo becomes a note in the chosen folder, and no temporary file remains', async () => {
  await startWithShare(PHOTOS);

  expect((await saveShare()).map(({ imageBytes }) => imageBytes)).toEqual(PHOTOS);
  expect(listFileNames(app, 'cache')).toEqual([]);
});

test('photos are copied while locked, before access to them ends', async () => {
  await startWithShare([JPEG_BYTES]);
  app.device.disk.filesByUri.delete('content://gallery/0');

  await app.lock.getState().unlockWithPassword('abcd');

  expect(await saveShare()).toMatchObject([{ imageBytes: JPEG_BYTES }]);
});

test('a share announced by both a link and a resume is handled once', async () => {
  startIntentListeners(app);

  app.device.shareContent(PHOTOS);
  app.device.setLifecycleState('active');
  await saveShare();

  expect(await saveShare()).toHaveLength(2);
});

test('a second share joins the one that is waiting', async () => {
  await startWithShare(PHOTOS);

  app.device.shareContent(['https://example.com']);

  expect((await saveShare()).map(({ body }) => body)).toEqual(['', '', 'https://example.com']);
});

test('text over the body limit is split into notes without loss', async () => {
  await startWithShare(['a'.repeat(150_000)]);

  expect((await saveShare()).map(({ body }) => body.length)).toEqual([100_000, 50_000]);
});

test('blank text is reported and creates no note', async () => {
  await startWithShare([' \n']);

  expect(await saveShare()).toEqual([]);
  expect(getLatestNotice(app).kind).toBe('error');
});

test('an undecodable photo is reported while the rest are saved', async () => {
  await startWithShare([new Uint8Array(), JPEG_BYTES]);

  expect(await saveShare()).toHaveLength(1);
  expect(getLatestNotice(app).message).toBe('1 note added. 1 photo couldn’t be read.');
});

test('a share of only unreadable photos is reported without asking for a folder', async () => {
  app.device.conditions.beforeOperation = failOperations(/copyFromUri/);

  await startWithShare(PHOTOS);

  expect(app.incomingShare.getState().share).toBeNull();
  expect(getLatestNotice(app).message).toBe('2 photos couldn’t be read.');
});

test('a share that failed on full storage can be saved later', async () => {
  await startWithShare(PHOTOS);
  app.device.conditions.isStorageFull = true;
  await saveShare();

  app.device.conditions.isStorageFull = false;

  expect(await saveShare()).toHaveLength(2);
});

test('cancelling the save and then the share leaves no note or file', async () => {
  await startWithShare(PHOTOS);
  app.device.conditions.beforeOperation = () =>
    app.operations.getState().operation?.cancelOperation();

  const notes = await saveShare();
  await app.incomingShare.getState().discardShare();

  expect([...notes, ...listFileNames(app, 'cache'), ...listFileNames(app, 'documents')]).toEqual(
    [],
  );
});
