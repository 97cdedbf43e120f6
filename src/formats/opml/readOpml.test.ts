import { importFile } from '../../../test/support/formats/importFile';
import { listOutline, listTitles } from '../../../test/support/formats/listOutline';

function importOutlines(outlines, prolog = '') {
  return importFile(
    'notes.opml',
    `${prolog}<opml version="2.0"><head/><body>${outlines}</body></opml>`,
  );
}

test('outlines keep their nesting and order', async () => {
  const notebook = await importOutlines(
    '<outline text="Z"><outline text="B"></outline><outline text="A" /></outline><outline text="Y"/>',
  );

  expect(listTitles(notebook)).toEqual(['Z', '  B', '  A', 'Y']);
});

test.each([
  ['a note', 'text="A" _note="one&#10;two\r\nthree"', { body: 'one\ntwo\nthree' }],
  [
    'formatting',
    'text="&lt;b&gt;Salt&lt;/b&gt; &amp;amp; &lt;name&gt;"',
    { title: 'Salt & <name>' },
  ],
  [
    'a link in its text',
    'text="&lt;a href=&quot;https://example.com&quot;&gt;Site&lt;/a&gt;"',
    { title: 'Site (https://example.com)' },
  ],
  ['plain angle brackets', 'text="a &lt;b&gt; c &amp; d"', { title: 'a <b> c & d' }],
  [
    'a feed address',
    'title="Feed" xmlUrl="https://example.com/rss"',
    { title: 'Feed', body: 'https://example.com/rss' },
  ],
  ['categories', 'text="A" category="/Home, Work"', { keywordNames: ['Home', 'Work'] }],
  ['Workflowy’s completed state', 'text="A" _complete="true"', { keywordNames: ['Completed'] }],
  ['Dynalist’s completed state', 'text="A" complete="true"', { keywordNames: ['Completed'] }],
  [
    'a date',
    'text="A" created="Mon, 03 Feb 2025 10:00:00 +0100"',
    { createdAt: '2025-02-03T09:00:00.000Z' },
  ],
])('an outline with %s carries over', async (_name, attributes, expectedFields) => {
  const notebook = await importOutlines(`<outline ${attributes}/>`);

  expect(listOutline(notebook)).toMatchObject([expectedFields]);
});

test('a declared entity is not expanded', async () => {
  const notebook = await importOutlines(
    '<outline text="&name;"/>',
    '<!DOCTYPE opml [<!ENTITY name "expanded">]>',
  );

  expect(listTitles(notebook)).toEqual(['&name;']);
});

test.each([
  ['a missing end tag', '<outline text="A"><outline text="B"/>'],
  ['an unescaped quote', '<outline text="Say "hello" twice"/>'],
])('a file with %s is rejected', async (_name, outlines) => {
  await expect(importOutlines(outlines)).rejects.toThrow('isn’t valid XML');
});

test('a truncated file is rejected', async () => {
  await expect(importFile('notes.opml', '<opml><body><outline text="A"/>')).rejects.toThrow(
    'incomplete',
  );
});

test('a file without outlines is rejected', async () => {
  await expect(importOutlines('')).rejects.toThrow('no notes');
});

test('a file over the node limit is rejected', async () => {
  await expect(importOutlines('<outline/>'.repeat(200_001))).rejects.toThrow('limit of 200,000');
});
