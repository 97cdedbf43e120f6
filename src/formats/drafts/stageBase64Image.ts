import { MAX_ENCODED_IMAGE_LENGTH, MAX_IMAGE_BYTES } from '../importLimits';
import { decodeBase64 } from '../io/decodeBase64';
import type { ImportContext } from '../readerTypes';

/** Returns the staged path, or reports the image under `name` and returns null. */
export async function stageBase64Image(
  base64: string,
  name: string,
  { slicer, stageImage, warningLog }: ImportContext,
): Promise<string | null> {
  const isSourceOversized = base64.length > MAX_ENCODED_IMAGE_LENGTH;
  const image = isSourceOversized ? null : await decodeBase64(base64, slicer);
  if (isSourceOversized || (image !== null && image.length > MAX_IMAGE_BYTES)) {
    warningLog.addWarning('oversizedFile', name);
    return null;
  }
  if (image === null || image.length === 0) {
    warningLog.addWarning('damagedImage', name);
    return null;
  }
  return stageImage(image);
}
