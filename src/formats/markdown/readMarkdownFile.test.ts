import { IMPORTED_AT, importFile } from '../../../test/support/formats/importFile';
import { listOutline } from '../../../test/support/formats/listOutline';

test.each([
  [
    'the file name is the title',
    'Text',
    { title: 'day-trip', body: 'Text', createdAt: IMPORTED_AT },
  ],
  [
    'a heading that repeats the file name is the title',
    '# Day Trip!\n\nText\n',
    { title: 'Day Trip!', body: 'Text' },
  ],
  [
    'another heading stays in the body',
    '# Morning\nText',
    { title: 'day-trip', body: '# Morning\nText' },
  ],
  [
    'a front-matter title is read as text',
    '---\ntitle: 1.10\n---\nText',
    { title: '1.10', body: 'Text' },
  ],
  ['CRLF reads like LF', '---\r\ntitle: A\r\n---\r\none\r\ntwo', { title: 'A', body: 'one\ntwo' }],
  [
    'a sequence of tags gives keywords',
    '---\ntags:\n  - to do\n  - "#home"\n---\n',
    { keywordNames: ['home', 'to do'], body: '' },
  ],
  [
    'comma-separated tags give keywords',
    '---\nTags: to do, home\n---\n',
    { keywordNames: ['home', 'to do'] },
  ],
  [
    'front-matter dates carry over',
    '---\ncreated: 2024-02-03\nupdated: 2024-03-04 05:06:07Z\n---\n',
    { createdAt: '2024-02-03T00:00:00.000Z', modifiedAt: '2024-03-04T05:06:07.000Z' },
  ],
  [
    'other properties stay in the body',
    '---\nauthor: Ana\ntitle: A\nrating: 5\n---\nText',
    { body: 'author: Ana\nrating: 5\nText' },
  ],
  [
    'text between two rules stays in the body',
    '---\nJust text\n---\nMore',
    { body: '---\nJust text\n---\nMore' },
  ],
  [
    'invalid front matter stays in the body',
    '---\ntitle: [a\n---\nText',
    { body: '---\ntitle: [a\n---\nText' },
  ],
  [
    'a task list becomes a checklist',
    'Pack\n- [ ] Hat\n  * [X] Map',
    { isList: true, body: 'Pack\n[ ] Hat\n[x]   Map' },
  ],
  [
    'prose with a task stays text',
    'One\nTwo\n- [x] Hat',
    { isList: false, body: 'One\nTwo\n- [x] Hat' },
  ],
  [
    'a remote image stays a link',
    '![Map](https://example.com/a.png)',
    { body: '![Map](https://example.com/a.png)', imagePath: null },
  ],
  [
    'an embedded image becomes the picture',
    'Text\n![](data:image/png;base64,AQID)',
    { body: 'Text', imagePath: 'staged/1' },
  ],
])('%s', async (_name, markdown, expectedFields) => {
  const notebook = await importFile('day-trip.md', markdown);

  expect(listOutline(notebook)).toMatchObject([expectedFields]);
});

test('a local image of a single file is reported as missing', async () => {
  const notebook = await importFile('a.md', '![](images/map.png)');

  expect(notebook.warnings).toEqual([expect.stringMatching(/missing.*“map.png”/)]);
});

test('an ambiguous date is reported, not guessed', async () => {
  const notebook = await importFile('a.md', '---\ncreated: 01/02/2024\n---\n');

  expect(notebook).toMatchObject({
    nodes: [{ createdAt: IMPORTED_AT }],
    warnings: [expect.stringContaining('date')],
  });
});
