import type { StoreApi } from 'zustand';
import type { TimeSlicer } from '../domain/timeSlicer';
import type { AppServices } from '../services/AppServices';
import { createTimeSlicer } from '../services/createTimeSlicer';
import { createNotebookStorage, type NotebookStorage } from '../storage/createNotebookStorage';
import { createWriteQueue, type WriteQueue } from '../storage/createWriteQueue';
import { isStorageFull } from '../storage/isStorageFull';
import { COMMON_STRINGS } from '../strings/commonStrings';
import { createBannerStore, type BannerState } from './createBannerStore';
import { createLinkStore, type LinkState } from './createLinkStore';
import { createNoticeStore, type NoticeState } from './createNoticeStore';
import { createOperationStore, type OperationState } from './createOperationStore';
import { createSettingsStore, type SettingsState } from './createSettingsStore';
import { createSystemUiTracker, type SystemUiTracker } from './createSystemUiTracker';
import { createTreeStore, type TreeState } from './createTreeStore';

/** What every feature store is built on. */
export interface CoreStores {
  readonly services: AppServices;
  readonly createSlicer: (signal?: AbortSignal) => TimeSlicer;
  readonly writeQueue: WriteQueue;
  readonly storage: NotebookStorage;
  readonly systemUi: SystemUiTracker;
  readonly banners: StoreApi<BannerState>;
  readonly links: StoreApi<LinkState>;
  readonly notices: StoreApi<NoticeState>;
  readonly operations: StoreApi<OperationState>;
  readonly settings: StoreApi<SettingsState>;
  readonly tree: StoreApi<TreeState>;
}

export function createCoreStores(services: AppServices): CoreStores {
  const createSlicer = (signal?: AbortSignal): TimeSlicer =>
    createTimeSlicer(services.taskScheduler, signal);
  const banners = createBannerStore();
  const notices = createNoticeStore();
  const writeQueue = createWriteQueue(services.appLifecycle, updateSaveBanner);
  const storage = createNotebookStorage(services, writeQueue, createSlicer);
  const settings = createSettingsStore(services.keyValueStore, writeQueue);

  function updateSaveBanner(hasSucceeded: boolean): void {
    if (hasSucceeded) {
      banners.getState().hideBanner('save');
      return;
    }
    const isFull = isStorageFull(services.documentFiles);
    banners.getState().showBanner({
      source: 'save',
      title: isFull ? COMMON_STRINGS.storageFullTitle : COMMON_STRINGS.saveFailedTitle,
      message: isFull ? COMMON_STRINGS.saveFailedStorageFull : COMMON_STRINGS.saveFailed,
      onRetry: () => void writeQueue.flushPendingWrites(),
    });
  }

  return {
    services,
    createSlicer,
    writeQueue,
    storage,
    systemUi: createSystemUiTracker(),
    banners,
    links: createLinkStore(),
    notices,
    operations: createOperationStore(services, notices),
    settings,
    tree: createTreeStore(settings, storage.persistChange),
  };
}
