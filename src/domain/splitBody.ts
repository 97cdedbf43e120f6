import { alignToCodePoint } from './textRange';
import { MAX_BODY_LENGTH } from './treeNode';

/** Splits text into parts within the body limit, after a line break where possible. Nothing is dropped. */
export function splitBody(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > MAX_BODY_LENGTH) {
    const lineBreakOffset = text.slice(startIndex, startIndex + MAX_BODY_LENGTH).lastIndexOf('\n');
    const partLength =
      lineBreakOffset > MAX_BODY_LENGTH / 2 ? lineBreakOffset + 1 : MAX_BODY_LENGTH - 1;
    const endIndex = alignToCodePoint(text, startIndex + partLength);
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...parts, text.slice(startIndex)];
}
