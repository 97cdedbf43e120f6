import { splitBlockLines, splitTextBlocks } from './splitTextBlocks';

const sliceRanges = (text, ranges) =>
  ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));

test.each([
  ['lines', `${'line\n'.repeat(2000)}line`, '\n', /^line(\nline){0,200}$/],
  ['words', 'words '.repeat(2000), '', /^(words ){1,666}$/],
  ['emoji', `a${'😀'.repeat(5000)}`, '', /^a?😀{1,2000}$/u],
])(
  'long text splits between %s into bounded blocks without loss',
  (_name, text, separator, blockPattern) => {
    const blocks = sliceRanges(text, splitTextBlocks(text));

    expect(blocks.join(separator)).toBe(text);
    for (const block of blocks) expect(block).toMatch(blockPattern);
  },
);

test('the lines of a block include empty ones', () => {
  const text = 'a\nb\n\nc';

  expect(sliceRanges(text, splitBlockLines(text, { startIndex: 2, endIndex: 6 }))).toEqual([
    'b',
    '',
    'c',
  ]);
});
