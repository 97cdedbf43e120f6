import { v4 as createUuid } from 'uuid';
import type { TimeSlicer } from '../domain/timeSlicer';
import type { AppServices } from '../services/AppServices';
import type { ByteReader } from '../services/FileStore';
import { isStorageFull } from './isStorageFull';
import { consumeTemporaryFile } from './temporaryFiles';

const IMAGE_DIRECTORY = 'images';
const COMPRESSION_OPTIONS = { maxLongEdgePx: 1600, jpegQuality: 0.8 };

export interface ImageFiles {
  /** The add functions return the new imagePath. Call them inside suspendCleanup. */
  addCompressedImage: (sourceUri: string) => Promise<string>;
  /** Like addCompressedImage, but resolves to null for a bad source. Full storage still rejects. */
  addImageIfReadable: (sourceUri: string) => Promise<string | null>;
  addImageCopy: (sourceUri: string) => Promise<string>;
  openImage: (imagePath: string) => ByteReader | null;
  /** No file is removed during the task, so it can write images first and refer to them after. */
  suspendCleanup: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Marks a file for the next cleanup, which keeps it if anything still refers to it. */
  releaseImage: (imagePath: string) => void;
  /** Releases every file, so that the next cleanup removes those of interrupted operations. */
  releaseAllImages: () => void;
  removeUnreferencedImages: () => Promise<void>;
}

interface ImageFilesOptions {
  readonly services: Pick<AppServices, 'cacheFiles' | 'documentFiles' | 'imageCompressor'>;
  readonly createSlicer: () => TimeSlicer;
  /** The paths that the stored notebook refers to, or null while memory and storage differ. */
  readonly getCommittedImagePaths: () => Promise<ReadonlySet<string> | null>;
}

export function createImageFiles({
  services: { cacheFiles, documentFiles, imageCompressor },
  createSlicer,
  getCommittedImagePaths,
}: ImageFilesOptions): ImageFiles {
  const releasedPaths = new Set<string>();
  let suspensionCount = 0;
  let isFullCleanupPending = false;

  // A new file starts as released, so a failed or cancelled operation leaves nothing behind.
  function createImagePath(): string {
    const imagePath = `${IMAGE_DIRECTORY}/${createUuid()}.jpg`;
    releasedPaths.add(imagePath);
    return imagePath;
  }

  async function addCompressedImage(sourceUri: string): Promise<string> {
    const compressedUri = await imageCompressor.compressImage(sourceUri, COMPRESSION_OPTIONS);
    const imagePath = createImagePath();
    await consumeTemporaryFile(cacheFiles, compressedUri, (path) =>
      documentFiles.moveFromUri(cacheFiles.getUri(path), imagePath),
    );
    return imagePath;
  }

  function releaseStoredImages(): void {
    try {
      const fileNames = documentFiles.listFiles(IMAGE_DIRECTORY);
      for (const fileName of fileNames) releasedPaths.add(`${IMAGE_DIRECTORY}/${fileName}`);
      isFullCleanupPending = false;
    } catch {
      // Leftover files put no data at risk, and the next cleanup lists them again.
    }
  }

  async function removeUnreferencedImages(): Promise<void> {
    if (suspensionCount > 0) return;
    if (isFullCleanupPending) releaseStoredImages();
    if (releasedPaths.size === 0) return;
    const candidatePaths = [...releasedPaths];
    const referencedPaths = await getCommittedImagePaths();
    if (referencedPaths === null) return;

    // A path that is unreferenced now can never be referenced again, because paths are not reused.
    const unreferencedPaths = candidatePaths.filter((path) => !referencedPaths.has(path));
    for (const path of candidatePaths) releasedPaths.delete(path);
    const slicer = createSlicer();
    for (const path of unreferencedPaths) {
      try {
        documentFiles.removeFile(path);
      } catch {
        // No data is at risk, so the removal is retried by the next cleanup instead of reported.
        releasedPaths.add(path);
      }
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
  }

  return {
    addCompressedImage,
    addImageIfReadable: (sourceUri) =>
      addCompressedImage(sourceUri).catch((error: unknown) => {
        if (isStorageFull(documentFiles)) throw error;
        return null;
      }),
    addImageCopy: async (sourceUri) => {
      const imagePath = createImagePath();
      await documentFiles.copyFromUri(sourceUri, imagePath);
      return imagePath;
    },
    openImage: (imagePath) =>
      documentFiles.hasFile(imagePath) ? documentFiles.openReader(imagePath) : null,
    suspendCleanup: async (task) => {
      suspensionCount += 1;
      try {
        return await task();
      } finally {
        suspensionCount -= 1;
        void removeUnreferencedImages();
      }
    },
    releaseImage: (imagePath) => releasedPaths.add(imagePath),
    // The directory is listed by the cleanup, which keeps that work out of the launch.
    releaseAllImages: () => {
      isFullCleanupPending = true;
    },
    removeUnreferencedImages,
  };
}
