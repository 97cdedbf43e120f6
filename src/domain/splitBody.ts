import { truncateText } from './textRange';
import { MAX_BODY_LENGTH } from './treeNode';

/** Ends after a line break, or else a space, when one lies in the second half of the part. */
export function takeTextPart(text: string, startIndex: number, maxLength: number): string {
  if (text.length - startIndex <= maxLength) return text.slice(startIndex);
  const part = truncateText(text.slice(startIndex, startIndex + maxLength + 1), maxLength);
  for (const separator of ['\n', ' ']) {
    const separatorIndex = part.lastIndexOf(separator);
    if (separatorIndex >= maxLength / 2) return part.slice(0, separatorIndex + 1);
  }
  return part;
}

/** Splits text into parts within the body limit. Nothing is dropped; empty text has no parts. */
export function splitBody(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const part = takeTextPart(text, startIndex, MAX_BODY_LENGTH);
    parts.push(part);
    startIndex += part.length;
  }
  return parts;
}
