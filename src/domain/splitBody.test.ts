import { splitBody } from './splitBody';

test.each([
  ['not at all within the limit', 'a'.repeat(100_000), [100_000]],
  ['after a line break', `${'a'.repeat(60_000)}\n${'b '.repeat(30_000)}`, [60_001, 60_000]],
  ['after a space', `${'a'.repeat(60_000)} ${'b'.repeat(60_000)}`, [60_001, 60_000]],
  ['before a surrogate pair', `a${'😀'.repeat(50_000)}`, [99_999, 2]],
])('text splits %s', (_name, text, expectedLengths) => {
  expect(splitBody(text).map((part) => part.length)).toEqual(expectedLengths);
});
