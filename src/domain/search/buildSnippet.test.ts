import { createTreeNode } from '../treeNode';
import { buildSnippet } from './buildSnippet';
import { foldText } from './foldText';

function buildCafeSnippet(fields) {
  const node = createTreeNode({ title: 'Note', ...fields });
  return buildSnippet({ node, foldedTitle: foldText(node.title), foldedBody: null }, ['cafe']);
}

test.each([
  [{ body: 'Meet at\nthe café' }, 'Meet at the café'],
  [{ body: '[x] milk\n[ ] café', isList: true }, 'milk, café'],
  [{ title: 'Café', body: 'Opens at nine' }, 'Opens at nine'],
])('the snippet of %j is "%s"', (fields, expectedText) => {
  expect(buildCafeSnippet(fields).text).toBe(expectedText);
});

test.each(['😀', 'e\u0301 ', 'ß\n'])(
  'a match amid repeated %j is shown and highlighted',
  (filler) => {
    const { text, matchRanges } = buildCafeSnippet({
      body: `${filler.repeat(500)}-Café-${filler.repeat(500)}`,
    });

    expect(text).toMatch(/^…\P{Surrogate}{1,200}…$/u);
    expect(text.slice(matchRanges[0].startIndex, matchRanges[0].endIndex)).toBe('Café');
  },
);
