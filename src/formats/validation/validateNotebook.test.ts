import { createExportJson } from '../../../test/support/formats/createExportJson';
import { importFile } from '../../../test/support/formats/importFile';
import { listOutline, listTitles } from '../../../test/support/formats/listOutline';

function importNodes(nodes, members) {
  return importFile('notes.json', createExportJson(nodes, members));
}

test('a duplicate node id is rejected', async () => {
  await expect(importNodes([{ id: 'a' }, { id: 'a' }])).rejects.toThrow('same id, “a”');
});

test('a duplicate keyword id is rejected', async () => {
  const keywords = ['Home', 'Work'].map((name) => ({ id: 'a', name }));

  await expect(importNodes([], { keywords })).rejects.toThrow('same id, “a”');
});

test('a parent cycle is rejected with the title of a folder in it', async () => {
  const nodes = [
    { parentId: 'a' },
    { id: 'a', parentId: 'b', title: 'Travel' },
    { id: 'b', parentId: 'a' },
  ];

  await expect(importNodes(nodes)).rejects.toThrow('“Travel” is inside itself');
});

test('a node whose parent is missing goes to the top level and is reported', async () => {
  const notebook = await importNodes([{ parentId: 'missing', title: 'Milk' }]);

  expect(notebook).toMatchObject({
    nodes: [{ parentId: null }],
    warnings: [expect.stringMatching(/top level.*“Milk”/)],
  });
});

test('a warning names the first ten items and counts the others', async () => {
  const notebook = await importNodes(
    Array.from({ length: 12 }, (_, index) => ({ parentId: 'missing', title: `${index + 1}` })),
  );

  expect(notebook.warnings).toEqual([expect.stringMatching(/^12 items .*“10” and 2 more\.$/)]);
});

test('a note that has children becomes a folder', async () => {
  const notebook = await importNodes([{ id: 'a', kind: 'note' }, { parentId: 'a' }]);

  expect(notebook.nodes.map(({ kind }) => kind)).toEqual(['folder', 'note']);
});

test('names of Object properties work as ids', async () => {
  const notebook = await importNodes([
    { id: '__proto__', title: 'A' },
    { id: 'constructor', parentId: '__proto__', title: 'B' },
    { parentId: 'toString', title: 'C' },
  ]);

  expect(listTitles(notebook)).toEqual(['A', '  B', 'C']);
});

test('keywords that differ only in case and spacing are unified', async () => {
  const keywords = [
    { id: 'a', name: 'To do' },
    { id: 'b', name: ' TO  DO ' },
  ];
  const nodeKeywords = keywords.map(({ id }) => ({ nodeId: 'note', keywordId: id }));

  const notebook = await importNodes([{ id: 'note' }], { keywords, nodeKeywords });

  expect(notebook).toMatchObject({ keywords: [keywords[0]], nodeKeywords: [nodeKeywords[0]] });
});

test('links to a missing node or keyword are dropped', async () => {
  const nodeKeywords = [
    { nodeId: 'missing', keywordId: 'home' },
    { nodeId: 'note', keywordId: 'missing' },
  ];

  const notebook = await importNodes([{ id: 'note' }], {
    keywords: [{ id: 'home', name: 'Home' }],
    nodeKeywords,
  });

  expect(notebook.nodeKeywords).toEqual([]);
});

test('an over-long keyword is shortened and reported', async () => {
  const notebook = await importNodes([], { keywords: [{ id: 'a', name: 'k'.repeat(41) }] });

  expect(notebook).toMatchObject({
    keywords: [{ name: 'k'.repeat(40) }],
    warnings: [expect.stringContaining('shortened')],
  });
});

test('the rest of an over-long title moves into the body, without splitting an emoji', async () => {
  const notebook = await importNodes([{ title: `${'t'.repeat(199)}😀 rest`, body: 'Body' }]);

  expect(notebook.nodes).toMatchObject([{ title: 't'.repeat(199), body: '😀 rest\nBody' }]);
});

test('an over-long body continues in the next siblings, split at line breaks', async () => {
  const [firstLine, secondLine, thirdLine] = ['a', 'b', 'c'].map(
    (letter) => `${letter.repeat(70_000)}\n`,
  );

  const notebook = await importNodes([
    { title: 'Log', body: firstLine + secondLine + thirdLine },
    { title: 'Next' },
  ]);

  expect(listOutline(notebook)).toMatchObject([
    { title: 'Log', body: firstLine },
    { title: 'Log (2)', body: secondLine },
    { title: 'Log (3)', body: thirdLine },
    { title: 'Next' },
  ]);
});

test('a continuation note gets an id that the file does not use', async () => {
  const notebook = await importNodes([{ id: 'part-1', body: 'a'.repeat(100_001) }]);

  expect(notebook.nodes.map(({ id }) => id)).toEqual(['part-1', 'part-2']);
});
