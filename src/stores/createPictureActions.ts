import { z } from 'zod';
import { createStoredValue } from '../storage/createStoredValue';
import { consumeTemporaryFile } from '../storage/temporaryFiles';
import { PICTURE_STRINGS } from '../strings/appearanceStrings';
import type { CoreStores } from './createCoreStores';

export interface PictureActions {
  /** The picture is attached here, not by the calling screen, which the lock may have unmounted. */
  pickPicture: (
    nodeId: string,
    source: 'gallery' | 'camera',
  ) => Promise<'attached' | 'denied' | 'unchanged'>;
  /** Attaches a picture that was picked while Android had destroyed the activity. */
  recoverPendingPicture: () => Promise<void>;
}

export function createPictureActions({
  services,
  writeQueue,
  storage,
  systemUi,
  tree,
  notices,
  operations,
}: CoreStores): PictureActions {
  const { cacheFiles, imagePicker, keyValueStore } = services;
  const pendingNodeId = createStoredValue(
    keyValueStore,
    writeQueue,
    'pendingPictureNodeId',
    z.string(),
  );

  async function attachPicture(nodeId: string, sourceUri: string): Promise<boolean> {
    const labels = { title: PICTURE_STRINGS.adding, failureMessage: PICTURE_STRINGS.addFailed };
    const result = await operations.getState().runOperation(labels, ({ slicer }) =>
      storage.imageFiles.suspendCleanup(async () => {
        const imagePath = await consumeTemporaryFile(cacheFiles, sourceUri, (path) =>
          storage.imageFiles.addCompressedImage(cacheFiles.getUri(path)),
        );
        if (slicer.isSliceOver()) await slicer.yieldToUi();
        tree.getState().updateNode(nodeId, { imagePath });
        return imagePath;
      }),
    );
    return result !== null;
  }

  return {
    pickPicture: async (nodeId, source) => {
      pendingNodeId.saveValue(nodeId);
      await writeQueue.flushPendingWrites();
      try {
        const result = await systemUi.openSystemUi(
          source === 'camera' ? imagePicker.takePhoto : imagePicker.pickFromGallery,
        );
        if (result.status === 'denied') return 'denied';
        if (result.status === 'picked' && (await attachPicture(nodeId, result.uri))) {
          return 'attached';
        }
      } catch {
        notices.getState().showError(PICTURE_STRINGS.addFailed);
      } finally {
        pendingNodeId.saveValue(null);
      }
      return 'unchanged';
    },

    recoverPendingPicture: async () => {
      try {
        const nodeId = await pendingNodeId.readValue();
        if (nodeId === null) return;
        pendingNodeId.saveValue(null);
        const uri = await imagePicker.getPendingImageUri();
        if (uri !== null) await attachPicture(nodeId, uri);
      } catch {
        notices.getState().showError(PICTURE_STRINGS.addFailed);
      }
    },
  };
}
