import { JPEG_BYTES } from '../support/prepareDevice';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  runMaintenance,
} from '../support/stores/launchStores';
import { findNode, getLatestNotice, listFileNames, listRows } from '../support/stores/storeQueries';

installFakeClock();

const NEW_BYTES = Uint8Array.of(7, 8, 9);
let app;

beforeEach(async () => {
  app = await launchStores({
    notes: [{ title: 'Photo', imagePath: 'images/a.jpg' }],
    conditions: { chooseFile: async () => ({ bytes: NEW_BYTES }) },
  });
});

async function pickPicture(source = 'gallery') {
  const result = await app.pictureActions.pickPicture('Photo', source);
  await flushWrites(app);
  return result;
}

function expectOnlyFileToBePicture(bytes) {
  expect(listRows(app)[0].imageBytes).toEqual(bytes);
  expect(listFileNames(app, 'documents/images')).toHaveLength(1);
  expect(listFileNames(app, 'cache')).toEqual([]);
}

test.each(['gallery', 'camera'])(
  'a picture from the %s replaces the old one and leaves no other copy',
  async (source) => {
    await pickPicture(source);

    expectOnlyFileToBePicture(NEW_BYTES);
  },
);

test('a picture is compressed to 1600 px at quality 0.8', async () => {
  const compressImage = jest.spyOn(app.services.imageCompressor, 'compressImage');

  await pickPicture();

  expect(compressImage.mock.calls[0][1]).toEqual({ maxLongEdgePx: 1600, jpegQuality: 0.8 });
});

test('denied camera permission is returned to the caller', async () => {
  app.device.conditions.isCameraDenied = true;

  expect(await pickPicture('camera')).toBe('denied');
});

test.each([
  ['a cancelled picker', { chooseFile: async () => null }, undefined],
  ['a failed picker', { chooseFile: () => Promise.reject(new Error('no activity')) }, 'error'],
  ['an undecodable image', { chooseFile: async () => ({ bytes: new Uint8Array() }) }, 'error'],
  ['a failed copy', { beforeOperation: failOperations(/moveFromUri images/) }, 'error'],
  ['full storage', { isStorageFull: true }, 'error'],
])('%s keeps the old picture and leaves no other file', async (_name, conditions, noticeKind) => {
  Object.assign(app.device.conditions, conditions);

  await pickPicture();

  expectOnlyFileToBePicture(JPEG_BYTES);
  expect(getLatestNotice(app)?.kind).toBe(noticeKind);
});

describe('when the process ends while the camera is open', () => {
  beforeEach(async () => {
    app.tree.getState().updateNode('Photo', { body: 'Draft' });
    await new Promise((onCameraOpen) => {
      app.device.conditions.chooseFile = () => new Promise(() => onCameraOpen());
      void pickPicture('camera');
    });
    app = await launchStores({ disk: app.device.disk });
  });

  test('the latest edit is already stored', () => {
    expect(findNode(app, 'Photo').body).toBe('Draft');
  });

  test('the next launch attaches the photo', async () => {
    app.device.conditions.pendingImageUri = 'file:///cache/ImagePicker/photo.jpg';
    app.device.disk.filesByUri.set(app.device.conditions.pendingImageUri, NEW_BYTES);

    await runMaintenance(app);

    expectOnlyFileToBePicture(NEW_BYTES);
  });

  test('the next launch clears the request when there is no photo', async () => {
    await runMaintenance(app);

    expect(app.device.disk.valuesByKey.has('pendingPictureNodeId')).toBe(false);
  });
});
