import { getDisplayTitle, getExcerpt } from './nodePreview';

test.each([
  [{ title: 'Shop', body: 'milk\n\neggs' }, 'Shop', 'milk eggs'],
  [{ title: ' ', body: '\n milk\neggs' }, 'milk', 'eggs'],
  [{ title: 'Shop', body: '[x] milk\n[ ] eggs\ntea', isList: true }, 'Shop', 'eggs, tea'],
  [{ title: '', body: '[x] milk\n[x] eggs', isList: true }, 'milk', 'eggs'],
])('%j shows the title "%s" and the excerpt "%s"', (node, title, excerpt) => {
  expect([getDisplayTitle(node), getExcerpt(node)]).toEqual([title, excerpt]);
});
