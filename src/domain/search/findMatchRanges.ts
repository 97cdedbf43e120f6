import { alignToCodePoint, type TextRange } from '../textRange';
import { foldText } from './foldText';

/**
 * Folding changes lengths, so an index in the folded text is not an index in the original. The
 * returned function converts ranges, which must be passed in ascending order.
 */
export function createRangeUnfolder(text: string): (foldedRange: TextRange) => TextRange {
  let textIndex = 0;
  let foldedIndex = 0;

  // Most text keeps its length when folded, so the first step usually reaches the target. A step
  // that passes it is halved. Single steps at the target take in the last character's accents.
  function advanceCursor(targetFoldedIndex: number): void {
    let maxStepLength = Infinity;
    while (textIndex < text.length && maxStepLength >= 1) {
      const stepLength = Math.max(1, Math.min(maxStepLength, targetFoldedIndex - foldedIndex));
      const nextTextIndex = alignToCodePoint(text, textIndex + stepLength);
      const nextFoldedIndex = foldedIndex + foldText(text.slice(textIndex, nextTextIndex)).length;
      if (nextFoldedIndex > targetFoldedIndex) {
        maxStepLength = Math.floor(stepLength / 2);
      } else {
        textIndex = nextTextIndex;
        foldedIndex = nextFoldedIndex;
      }
    }
  }

  return (foldedRange) => {
    advanceCursor(foldedRange.startIndex);
    const startIndex = textIndex;
    advanceCursor(foldedRange.endIndex);
    const endsInsideCharacter = foldedIndex < foldedRange.endIndex;
    return {
      startIndex,
      endIndex: endsInsideCharacter ? alignToCodePoint(text, textIndex + 1) : textIndex,
    };
  };
}

function mergeOverlappingRanges(sortedRanges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange === undefined || range.startIndex >= lastRange.endIndex) {
      mergedRanges.push(range);
    } else if (range.endIndex > lastRange.endIndex) {
      mergedRanges[mergedRanges.length - 1] = { ...lastRange, endIndex: range.endIndex };
    }
  }
  return mergedRanges;
}

/** Where the folded terms occur in text, in ascending order and without overlaps. */
export function findMatchRanges(
  text: string,
  terms: readonly string[],
  maxCount = Infinity,
): TextRange[] {
  if (terms.length === 0) return [];
  const foldedText = foldText(text);
  const foldedRanges: TextRange[] = [];
  for (const term of terms) {
    let startIndex = foldedText.indexOf(term);
    for (let matchCount = 0; startIndex !== -1 && matchCount < maxCount; matchCount += 1) {
      const endIndex = startIndex + term.length;
      foldedRanges.push({ startIndex, endIndex });
      startIndex = foldedText.indexOf(term, endIndex);
    }
  }
  foldedRanges.sort((left, right) => left.startIndex - right.startIndex);
  const ranges = mergeOverlappingRanges(foldedRanges)
    .slice(0, maxCount)
    .map(createRangeUnfolder(text));
  // Two matches inside one expanded character, such as "s" in "ß", unfold to the same range.
  return mergeOverlappingRanges(ranges);
}
