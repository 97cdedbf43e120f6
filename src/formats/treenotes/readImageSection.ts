import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { BYTES_PER_MB, MAX_ENCODED_IMAGE_LENGTH, MAX_IMAGE_BYTES } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { decodeBase64 } from '../io/decodeBase64';
import { decodeLatin1 } from '../io/decodeLatin1';
import { forEachChunk } from '../io/forEachChunk';
import { parseJson } from '../io/parseJson';
import type { JsonScanner } from './JsonScanner';

/** Maps each key of the "images" object to its staged path, or to null when its data is invalid. */
export type StagedImages = ReadonlyMap<string, string | null>;

async function readImage(scanner: JsonScanner, request: ImportRequest): Promise<Uint8Array | null> {
  function assertSize(sizeBytes: number, maxBytes: number): void {
    if (request.isOwnBackup || sizeBytes <= maxBytes) return;
    throw new ImportRejectedError(
      IMPORT_REJECTIONS.formatImageTooLarge(MAX_IMAGE_BYTES / BYTES_PER_MB),
    );
  }

  const source = await scanner.readValueBytes((sizeBytes) =>
    assertSize(sizeBytes, MAX_ENCODED_IMAGE_LENGTH),
  );
  const parts: string[] = [];
  await forEachChunk(source.length, request.slicer, (start, end) => {
    parts.push(decodeLatin1(source.subarray(start, end)));
  });
  const base64 = parseJson(parts.join(''));
  const image = typeof base64 === 'string' ? await decodeBase64(base64, request.slicer) : null;
  if (image === null || image.length === 0) return null;
  assertSize(image.length, MAX_IMAGE_BYTES);
  return image;
}

/** Holds one image in memory at a time. */
export async function readImageSection(
  scanner: JsonScanner,
  request: ImportRequest,
): Promise<StagedImages> {
  const stagedImages = new Map<string, string | null>();
  await scanner.readObject(async (imagePath) => {
    const image = await readImage(scanner, request);
    stagedImages.set(imagePath, image === null ? null : request.stageImage(image));
  });
  return stagedImages;
}
