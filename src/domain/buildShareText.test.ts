import { buildFolderChain, buildRecords } from '../../dev/samples/buildRecords';
import { eagerSlicer } from '../../test/support/eagerSlicer';
import { buildShareText } from './buildShareText';
import { buildNodeTree } from './nodeTree';
import { DEFAULT_SETTINGS } from './settings';

const HOME = {
  title: 'Home',
  body: 'Flat 2\n',
  children: [{ title: 'Shop', body: '[X] milk\n\neggs', isList: true }],
};

async function shareBranch(branch, options) {
  const tree = buildNodeTree(buildRecords([branch]).nodes);
  const { text } = await buildShareText(
    tree,
    [branch.title],
    { ...DEFAULT_SETTINGS.shareOptions, ...options },
    eagerSlicer,
  );
  return text;
}

test.each([
  [{}, 'Home\nFlat 2\n\n    Shop\n    [x] milk\n    [ ] eggs'],
  [{ includeSubnotes: false }, 'Home\nFlat 2'],
  [{ includeTitles: false }, 'Flat 2\n\n    [x] milk\n    [ ] eggs'],
  [{ indentByDepth: false }, 'Home\nFlat 2\n\nShop\n[x] milk\n[ ] eggs'],
  [{ includeCheckmarks: false }, 'Home\nFlat 2\n\n    Shop\n    milk\n    eggs'],
  [{ separator: 'dashes' }, 'Home\nFlat 2\n----------\n    Shop\n    [x] milk\n    [ ] eggs'],
])('the options %j give %j', async (options, expectedText) => {
  expect(await shareBranch(HOME, options)).toBe(expectedText);
});

test('children follow their displayed order', async () => {
  const folder = { title: 'Home', childSort: 'title', children: [{ title: 'B' }, { title: 'A' }] };

  expect(await shareBranch(folder)).toBe('Home\n\n    A\n\n    B');
});

test('indentation stops growing at eight levels', async () => {
  expect(await shareBranch(buildFolderChain(1000))).toMatch(/\n {32}Level 1000$/);
});
