import { alignToCodePoint } from './textRange';

/**
 * The part of a text that an input holds, because an input's time for each keystroke grows with its
 * text. The lengths outside the window define it, so edits inside leave it valid.
 */
export interface TextWindow {
  readonly lengthBefore: number;
  readonly lengthAfter: number;
}

export const FULL_TEXT_WINDOW: TextWindow = { lengthBefore: 0, lengthAfter: 0 };

/** A text of up to this length is always edited whole. */
export const MAX_UNWINDOWED_LENGTH = 20_000;

/** On each side of the cursor. */
const MIN_CONTEXT_LENGTH = 2000;
const BOUNDARY_SEARCH_LENGTH = 1000;

/** The index of a line break near startIndex, or else of a space. */
function findSeparatorIndex(text: string, startIndex: number): number | null {
  const searchedText = text.slice(startIndex, startIndex + BOUNDARY_SEARCH_LENGTH);
  const offset = searchedText.indexOf(searchedText.includes('\n') ? '\n' : ' ');
  return offset === -1 ? null : startIndex + offset;
}

function findWindowStart(text: string, cursorIndex: number): number {
  const earliestIndex = cursorIndex - MIN_CONTEXT_LENGTH - BOUNDARY_SEARCH_LENGTH;
  if (earliestIndex <= 0) return 0;
  const separatorIndex = findSeparatorIndex(text, earliestIndex);
  return separatorIndex === null ? alignToCodePoint(text, earliestIndex) : separatorIndex + 1;
}

function findWindowEnd(text: string, cursorIndex: number): number {
  const earliestIndex = cursorIndex + MIN_CONTEXT_LENGTH;
  if (earliestIndex + BOUNDARY_SEARCH_LENGTH >= text.length) return text.length;
  return findSeparatorIndex(text, earliestIndex) ?? alignToCodePoint(text, earliestIndex);
}

export function findTextWindow(text: string, cursorIndex: number): TextWindow {
  if (text.length <= MAX_UNWINDOWED_LENGTH) return FULL_TEXT_WINDOW;
  return {
    lengthBefore: findWindowStart(text, cursorIndex),
    lengthAfter: text.length - findWindowEnd(text, cursorIndex),
  };
}

export function getWindowText(text: string, { lengthBefore, lengthAfter }: TextWindow): string {
  return text.slice(lengthBefore, text.length - lengthAfter);
}

export function replaceWindowText(
  text: string,
  { lengthBefore, lengthAfter }: TextWindow,
  windowText: string,
): string {
  return text.slice(0, lengthBefore) + windowText + text.slice(text.length - lengthAfter);
}
