import { findMatchRanges } from './findMatchRanges';
import { parseSearchTerms } from './foldText';

test.each([
  ['after emoji', '👨‍👩‍👧 😀 Milk', 'milk', ['Milk']],
  ['with composed accents', 'Crème brûlée', 'brulee creme', ['Crème', 'brûlée']],
  ['with combining accents', 'e\u0301e\u0301 cafe\u0301!', 'cafe', ['cafe\u0301']],
  ['after characters that expand', 'Straße 한국 tea', 'tea', ['tea']],
  ['inside a character that expands', 'Maß', 's', ['ß']],
  ['of overlapping terms', 'banana', 'ban nan', ['banan']],
  ['far into the text', `${'😀e\u0301ß한'.repeat(2000)}Tea tea`, 'tea', ['Tea', 'tea']],
])('highlights cover the right characters %s', (_name, text, query, expectedMatches) => {
  const ranges = findMatchRanges(text, parseSearchTerms(query));

  expect(ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))).toEqual(
    expectedMatches,
  );
});
