import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Backup } from '../../domain/backupPolicy';
import type { ExternalDirectory } from '../../services/ExternalStorage';
import { getBackupPath } from '../../storage/backupFiles';
import { createStoredValue } from '../../storage/createStoredValue';
import type { CoreStores } from '../createCoreStores';
import { EXPORT_FORMATS } from './exportFormats';

const mirrorSchema = z.object({
  directory: z.object({ uri: z.string(), name: z.string() }),
  // Only these files are ever removed, so another installation's backups in the directory are safe.
  copies: z.array(z.object({ fileName: z.string(), uri: z.string() })),
});

type BackupMirror = z.infer<typeof mirrorSchema>;

export interface BackupMirrorState {
  /** The external directory that also receives each backup. */
  readonly mirror: BackupMirror | null;
  loadMirror: () => Promise<void>;
  setDirectory: (directory: ExternalDirectory | null) => void;
  /** Copies the backup fileName, then removes the copies of backups that are not in keptBackups. */
  copyBackup: (fileName: string, keptBackups: readonly Backup[]) => Promise<void>;
}

export function createBackupMirrorStore({
  services,
  writeQueue,
}: CoreStores): StoreApi<BackupMirrorState> {
  const { documentFiles, externalStorage, keyValueStore } = services;
  const storedMirror = createStoredValue(keyValueStore, writeQueue, 'backupMirror', mirrorSchema);
  let isLoaded = false;

  return createStore((set, get) => {
    function saveMirror(mirror: BackupMirror | null): void {
      isLoaded = true;
      storedMirror.saveValue(mirror);
      set({ mirror });
    }

    return {
      mirror: null,

      loadMirror: async () => {
        if (isLoaded) return;
        set({ mirror: await storedMirror.readValue() });
        isLoaded = true;
      },

      setDirectory: (directory) => {
        if (directory?.uri !== get().mirror?.directory.uri) {
          saveMirror(directory === null ? null : { directory, copies: [] });
        }
      },

      copyBackup: async (fileName, keptBackups) => {
        await get().loadMirror();
        const { mirror } = get();
        if (mirror === null || externalStorage === null) return;

        const target = {
          directoryUri: mirror.directory.uri,
          fileName,
          mimeType: EXPORT_FORMATS.treenotes.mimeType,
        };
        const uri = await externalStorage.copyFile(
          documentFiles.getUri(getBackupPath(fileName)),
          target,
        );
        if (get().mirror !== mirror) return;
        const copies = [...mirror.copies, { fileName, uri }];
        saveMirror({ ...mirror, copies });

        const keptNames = new Set(keptBackups.map((backup) => backup.fileName));
        for (const copy of copies) {
          if (!keptNames.has(copy.fileName)) externalStorage.removeFile(copy.uri);
        }
        saveMirror({ ...mirror, copies: copies.filter((copy) => keptNames.has(copy.fileName)) });
      },
    };
  });
}
