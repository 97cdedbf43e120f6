import { Directory, File, FileMode } from 'expo-file-system';
import { createTimeSlicer } from '../services/createTimeSlicer';
import type { ExternalStorage } from '../services/ExternalStorage';
import { createDeviceTaskScheduler } from './createDeviceTaskScheduler';
import { hasErrorCode } from './hasErrorCode';
import { removeIfPresent } from './removeIfPresent';

const CHUNK_SIZE_BYTES = 1024 * 1024;

// The name of a top-level directory starts with its storage volume, as in "primary:Documents".
const VOLUME_PREFIX = /^[^:]+:(?=.)/;

// File.copy deletes an existing target document before writing to it, and the garbage collector
// can close the descriptor of a handle on a document. Appending has neither fault.
async function copyInChunks(sourceFile: File, targetFile: File): Promise<void> {
  const sizeBytes = sourceFile.size;
  const timeSlicer = createTimeSlicer(createDeviceTaskScheduler());
  const sourceHandle = sourceFile.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      targetFile.write(sourceHandle.readBytes(CHUNK_SIZE_BYTES), { append: offset > 0 });
      if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
    }
  } finally {
    sourceHandle.close();
  }
  // A document provider may ignore the append mode.
  if (targetFile.size !== sizeBytes) {
    throw new Error(`targetFile has ${targetFile.size} bytes, expected ${sizeBytes}`);
  }
}

/** Android's Storage Access Framework. */
export const deviceExternalStorage: ExternalStorage = {
  pickDirectory: async () => {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { uri: directory.uri, name: directory.name.replace(VOLUME_PREFIX, '') };
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
      throw error;
    }
  },
  copyFile: async (sourceUri, { directoryUri, fileName, mimeType }) => {
    // The provider chooses another name when fileName exists.
    const targetFile = new Directory(directoryUri).createFile(fileName, mimeType);
    try {
      await copyInChunks(new File(sourceUri), targetFile);
      return targetFile.uri;
    } catch (error) {
      removeIfPresent(targetFile);
      throw error;
    }
  },
  removeFile: (fileUri) => removeIfPresent(new File(fileUri)),
};
