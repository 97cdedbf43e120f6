import { getListProgress, parseListLine } from './listLine';

test.each([
  ['[x] milk', 'milk', true],
  ['[X] milk', 'milk', true],
  ['- [x] milk', 'milk', true],
  ['[ ] milk', 'milk', false],
  ['milk', 'milk', false],
  ['[x]milk', '[x]milk', false],
  ['[ ]', '', false],
])('"%s" has the text "%s" and isChecked %s', (line, text, isChecked) => {
  expect(parseListLine(line)).toEqual({ text, isChecked });
});

test('progress ignores lines without text', () => {
  expect(getListProgress('[x] milk\n\n[x] \neggs')).toEqual({ checkedCount: 1, itemCount: 2 });
});
