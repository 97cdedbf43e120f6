import { v4 as createUuid } from 'uuid';
import type { AppServices } from '../../src/services/AppServices';
import type { ImagePickResult } from '../../src/services/ImagePicker';
import { callAsynchronously } from './callAsynchronously';
import { createFakeFileStore, readFakeFile } from './createFakeFileStore';
import { assertFreeSpace, type FakeConditions } from './FakeConditions';

export const FAKE_ROOT_URIS = {
  documents: 'file:///documents',
  cache: 'file:///cache',
  external: 'content://external',
} as const;

type FileServices = Pick<
  AppServices,
  | 'documentFiles'
  | 'cacheFiles'
  | 'documentPicker'
  | 'imagePicker'
  | 'imageCompressor'
  | 'externalStorage'
>;

export function createFakeFileServices(
  filesByUri: Map<string, Uint8Array>,
  conditions: FakeConditions,
): FileServices {
  function createTemporaryFile(directoryName: string, bytes: Uint8Array): string {
    const uri = `${FAKE_ROOT_URIS.cache}/${directoryName}/${createUuid()}`;
    filesByUri.set(uri, bytes);
    return uri;
  }

  async function pickImage(source: 'gallery' | 'camera'): Promise<ImagePickResult> {
    if (source === 'camera' && conditions.isCameraDenied) return { status: 'denied' };
    const file = await conditions.chooseFile(source);
    return file === null
      ? { status: 'cancelled' }
      : { status: 'picked', uri: createTemporaryFile('ImagePicker', file.bytes) };
  }

  return {
    documentFiles: createFakeFileStore(FAKE_ROOT_URIS.documents, filesByUri, conditions),
    cacheFiles: createFakeFileStore(FAKE_ROOT_URIS.cache, filesByUri, conditions),
    documentPicker: {
      pickDocument: async () => {
        const file = await conditions.chooseFile('documents');
        return file && { name: file.name, uri: createTemporaryFile('DocumentPicker', file.bytes) };
      },
    },
    imagePicker: {
      pickFromGallery: () => pickImage('gallery'),
      takePhoto: () => pickImage('camera'),
      getPendingImageUri: () => Promise.resolve(conditions.pendingImageUri),
    },
    // It copies the bytes unchanged. An empty file stands for an image that cannot be decoded.
    imageCompressor: {
      compressImage: (sourceUri) =>
        callAsynchronously(() => {
          const bytes = readFakeFile(filesByUri, sourceUri);
          if (bytes.length === 0) throw new Error(`sourceUri ${sourceUri} is not an image`);
          assertFreeSpace(conditions);
          return createTemporaryFile('ImageManipulator', bytes);
        }),
    },
    externalStorage: {
      pickDirectory: () => Promise.resolve({ uri: FAKE_ROOT_URIS.external, name: 'Documents' }),
      copyFile: (sourceUri, { directoryUri, fileName }) =>
        callAsynchronously(() => {
          conditions.beforeOperation('copyExternalFile', fileName);
          const uri = `${directoryUri}/${fileName}`;
          filesByUri.set(uri, readFakeFile(filesByUri, sourceUri));
          return uri;
        }),
      removeFile: (fileUri) => filesByUri.delete(fileUri),
    },
  };
}
