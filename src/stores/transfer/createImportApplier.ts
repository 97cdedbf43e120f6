import type { StoreApi } from 'zustand';
import type { NotebookRecords } from '../../domain/notebookRecords';
import { planMerge, planReplaceAll } from '../../domain/planImport';
import { reassignNodeIds, unifyKeywords } from '../../domain/reassignIds';
import type { ImportedNotebook } from '../../formats/importTypes';
import { IMPORT_STRINGS } from '../../strings/transferStrings';
import type { CoreStores } from '../createCoreStores';
import { getStepControls, type OperationControls } from '../createOperationStore';
import type { StartupState } from '../createStartupStore';
import { replaceImagePaths } from '../replaceImagePaths';
import type { BackupState } from './createBackupStore';

export type ImportMode = 'merge' | 'replaceAll';

/** Changes the notes in one step at its end, so a failure or a cancellation changes nothing. */
type ApplyImport = (
  notebook: ImportedNotebook,
  mode: ImportMode,
  controls: OperationControls,
) => Promise<{ skippedImageCount: number }>;

export function createImportApplier(
  { services, storage, tree, writeQueue }: CoreStores,
  backups: StoreApi<BackupState>,
  startup: StoreApi<StartupState>,
): ApplyImport {
  const { imageFiles } = storage;
  const { applyPlannedChange } = tree.getState();

  async function replaceAllRecords(
    records: NotebookRecords,
    controls: OperationControls,
  ): Promise<void> {
    const { slicer } = controls;
    if (startup.getState().status === 'ready') {
      await applyPlannedChange(slicer, (notebook) => planReplaceAll(notebook, records, slicer));
    } else {
      await startup.getState().recoverWithRecords(records, controls);
    }
  }

  return (notebook, mode, controls) =>
    imageFiles.suspendCleanup(async () => {
      const { slicer } = controls;
      const isOwnFormat = notebook.format === 'treenotes';
      let skippedImageCount = 0;

      async function storeStagedImage(stagedPath: string): Promise<string | null> {
        const uri = services.cacheFiles.getUri(stagedPath);
        // The app's own images are already compressed, and would lose quality with every import.
        if (isOwnFormat) return imageFiles.addImageCopy(uri);
        const imagePath = await imageFiles.addImageIfReadable(uri);
        if (imagePath === null) skippedImageCount += 1;
        return imagePath;
      }

      const backupFraction = mode === 'replaceAll' ? 0.5 : 0;
      if (mode === 'replaceAll') {
        await backups
          .getState()
          .writeSafetyBackup(
            tree.getState().notebook,
            getStepControls(controls, 0, backupFraction),
          );
      }
      const records = await replaceImagePaths(
        notebook,
        getStepControls(controls, backupFraction, 1),
        storeStagedImage,
      );

      if (mode === 'merge') {
        const folderTitle = IMPORT_STRINGS.formatFolderTitle(new Date().toISOString());
        await applyPlannedChange(slicer, (current) =>
          planMerge(current, records, folderTitle, slicer),
        );
      } else if (isOwnFormat) {
        // Keeping the ids keeps widgets pointing at their notes.
        await replaceAllRecords(records, controls);
      } else {
        await replaceAllRecords(
          await unifyKeywords(await reassignNodeIds(records, slicer), [], slicer),
          controls,
        );
      }
      await writeQueue.flushPendingWrites();
      return { skippedImageCount };
    });
}
