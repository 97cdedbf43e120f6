import fc from 'fast-check';
import {
  addTextToFilter,
  createTrigramFilter,
  getCandidateMask,
  hashTrigrams,
} from './trigramFilter';

function listCandidates(texts, term) {
  const filter = createTrigramFilter(10_000);
  texts.forEach((text, index) => addTextToFilter(filter, text, 1 << index));
  const mask = getCandidateMask(filter, hashTrigrams(term));
  return texts.filter((_text, index) => (mask & (1 << index)) !== 0);
}

test('a text is a candidate for its own substring, at any bit', () => {
  const textLists = fc.array(fc.string({ unit: 'binary' }), { minLength: 32, maxLength: 32 });

  fc.assert(
    fc.property(textLists, fc.nat(31), (texts, index) => {
      expect(listCandidates(texts, texts[index].slice(1, 7))).toContain(texts[index]);
    }),
    { seed: 1 },
  );
});

test('a text without the term is not a candidate', () => {
  expect(listCandidates(['two lemons', 'a zeppelin'], 'lemon')).toEqual(['two lemons']);
});
