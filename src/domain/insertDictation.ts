import type { TextRange } from './textRange';

// Thai, Japanese and Chinese, with their punctuation, are written without spaces between words.
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/;
const NO_SPACE_AFTER = /[\s([{“‘¿¡]/;
const NO_SPACE_BEFORE = /[\s.,;:!?)\]}”’…]/;

function getSeparator(leftText: string, rightText: string): string {
  const leftCharacter = leftText.at(-1);
  const rightCharacter = rightText.at(0);
  if (leftCharacter === undefined || rightCharacter === undefined) return '';
  if (NO_SPACE_AFTER.test(leftCharacter) || NO_SPACE_BEFORE.test(rightCharacter)) return '';
  return UNSPACED_SCRIPT.test(leftCharacter + rightCharacter) ? '' : ' ';
}

/** Replaces the selection with the transcript, adding spaces where words would run together. */
export function insertDictation(
  text: string,
  selection: TextRange,
  transcript: string,
): { text: string; cursorIndex: number } {
  const textBefore = text.slice(0, selection.startIndex);
  const textAfter = text.slice(selection.endIndex);
  const words = transcript.trim();
  if (words === '') return { text, cursorIndex: selection.endIndex };
  const textUpToCursor = textBefore + getSeparator(textBefore, words) + words;
  return {
    text: textUpToCursor + getSeparator(words, textAfter) + textAfter,
    cursorIndex: textUpToCursor.length,
  };
}
