const NON_ASCII = /[\u0080-\uFFFF]/;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const ACCENTS = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u065F]/g;

// Characters that users treat as equivalent, but that Unicode does not decompose.
const EQUIVALENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const HAS_EQUIVALENT = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes case and accents. The folded length of a text is the sum over its code points. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(HAS_EQUIVALENT, (character) => EQUIVALENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== '');
}

// It runs once for each node, so it uses an indexed loop, which allocates no iterator or closure.
export function includesAllTerms(foldedText: string, terms: readonly string[]): boolean {
  for (let index = 0; index < terms.length; index += 1) {
    if (!foldedText.includes(terms[index] as string)) return false;
  }
  return true;
}
