/** The image types that a note can hold, as file extensions and MIME subtypes. */
const IMAGE_TYPES = new Set(['jpg', 'jpeg', 'png', 'gif', 'webp', 'bmp', 'heic', 'heif', 'avif']);
const DATA_URI_PREFIX = /^data:image\/(\w+);base64,/i;

export function isImageType(type: string): boolean {
  return IMAGE_TYPES.has(type.toLowerCase().replace('image/', ''));
}

/** Returns the base64 part of an image's data URI, or null for any other URI. */
export function getDataUriImage(uri: string): string | null {
  const match = DATA_URI_PREFIX.exec(uri);
  return match !== null && isImageType(match[1] ?? '') ? uri.slice(match[0].length) : null;
}
