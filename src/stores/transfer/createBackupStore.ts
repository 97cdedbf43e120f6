import { createStore, type StoreApi } from 'zustand';
import { isBackupDue, selectBackupsToPrune, type Backup } from '../../domain/backupPolicy';
import type { Notebook } from '../../domain/notebook';
import { OperationCancelledError } from '../../domain/timeSlicer';
import { getBackupPath, listBackups, writeBackupFile } from '../../storage/backupFiles';
import { createTaskQueue } from '../../storage/createTaskQueue';
import { isStorageFull } from '../../storage/isStorageFull';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import type { CoreStores } from '../createCoreStores';
import type { OperationControls } from '../createOperationStore';
import type { BackupMirrorState } from './createBackupMirrorStore';
import { estimateExportBytes } from './estimateExportBytes';
import { pickExternalDirectory } from './pickExternalDirectory';
import { readSnapshot } from './readSnapshot';

export interface BackupState {
  /** Newest first. */
  readonly backups: readonly Backup[];
  refreshBackups: () => void;
  /** Reports a failure through the banner. */
  backUpIfDue: () => Promise<void>;
  backUpNow: () => Promise<void>;
  /** Backs up at once, which fills the directory and proves that it is writable. */
  chooseMirrorDirectory: () => Promise<void>;
  /** Rejects on failure. An empty notebook needs none. */
  writeSafetyBackup: (notebook: Notebook, controls: OperationControls) => Promise<void>;
  /** Exempts the backup that is being restored from pruning. */
  protectBackup: (fileName: string | null) => void;
}

export function createBackupStore(
  core: CoreStores,
  backupMirror: StoreApi<BackupMirrorState>,
): StoreApi<BackupState> {
  const {
    services,
    storage,
    tree,
    settings,
    banners,
    notices,
    operations,
    writeQueue,
    createSlicer,
  } = core;
  const { documentFiles } = services;
  const { imageFiles } = storage;
  const enqueueTask = createTaskQueue();
  let protectedFileName: string | null = null;

  // Also true before the database is opened, so an unreadable database never displaces a backup.
  function isNotebookEmpty(): boolean {
    return tree.getState().notebook.tree.nodesById.size === 0;
  }

  async function lacksSpaceForBackup(): Promise<boolean> {
    const slicer = createSlicer();
    const records = await readSnapshot(tree.getState().notebook, null, slicer);
    return isStorageFull(documentFiles, await estimateExportBytes(records, documentFiles, slicer));
  }

  return createStore((set, get) => {
    function showFailure(title: string, message: string): void {
      banners
        .getState()
        .showBanner({ source: 'backup', title, message, onRetry: () => void get().backUpNow() });
    }

    async function writeBackup(
      notebook: Notebook,
      controls: OperationControls,
      { isSafetyBackup }: Pick<Backup, 'isSafetyBackup'>,
    ): Promise<void> {
      const createdAt = new Date().toISOString();
      const fileName = await imageFiles.suspendCleanup(async () => {
        const records = await readSnapshot(notebook, null, controls.slicer);
        if (records.nodes.length === 0) return null;
        const request = {
          ...controls,
          records,
          exportedAt: createdAt,
          openImage: imageFiles.openImage,
        };
        return writeBackupFile(documentFiles, request, isSafetyBackup);
      });
      if (fileName === null) return;

      get().refreshBackups();
      const { backupsKept } = settings.getState().settings;
      const newBackup = { fileName, createdAt, isSafetyBackup };
      for (const backup of selectBackupsToPrune(get().backups, newBackup, backupsKept)) {
        if (backup.fileName !== protectedFileName) {
          documentFiles.removeFile(getBackupPath(backup.fileName));
        }
      }
      get().refreshBackups();

      try {
        await backupMirror.getState().copyBackup(fileName, get().backups);
        banners.getState().hideBanner('backup');
      } catch {
        showFailure(BACKUP_STRINGS.externalCopyFailedTitle, BACKUP_STRINGS.externalCopyFailed);
      }
    }

    /** Resolves to whether the backup was written. */
    async function writeRegularBackup(controls: OperationControls): Promise<boolean> {
      try {
        await writeBackup(tree.getState().notebook, controls, { isSafetyBackup: false });
        return true;
      } catch (error) {
        if (error instanceof OperationCancelledError) throw error;
        const isFull = await lacksSpaceForBackup().catch(() => false);
        if (isFull) showFailure(COMMON_STRINGS.storageFullTitle, BACKUP_STRINGS.skipped);
        else showFailure(BACKUP_STRINGS.failedTitle, BACKUP_STRINGS.failed);
        return false;
      }
    }

    return {
      backups: [],
      refreshBackups: () => set({ backups: listBackups(documentFiles) }),

      backUpIfDue: () =>
        enqueueTask(async () => {
          const { backupEveryHours } = settings.getState().settings;
          if (isNotebookEmpty() || !isBackupDue(get().backups, backupEveryHours, Date.now())) {
            return;
          }
          // Unsaved edits come first, because the system can suspend the app at any moment.
          await writeQueue.flushPendingWrites();
          await writeRegularBackup({ slicer: createSlicer(), onProgress: () => undefined });
        }),

      backUpNow: async () => {
        if (isNotebookEmpty()) {
          notices.getState().showError(BACKUP_STRINGS.nothingToBackUp);
          return;
        }
        const labels = { title: BACKUP_STRINGS.backingUp, failureMessage: BACKUP_STRINGS.failed };
        const isWritten = await operations
          .getState()
          .runOperation(labels, (controls) => enqueueTask(() => writeRegularBackup(controls)));
        if (isWritten) notices.getState().showSuccess(BACKUP_STRINGS.backedUp);
      },

      chooseMirrorDirectory: async () => {
        const directory = await pickExternalDirectory(core);
        if (directory === null) return;
        backupMirror.getState().setDirectory(directory);
        if (!isNotebookEmpty()) await get().backUpNow();
      },

      writeSafetyBackup: (notebook, controls) =>
        enqueueTask(() => writeBackup(notebook, controls, { isSafetyBackup: true })),

      protectBackup: (fileName) => {
        protectedFileName = fileName;
      },
    };
  });
}
