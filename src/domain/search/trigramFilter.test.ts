import fc from 'fast-check';
import { eagerSlicer } from '../../../test/support/eagerSlicer';
import {
  addTextToFilter,
  createTrigramFilter,
  getCandidateMask,
  hashTrigrams,
} from './trigramFilter';

async function listCandidates(texts, term) {
  const filter = createTrigramFilter(10_000);
  for (const [index, text] of texts.entries()) {
    await addTextToFilter(filter, text, 1 << index, eagerSlicer);
  }
  const mask = getCandidateMask(filter, hashTrigrams(term));
  return texts.filter((_text, index) => (mask & (1 << index)) !== 0);
}

test('a text is a candidate for its own substring, at any bit', async () => {
  const textLists = fc.array(fc.string({ unit: 'binary' }), { minLength: 32, maxLength: 32 });

  await fc.assert(
    fc.asyncProperty(textLists, fc.nat(31), async (texts, index) => {
      expect(await listCandidates(texts, texts[index].slice(1, 7))).toContain(texts[index]);
    }),
    { seed: 1 },
  );
});

test('a text without the term is not a candidate', async () => {
  expect(await listCandidates(['two lemons', 'a zeppelin'], 'lemon')).toEqual(['two lemons']);
});
