// A Bloom filter over a text's three-character sequences. A text whose filter lacks one of a term's
// trigrams cannot contain that term, so a search skips it without scanning it.

/** 32-bit words. Without a JIT, a plain array is faster to read than a typed one. */
export type TrigramFilter = readonly number[];

const CHARACTERS_PER_WORD = 8;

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

// The low five bits of a hash select the bit, and the others select the word.
export function buildTrigramFilter(text: string): TrigramFilter {
  const wordCount = 1 + Math.floor(text.length / CHARACTERS_PER_WORD);
  const words = new Array<number>(wordCount).fill(0);
  const hashes = hashTrigrams(text);
  for (let index = 0; index < hashes.length; index += 1) {
    const hash = hashes[index] as number;
    (words[(hash >> 5) % wordCount] as number) |= 1 << (hash & 31);
  }
  return words;
}

export function mayContainTrigrams(words: TrigramFilter, hashes: readonly number[]): boolean {
  for (let index = 0; index < hashes.length; index += 1) {
    const hash = hashes[index] as number;
    const word = words[(hash >> 5) % words.length] as number;
    if ((word & (1 << (hash & 31))) === 0) return false;
  }
  return true;
}
