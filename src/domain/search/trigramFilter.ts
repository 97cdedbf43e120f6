import type { TimeSlicer } from '../timeSlicer';

/**
 * Records which three-character sequences occur in up to 32 texts. A trigram's hash selects a word,
 * in which each text has one bit. A text that lacks one of a term's trigrams cannot contain the term.
 */
export type TrigramFilter = Int32Array;

export const TEXTS_PER_FILTER = 32;
export const TRIGRAMS_PER_CHUNK = 8000;

const CHARACTERS_PER_WORD = 4;

export function hashTrigrams(text: string): number[] {
  const hashes: number[] = [];
  let firstCode = text.charCodeAt(0);
  let secondCode = text.charCodeAt(1);
  for (let index = 2; index < text.length; index += 1) {
    const thirdCode = text.charCodeAt(index);
    hashes.push(firstCode * 10_007 + secondCode * 101 + thirdCode);
    firstCode = secondCode;
    secondCode = thirdCode;
  }
  return hashes;
}

export function createTrigramFilter(totalTextLength: number): TrigramFilter {
  return new Int32Array(1 + Math.floor(totalTextLength / CHARACTERS_PER_WORD));
}

export async function addTextToFilter(
  filter: TrigramFilter,
  text: string,
  textBit: number,
  slicer: TimeSlicer,
): Promise<void> {
  const wordCount = filter.length;
  for (let startIndex = 0; startIndex < text.length; startIndex += TRIGRAMS_PER_CHUNK) {
    // A chunk's last trigram extends two characters into the next chunk.
    const hashes = hashTrigrams(text.slice(startIndex, startIndex + TRIGRAMS_PER_CHUNK + 2));
    for (let index = 0; index < hashes.length; index += 1) {
      (filter[(hashes[index] as number) % wordCount] as number) |= textBit;
    }
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
}

/** The bits of the texts that may contain all the trigrams. */
export function getCandidateMask(filter: TrigramFilter, hashes: readonly number[]): number {
  let mask = ~0;
  for (let index = 0; index < hashes.length && mask !== 0; index += 1) {
    mask &= filter[(hashes[index] as number) % filter.length] as number;
  }
  return mask;
}
