/** Indices count UTF-16 code units, and endIndex is exclusive. */
export interface TextRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

/** Clamps index to the text and moves it forward when it would split a surrogate pair. */
export function alignToCodePoint(text: string, index: number): number {
  if (index <= 0) return 0;
  if (index >= text.length) return text.length;
  const codeUnit = text.charCodeAt(index);
  const isLowSurrogate = codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
  return isLowSurrogate ? index + 1 : index;
}

/** Cuts to at most maxLength UTF-16 code units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const splitsPair = alignToCodePoint(text, maxLength) > maxLength;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}

/** The parts of the ranges that lie inside the window, relative to its start. */
export function clipRanges<Range extends TextRange>(
  ranges: readonly Range[],
  window: TextRange,
): Range[] {
  return ranges
    .filter((range) => range.endIndex > window.startIndex && range.startIndex < window.endIndex)
    .map((range) => ({
      ...range,
      startIndex: Math.max(range.startIndex, window.startIndex) - window.startIndex,
      endIndex: Math.min(range.endIndex, window.endIndex) - window.startIndex,
    }));
}
