import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import type { NodeEdit } from '../domain/editNode';
import { splitBody } from '../domain/splitBody';
import type { FolderId } from '../domain/treeNode';
import type { SharedPayload } from '../services/ShareReceiver';
import { createTaskQueue } from '../storage/createTaskQueue';
import { removeTemporaryFiles, TEMPORARY_DIRECTORIES } from '../storage/temporaryFiles';
import { formatFullDate } from '../strings/formatDate';
import { INCOMING_SHARE_STRINGS } from '../strings/shareStrings';
import type { CoreStores } from './createCoreStores';
import type { OperationControls } from './createOperationStore';

export interface IncomingShare {
  /** Copies in cacheFiles. */
  readonly imagePaths: readonly string[];
  readonly texts: readonly string[];
  readonly unreadableImageCount: number;
}

const EMPTY_SHARE: IncomingShare = { imagePaths: [], texts: [], unreadableImageCount: 0 };

export interface IncomingShareState {
  /** Content from other apps that waits for the user to choose a folder. */
  readonly share: IncomingShare | null;
  /** Copies shared files at once, also while locked, because access to them does not last. */
  receiveShare: () => Promise<void>;
  saveShare: (folderId: FolderId) => Promise<void>;
  discardShare: () => Promise<void>;
}

export function createIncomingShareStore({
  services,
  storage,
  tree,
  links,
  notices,
  operations,
}: CoreStores): StoreApi<IncomingShareState> {
  const { cacheFiles, shareReceiver } = services;
  const enqueueTask = createTaskQueue();

  async function addPayload(share: IncomingShare, payload: SharedPayload): Promise<IncomingShare> {
    if (payload.type === 'text') {
      return payload.text.trim() === ''
        ? share
        : { ...share, texts: [...share.texts, payload.text] };
    }
    try {
      const path = `${TEMPORARY_DIRECTORIES.incomingShare}/${createUuid()}.jpg`;
      await cacheFiles.copyFromUri(payload.uri, path);
      return { ...share, imagePaths: [...share.imagePaths, path] };
    } catch {
      return { ...share, unreadableImageCount: share.unreadableImageCount + 1 };
    }
  }

  async function preparePhotoNotes(
    { imagePaths }: IncomingShare,
    { slicer, onProgress }: OperationControls,
  ): Promise<NodeEdit[]> {
    const date = formatFullDate(new Date().toISOString());
    const photoNotes: NodeEdit[] = [];
    for (const [index, path] of imagePaths.entries()) {
      const imagePath = await storage.imageFiles.addImageIfReadable(cacheFiles.getUri(path));
      const title = INCOMING_SHARE_STRINGS.formatPhotoTitle(
        date,
        photoNotes.length,
        imagePaths.length,
      );
      if (imagePath !== null) photoNotes.push({ title, imagePath });
      onProgress((index + 1) / imagePaths.length);
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
    return photoNotes;
  }

  function reportResult(noteCount: number, unreadableCount: number): void {
    const addedMessage = noteCount > 0 ? INCOMING_SHARE_STRINGS.formatAdded(noteCount) : '';
    if (unreadableCount === 0) {
      notices.getState().showSuccess(addedMessage);
    } else {
      notices
        .getState()
        .showError(
          `${addedMessage} ${INCOMING_SHARE_STRINGS.formatUnreadable(unreadableCount)}`.trim(),
        );
    }
  }

  async function createNotes(
    share: IncomingShare,
    folderId: FolderId,
    controls: OperationControls,
  ): Promise<true> {
    const photoNotes = await preparePhotoNotes(share, controls);
    const textNotes = splitBody(share.texts.join('\n')).map((body) => ({ body }));
    for (const fields of photoNotes.concat(textNotes)) tree.getState().createNode(folderId, fields);
    reportResult(
      photoNotes.length + textNotes.length,
      share.unreadableImageCount + share.imagePaths.length - photoNotes.length,
    );
    return true;
  }

  return createStore((set, get) => {
    function clearShare(): void {
      set({ share: null });
      removeTemporaryFiles(cacheFiles, 'incomingShare');
    }

    async function copyPayloads(): Promise<void> {
      if (get().share === null) removeTemporaryFiles(cacheFiles, 'incomingShare');
      const payloads = shareReceiver.getPayloads();
      if (payloads.length === 0) return;

      let share = get().share ?? EMPTY_SHARE;
      for (const payload of payloads) share = await addPayload(share, payload);
      // A share that arrived during the copy is left for the call that its own event has queued.
      if (JSON.stringify(shareReceiver.getPayloads()) === JSON.stringify(payloads)) {
        shareReceiver.clearPayloads();
      }

      if (share.imagePaths.length + share.texts.length > 0) set({ share });
      else if (share.unreadableImageCount > 0) reportResult(0, share.unreadableImageCount);
      else notices.getState().showError(INCOMING_SHARE_STRINGS.receiveFailed);
    }

    return {
      share: null,

      receiveShare: () =>
        enqueueTask(copyPayloads).catch(() =>
          notices.getState().showError(INCOMING_SHARE_STRINGS.receiveFailed),
        ),

      saveShare: (folderId) =>
        enqueueTask(async () => {
          const { share } = get();
          if (share === null) return;
          const labels = {
            title: INCOMING_SHARE_STRINGS.saving,
            failureMessage: INCOMING_SHARE_STRINGS.saveFailed,
          };
          const isSaved = await operations
            .getState()
            .runOperation(labels, (controls) =>
              storage.imageFiles.suspendCleanup(() => createNotes(share, folderId, controls)),
            );
          if (!isSaved) return;
          clearShare();
          links
            .getState()
            .queueLink(folderId === null ? { type: 'list' } : { type: 'open', nodeId: folderId });
        }),

      discardShare: () => enqueueTask(() => Promise.resolve(clearShare())),
    };
  });
}
