import fc from 'fast-check';
import { buildTrigramFilter, hashTrigrams, mayContainTrigrams } from './trigramFilter';

test('a filter accepts every substring of its text', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary' }), { minLength: 3, maxLength: 3 }),
      (parts) => {
        expect(mayContainTrigrams(buildTrigramFilter(parts.join('')), hashTrigrams(parts[1]))).toBe(
          true,
        );
      },
    ),
    { seed: 1 },
  );
});

test('a filter rejects an unrelated word', () => {
  expect(
    mayContainTrigrams(buildTrigramFilter('zest of two lemons'), hashTrigrams('zeppelin')),
  ).toBe(false);
});
