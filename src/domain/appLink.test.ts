import { formatAppLink, isIncomingShareUrl, parseAppLink } from './appLink';

test.each([
  { type: 'list' },
  { type: 'search' },
  { type: 'open', nodeId: 'a' },
  { type: 'edit', nodeId: 'a/b?c#% 豆' },
  { type: 'new-note', folderId: null },
  { type: 'new-checklist', folderId: 'a' },
])('%j survives formatting and parsing', (link) => {
  expect(parseAppLink(formatAppLink(link))).toEqual(link);
});

test.each([
  '',
  'fernfold://edit',
  'fernfold://edit/%E0%',
  'fernfold://edit/a/b',
  'fernfold://delete/a',
  'https://edit/a',
])('the malformed link "%s" opens the list', (url) => {
  expect(parseAppLink(url)).toEqual({ type: 'list' });
});

test.each([
  ['fernfold://expo-sharing', true],
  ['fernfold://open/expo-sharing', false],
])('%s announces a share: %s', (url, isShare) => {
  expect(isIncomingShareUrl(url)).toBe(isShare);
});
