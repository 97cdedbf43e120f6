import { createStore, type StoreApi } from 'zustand';
import { ImportRejectedError, type ImportedNotebook } from '../../formats/importTypes';
import { getBackupPath } from '../../storage/backupFiles';
import { readRecordsFile } from '../../storage/readRecordsFile';
import { consumeTemporaryFile, removeStagedImages } from '../../storage/temporaryFiles';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { IMPORT_STRINGS } from '../../strings/transferStrings';
import type { CoreStores } from '../createCoreStores';
import { getStepControls, type OperationControls } from '../createOperationStore';
import type { StartupState } from '../createStartupStore';
import type { BackupState } from './createBackupStore';
import { createImportApplier, type ImportMode } from './createImportApplier';

export interface ValidatedFile {
  readonly status: 'validated';
  readonly fileName: string;
  readonly sizeBytes: number;
  readonly notebook: ImportedNotebook;
}

interface RejectedFile {
  readonly status: 'rejected';
  readonly fileName: string;
  readonly message: string;
}

export interface ImportState {
  readonly file: ValidatedFile | RejectedFile | null;
  /** Opens the document picker and validates its result. No note changes. */
  chooseFile: () => Promise<void>;
  importFile: (mode: ImportMode) => Promise<void>;
  discardFile: () => void;
  /** Replace all, from one of the app's own backups. */
  restoreBackup: (fileName: string) => Promise<void>;
}

export function createImportStore(
  core: CoreStores,
  backups: StoreApi<BackupState>,
  startup: StoreApi<StartupState>,
): StoreApi<ImportState> {
  const { services, links, notices, operations, systemUi, createSlicer } = core;
  const { cacheFiles, documentFiles, documentPicker } = services;
  const { runOperation } = operations.getState();
  const applyImport = createImportApplier(core, backups, startup);

  async function validateDocument(
    path: string,
    fileName: string,
    controls: OperationControls,
  ): Promise<ValidatedFile | RejectedFile> {
    try {
      const reader = cacheFiles.openReader(path);
      const notebook = await readRecordsFile(cacheFiles, {
        ...controls,
        fileName,
        reader,
        isOwnBackup: false,
      });
      if (notebook.nodes.length === 0) {
        throw new ImportRejectedError(IMPORT_REJECTIONS.formatNoNotes(notebook.warnings));
      }
      return { status: 'validated', fileName, sizeBytes: reader.sizeBytes, notebook };
    } catch (error) {
      if (error instanceof ImportRejectedError) {
        return { status: 'rejected', fileName, message: error.message };
      }
      throw error;
    }
  }

  function showImportedNotes(message: string): void {
    links.getState().queueLink({ type: 'list' });
    notices.getState().showSuccess(message);
  }

  return createStore((set, get) => ({
    file: null,

    chooseFile: async () => {
      const document = await systemUi.openSystemUi(documentPicker.pickDocument).catch(() => {
        notices.getState().showError(IMPORT_STRINGS.readFailed);
        return null;
      });
      if (document === null) return;
      get().discardFile();
      const labels = { title: IMPORT_STRINGS.reading, failureMessage: IMPORT_STRINGS.readFailed };
      const file = await runOperation(labels, (controls) =>
        consumeTemporaryFile(cacheFiles, document.uri, (path) =>
          validateDocument(path, document.name, controls),
        ),
      );
      if (file?.status !== 'validated') get().discardFile();
      set({ file });
    },

    importFile: async (mode) => {
      const labels = {
        title: IMPORT_STRINGS.importing,
        failureMessage: IMPORT_STRINGS.importFailed,
      };
      await runOperation(labels, async (controls) => {
        const { file } = get();
        if (file?.status !== 'validated') return;
        const { skippedImageCount } = await applyImport(file.notebook, mode, controls);
        get().discardFile();
        showImportedNotes(
          IMPORT_STRINGS.formatImported(file.notebook.nodes.length, skippedImageCount),
        );
      });
    },

    discardFile: () => {
      set({ file: null });
      void removeStagedImages(cacheFiles, createSlicer());
    },

    restoreBackup: async (fileName) => {
      const labels = {
        title: BACKUP_STRINGS.restoring,
        failureMessage: BACKUP_STRINGS.restoreFailed,
      };
      backups.getState().protectBackup(fileName);
      await runOperation(labels, async (controls) => {
        const reader = documentFiles.openReader(getBackupPath(fileName));
        const notebook = await readRecordsFile(cacheFiles, {
          ...getStepControls(controls, 0, 0.4),
          fileName,
          reader,
          isOwnBackup: true,
        });
        await applyImport(notebook, 'replaceAll', getStepControls(controls, 0.4, 1));
        showImportedNotes(BACKUP_STRINGS.formatRestored(notebook.nodes.length));
      });
      backups.getState().protectBackup(null);
      get().discardFile();
    },
  }));
}
