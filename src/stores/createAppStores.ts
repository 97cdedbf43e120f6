import type { StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';
import { createBranchActions, type BranchActions } from './createBranchActions';
import { createCoreStores, type CoreStores } from './createCoreStores';
import { createIncomingShareStore, type IncomingShareState } from './createIncomingShareStore';
import { createPictureActions, type PictureActions } from './createPictureActions';
import { createSearchActions, type SearchActions } from './createSearchActions';
import { createSelectionStore, type SelectionState } from './createSelectionStore';
import { createShareActions, type ShareActions } from './createShareActions';
import { createStartupStore, type StartupState } from './createStartupStore';
import { createLockoutStore, type LockoutState } from './lock/createLockoutStore';
import { createLockStore, type LockState } from './lock/createLockStore';
import { startAutoLock } from './lock/startAutoLock';
import {
  createBackupMirrorStore,
  type BackupMirrorState,
} from './transfer/createBackupMirrorStore';
import { createBackupStore, type BackupState } from './transfer/createBackupStore';
import { createExportActions, type ExportActions } from './transfer/createExportActions';
import { createImportStore, type ImportState } from './transfer/createImportStore';

export interface AppStores extends CoreStores {
  readonly backupMirror: StoreApi<BackupMirrorState>;
  readonly backups: StoreApi<BackupState>;
  readonly imports: StoreApi<ImportState>;
  readonly incomingShare: StoreApi<IncomingShareState>;
  readonly lock: StoreApi<LockState>;
  readonly lockout: StoreApi<LockoutState>;
  readonly selection: StoreApi<SelectionState>;
  readonly startup: StoreApi<StartupState>;
  readonly branchActions: BranchActions;
  readonly exportActions: ExportActions;
  readonly pictureActions: PictureActions;
  readonly searchActions: SearchActions;
  readonly shareActions: ShareActions;
}

/** Creates the stores of one process. Nothing is read before startup.loadApp. */
export function createAppStores(services: AppServices): AppStores {
  const core = createCoreStores(services);
  const lockout = createLockoutStore(core);
  const lock = createLockStore(core, lockout);
  const backupMirror = createBackupMirrorStore(core);
  const backups = createBackupStore(core, backupMirror);
  const startup = createStartupStore(core, lock, backups);
  const shareActions = createShareActions(core);
  startAutoLock(core, lock);

  return {
    ...core,
    backupMirror,
    backups,
    imports: createImportStore(core, backups, startup),
    incomingShare: createIncomingShareStore(core),
    lock,
    lockout,
    selection: createSelectionStore(),
    startup,
    branchActions: createBranchActions(core),
    exportActions: createExportActions(core, shareActions),
    pictureActions: createPictureActions(core),
    searchActions: createSearchActions(core),
    shareActions,
  };
}
