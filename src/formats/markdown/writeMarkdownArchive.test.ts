import { strFromU8, unzipSync } from 'fflate';
import { createFolderChain } from '../../../test/support/formats/createFolderChain';
import { createImageBytes } from '../../../test/support/formats/createImageBytes';
import { EXPORTED_AT, exportRecords } from '../../../test/support/formats/exportRecords';
import { createTreeNode } from '../../domain/treeNode';
import { writeMarkdownArchive } from './writeMarkdownArchive';

async function exportFiles(records, images) {
  const { content } = await exportRecords(writeMarkdownArchive, records, images);
  return unzipSync(content);
}

test.each([
  [
    ['a/b', 'a\\b'],
    ['a b.md', 'a b (2).md'],
  ],
  [
    ['..', ''],
    ['Untitled.md', 'Untitled (2).md'],
  ],
  [
    ['CON', 'nul.txt'],
    ['_CON.md', '_nul.txt.md'],
  ],
  [
    ['.env', '_folder'],
    ['env.md', '_folder (2).md'],
  ],
  [
    ['Milk (2)', 'Milk', 'MILK'],
    ['Milk (2).md', 'Milk.md', 'MILK (3).md'],
  ],
  [['😀\ude00'], ['😀.md']],
])('the titles %j give the file names %j', async (titles, expectedNames) => {
  const nodes = titles.map((title, position) => createTreeNode({ title, position }));

  expect(Object.keys(await exportFiles({ nodes }))).toEqual(expectedNames);
});

test('a note is written as front matter, its picture and a task list', async () => {
  const records = {
    nodes: [
      createTreeNode({ id: 'home', kind: 'folder', title: 'Home' }),
      createTreeNode({
        id: 'list',
        parentId: 'home',
        title: 'To buy',
        body: '[x] Milk',
        isList: true,
        imagePath: 'a.jpg',
        createdAt: EXPORTED_AT,
      }),
    ],
    keywords: [{ id: 'food', name: 'Food' }],
    nodeKeywords: [{ nodeId: 'list', keywordId: 'food' }],
  };

  const files = await exportFiles(records, new Map([['a.jpg', createImageBytes('a')]]));

  expect(strFromU8(files['Home/To buy.md'])).toBe(`---
title: "To buy"
tags: ["Food"]
created: "${EXPORTED_AT}"
updated: "${EXPORTED_AT}"
order: 1
checklist: true
image: "To buy.jpg"
generator: "Fernfold"
---
![](To%20buy.jpg)

- [x] Milk`);
});

test('paths in a deep tree stay within the length that Windows allows', async () => {
  const paths = Object.keys(await exportFiles({ nodes: createFolderChain(200) }));

  expect(paths.filter((path) => path.length < 260)).toHaveLength(200);
});
