import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { eagerSlicer } from '../../test/support/eagerSlicer';
import { removeStagedImages, stageImage } from './temporaryFiles';

test('removeStagedImages keeps an image that is staged while it runs', async () => {
  const { cacheFiles } = createFakeDevice().services;
  const oldPaths = [1, 2].map((byte) => stageImage(cacheFiles, Uint8Array.of(byte)));

  const removal = removeStagedImages(cacheFiles, eagerSlicer);
  const newPath = stageImage(cacheFiles, Uint8Array.of(3));
  await removal;

  expect([...oldPaths, newPath].filter(cacheFiles.hasFile)).toEqual([newPath]);
});
