import type { TimeSlicer } from '../../domain/timeSlicer';
import type { FolderId } from '../../domain/treeNode';
import { MAX_FILE_BYTES, MAX_NODE_COUNT } from '../../formats/importLimits';
import { TEMPORARY_DIRECTORIES } from '../../storage/temporaryFiles';
import { writeRecordsFile } from '../../storage/writeRecordsFile';
import { formatFileDate } from '../../strings/formatDate';
import { EXPORT_STRINGS } from '../../strings/transferStrings';
import type { CoreStores } from '../createCoreStores';
import type { ShareActions } from '../createShareActions';
import { estimateExportBytes } from './estimateExportBytes';
import { EXPORT_FORMATS, type ExportFormat } from './exportFormats';
import { pickExternalDirectory } from './pickExternalDirectory';
import { readSnapshot } from './readSnapshot';

export interface ExportOptions {
  /** The branch to export, or null for the whole notebook. */
  readonly nodeId: FolderId;
  readonly format: ExportFormat;
  readonly destination: 'shareSheet' | 'directory';
}

export interface ExportActions {
  summarizeExport: (
    nodeId: FolderId,
    slicer: TimeSlicer,
  ) => Promise<{ nodeCount: number; exceedsImportLimits: boolean }>;
  exportNotes: (options: ExportOptions) => Promise<void>;
}

export function createExportActions(core: CoreStores, shareActions: ShareActions): ExportActions {
  const { services, storage, tree, notices, operations } = core;
  const { cacheFiles, documentFiles, externalStorage } = services;
  const { imageFiles } = storage;

  return {
    summarizeExport: async (nodeId, slicer) => {
      const records = await readSnapshot(tree.getState().notebook, nodeId, slicer);
      const sizeBytes = await estimateExportBytes(records, documentFiles, slicer);
      const nodeCount = records.nodes.length;
      return {
        nodeCount,
        exceedsImportLimits: nodeCount > MAX_NODE_COUNT || sizeBytes > MAX_FILE_BYTES,
      };
    },

    exportNotes: async ({ nodeId, format, destination }) => {
      const directory = destination === 'directory' ? await pickExternalDirectory(core) : null;
      if (destination === 'directory' && directory === null) return;

      const { extension, mimeType, writeFormat } = EXPORT_FORMATS[format];
      const fileName = `fernfold-${formatFileDate(new Date())}.${extension}`;
      const path = `${TEMPORARY_DIRECTORIES.outgoingShare}/${fileName}`;
      const labels = {
        title: EXPORT_STRINGS.exporting,
        failureMessage: EXPORT_STRINGS.exportFailed,
      };
      const result = await operations.getState().runOperation(labels, (controls) =>
        imageFiles.suspendCleanup(async () => {
          const records = await readSnapshot(tree.getState().notebook, nodeId, controls.slicer);
          const request = {
            ...controls,
            records,
            exportedAt: new Date().toISOString(),
            openImage: imageFiles.openImage,
          };
          const exportResult = await writeRecordsFile(cacheFiles, path, writeFormat, request);
          if (directory === null) return exportResult;
          try {
            const target = { directoryUri: directory.uri, fileName, mimeType };
            await externalStorage?.copyFile(cacheFiles.getUri(path), target);
          } finally {
            cacheFiles.removeFile(path);
          }
          return exportResult;
        }),
      );
      if (result === null) return;

      if (directory === null) await shareActions.sendFile(cacheFiles.getUri(path), mimeType);
      else notices.getState().showSuccess(EXPORT_STRINGS.formatSaved(directory.name));
      if (result.missingImageCount > 0) {
        notices.getState().showError(EXPORT_STRINGS.formatMissingImages(result.missingImageCount));
      }
    },
  };
}
