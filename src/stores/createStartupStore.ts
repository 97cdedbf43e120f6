import { createStore, type StoreApi } from 'zustand';
import type { Notebook, NotebookChange } from '../domain/notebook';
import type { NotebookRecords } from '../domain/notebookRecords';
import { planReplaceAll } from '../domain/planImport';
import { createTaskQueue } from '../storage/createTaskQueue';
import { getStoredRecords, readDatabase, type DatabaseContents } from '../storage/readDatabase';
import type { CoreStores } from './createCoreStores';
import type { OperationControls } from './createOperationStore';
import type { LockState } from './lock/createLockStore';
import type { BackupState } from './transfer/createBackupStore';

/** "missing" means that there is no database although backup files exist. */
type StartupStatus = 'loading' | 'ready' | 'unreadable' | 'missing';

export interface StartupState {
  readonly status: StartupStatus;
  /** How many nodes recoverNotebook would keep. */
  readonly readableNodeCount: number;
  /** Loads whatever has not loaded yet. It writes nothing to the database, and never rejects. */
  loadApp: () => Promise<void>;
  /** Ends recovery with the readable notes. Rejects if there are fewer than readableNodeCount. */
  recoverNotebook: () => Promise<void>;
  /** Ends recovery with the records in place of the readable notes. */
  recoverWithRecords: (records: NotebookRecords, controls: OperationControls) => Promise<void>;
}

export function createStartupStore(
  core: CoreStores,
  lock: StoreApi<LockState>,
  backups: StoreApi<BackupState>,
): StoreApi<StartupState> {
  const { services, storage, settings, tree } = core;
  const enqueueTask = createTaskQueue();
  let isFreshInstall = false;

  function loadBackupList(): boolean {
    try {
      backups.getState().refreshBackups();
      return true;
    } catch {
      // Intact notes open without the list. The next backup reports the failure if it persists.
      return false;
    }
  }

  return createStore((set, get) => {
    async function loadNotebook(): Promise<StartupStatus> {
      await settings.getState().loadSettings();
      const isBackupListLoaded = loadBackupList();
      const contents = await readDatabase(services.keyValueStore);
      const settingsStatus = settings.getState().loadStatus;

      if (contents.status === 'damaged' || settingsStatus === 'unreadable') {
        set({ readableNodeCount: getStoredRecords(contents).nodes.length });
        return 'unreadable';
      }
      if (contents.status === 'absent' && !isBackupListLoaded) return 'unreadable';
      if (contents.status === 'absent' && backups.getState().backups.length > 0) return 'missing';

      isFreshInstall = contents.status === 'absent' && settingsStatus === 'absent';
      storage.imageFiles.releaseAllImages();
      tree.getState().setNotebook(storage.openNotebook(contents));
      return 'ready';
    }

    // The failure that started recovery may have been temporary, so everything is read again.
    async function readForRecovery(): Promise<DatabaseContents> {
      if (get().status === 'ready') throw new Error('recovery was requested with status "ready"');
      if (settings.getState().loadStatus === 'unreadable') await settings.getState().loadSettings();
      return readDatabase(services.keyValueStore);
    }

    function finishRecovery(notebook: Notebook, change: NotebookChange): void {
      tree.getState().setNotebook(notebook);
      tree.getState().applyChange(change);
      settings.getState().updateSettings({ passwordEnabled: lock.getState().hasPassword });
      set({ status: 'ready' });
    }

    return {
      status: 'loading',
      readableNodeCount: 0,

      loadApp: () =>
        enqueueTask(async () => {
          const status =
            get().status === 'ready'
              ? 'ready'
              : await loadNotebook().catch(() => 'unreadable' as const);
          await lock.getState().loadLock(isFreshInstall);
          set({ status });
        }),

      recoverNotebook: () =>
        enqueueTask(async () => {
          const acceptedNodeCount = get().readableNodeCount;
          const contents = await readForRecovery();
          const readableNodeCount = getStoredRecords(contents).nodes.length;
          if (readableNodeCount < acceptedNodeCount) {
            set({ readableNodeCount });
            throw new Error(
              `readableNodeCount fell from ${acceptedNodeCount} to ${readableNodeCount}`,
            );
          }
          // Even an empty change writes a manifest, so the next launch does not ask again.
          finishRecovery(storage.openNotebook(contents), {});
        }),

      recoverWithRecords: (records, controls) =>
        enqueueTask(async () => {
          const { slicer } = controls;
          const contents = await readForRecovery();
          const notebook = storage.openNotebook(contents);
          if (contents.status === 'intact') {
            await backups.getState().writeSafetyBackup(notebook, controls);
          }
          const change = await planReplaceAll(notebook, records, slicer);
          // This is the last point at which the operation can be cancelled.
          if (slicer.isSliceOver()) await slicer.yieldToUi();
          finishRecovery(notebook, change);
        }),
    };
  });
}
