import { createStore, type StoreApi } from 'zustand';
import type { NotebookRecords } from '../domain/notebookRecords';
import { planReplaceAll } from '../domain/planImport';
import { createTaskQueue } from '../storage/createTaskQueue';
import { getStoredRecords, readDatabase } from '../storage/readDatabase';
import type { CoreStores } from './createCoreStores';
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
  /** The user's way out of recovery: keeps the readable notes, or replaces them with the records. */
  recoverNotebook: (replacementRecords?: NotebookRecords) => Promise<void>;
}

export function createStartupStore(
  core: CoreStores,
  lock: StoreApi<LockState>,
  backups: StoreApi<BackupState>,
): StoreApi<StartupState> {
  const { services, storage, settings, tree, createSlicer } = core;
  const enqueueTask = createTaskQueue();
  let isFreshInstall = false;

  return createStore((set, get) => {
    async function loadNotebook(): Promise<StartupStatus> {
      await settings.getState().loadSettings();
      backups.getState().refreshBackups();
      const contents = await readDatabase(services.keyValueStore);
      const settingsStatus = settings.getState().loadStatus;

      if (contents.status === 'damaged' || settingsStatus === 'unreadable') {
        set({ readableNodeCount: getStoredRecords(contents).nodes.length });
        return 'unreadable';
      }
      if (contents.status === 'absent' && backups.getState().backups.length > 0) return 'missing';

      isFreshInstall = contents.status === 'absent' && settingsStatus === 'absent';
      // The next commit removes the files among these that an interrupted operation left behind.
      for (const imagePath of storage.imageFiles.getSizesByPath().keys())
        storage.imageFiles.releaseImage(imagePath);
      tree.getState().setNotebook(storage.openNotebook(contents));
      return 'ready';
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

      recoverNotebook: (replacementRecords) =>
        enqueueTask(async () => {
          if (get().status === 'ready')
            throw new Error('recoverNotebook was called with status "ready"');
          const notebook = storage.openNotebook(await readDatabase(services.keyValueStore));
          // Even an empty change writes a manifest, so the next launch does not ask again.
          const change =
            replacementRecords === undefined
              ? {}
              : await planReplaceAll(notebook, replacementRecords, createSlicer());
          tree.getState().setNotebook(notebook);
          tree.getState().applyChange(change);
          settings.getState().updateSettings({ passwordEnabled: lock.getState().hasPassword });
          set({ status: 'ready' });
        }),
    };
  });
}
