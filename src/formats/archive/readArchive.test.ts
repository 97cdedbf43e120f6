import { gzipSync } from 'node:zlib';
import {
  compressTarEntries,
  createTarEntry,
  createTgz,
  createZip,
} from '../../../test/support/formats/createArchive';
import { createImageBytes } from '../../../test/support/formats/createImageBytes';
import { importFile } from '../../../test/support/formats/importFile';
import { listOutline, listTitles } from '../../../test/support/formats/listOutline';
import { MAX_FILE_BYTES, MAX_IMAGE_BYTES } from '../importLimits';

const IMAGE = createImageBytes('map');

describe.each([
  ['zip', createZip],
  ['tgz', createTgz],
])('a %s of Markdown files', (extension, createArchive) => {
  const importFiles = (files) => importFile(`notes.${extension}`, createArchive(files));

  test('gives folders for its directories, in natural name order', async () => {
    const notebook = await importFiles({
      'Trip/Day 10.md': '',
      'Trip/Day 2.txt': '',
      'Home\\Food\\Soup.md': '',
    });

    expect(listTitles(notebook)).toEqual([
      'Home',
      '  Food',
      '    Soup',
      'Trip',
      '  Day 2',
      '  Day 10',
    ]);
  });

  test('ignores hidden entries and __MACOSX', async () => {
    const notebook = await importFiles({
      './a.md': '',
      '.trash/b.md': '',
      '__MACOSX/c.md': '',
      '.DS_Store': '',
    });

    expect(notebook).toMatchObject({ nodes: [{ title: 'a' }], warnings: [] });
  });

  test('keeps an entry whose name leaves the archive at the top level', async () => {
    expect(listTitles(await importFiles({ '../../a.md': '', '/b.md': '' }))).toEqual(['a', 'b']);
  });

  test.each([
    ['text that is not UTF-8', 'b.md', Buffer.from('café', 'latin1'), /isn’t UTF-8.*“b.md”/],
    ['an unsupported file', 'b.pdf', '%PDF', /can’t read.*“b.pdf”/],
    ['an unused image', 'b.png', IMAGE, /no imported note uses.*“b.png”/],
    ['an oversized image', 'b.png', Buffer.alloc(MAX_IMAGE_BYTES + 1), /too large.*“b.png”/],
  ])('reports %s and imports the other notes', async (_name, path, content, expectedWarning) => {
    const notebook = await importFiles({ [path]: content, 'a.md': 'Text' });

    expect(notebook).toMatchObject({
      nodes: [{ body: 'Text' }],
      warnings: [expect.stringMatching(expectedWarning)],
    });
  });

  test('is rejected with the skipped files when it has no notes', async () => {
    await expect(importFiles({ 'a.pdf': '' })).rejects.toThrow(/no notes.*“a.pdf”/);
  });

  test('is rejected when it is truncated', async () => {
    const archive = createArchive({ 'a.md': 'Text', 'b.png': createImageBytes('b', 5000) });

    await expect(importFile('notes', archive.subarray(0, 2500))).rejects.toThrow(
      'damaged or incomplete',
    );
  });
});

describe('an image reference', () => {
  test.each([
    '![](../assets/my%20map(1).png "Title")',
    '![](<../assets/my map(1).png>)',
    '![](/assets/my%20map%281%29.png)',
    '![[My Map(1).png|300]]',
    '<img width="9" src="../assets/my map(1).png">',
    '[map]: ../assets/my%20map(1).png',
  ])('written as %s gives the note its picture', async (reference) => {
    const notebook = await importFile(
      'a.zip',
      createZip({ 'Trip/a.md': `Text\n${reference}`, 'assets/my map(1).png': IMAGE }),
    );

    expect(listOutline(notebook)).toMatchObject([
      { title: 'Trip' },
      { body: 'Text', imagePath: 'staged/1' },
    ]);
  });

  test('inside code stays text', async () => {
    const body = '`![](a.png)`\n```\n![](a.png)\n```';

    const notebook = await importFile('a.zip', createZip({ 'a.md': body, 'a.png': IMAGE }));

    expect(notebook.nodes).toMatchObject([{ body, imagePath: null }]);
  });

  test('after the first makes the note a folder with a child for that picture', async () => {
    const notebook = await importFile(
      'a.zip',
      createZip({ 'Trip.md': '![Harbour](a.png)![](b.png)', 'a.png': IMAGE, 'b.png': IMAGE }),
    );

    expect(listOutline(notebook)).toMatchObject([
      { kind: 'folder', title: 'Trip', body: 'Harbour', imagePath: 'staged/1' },
      { depth: 1, title: 'Trip (2)', imagePath: 'staged/2' },
    ]);
  });
});

describe('a zip', () => {
  const FLAGS_OFFSET = 8;
  const CRC_OFFSET = 16;
  const SIZE_OFFSET = 24;

  function importWithHeaderField(fieldOffset, value) {
    const zip = createZip({ 'a.md': 'First note', 'b.md': 'Second note' });
    zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + fieldOffset);
    return importFile('notes.zip', zip);
  }

  test('whose expanded size is over the limit is rejected', async () => {
    await expect(importWithHeaderField(SIZE_OFFSET, MAX_FILE_BYTES)).rejects.toThrow(
      /unpacked.*2 GB/,
    );
  });

  test('with a password is rejected', async () => {
    await expect(importWithHeaderField(FLAGS_OFFSET, 1)).rejects.toThrow('has a password');
  });

  test.each([
    ['fails its checksum', CRC_OFFSET],
    ['expands past its declared size', SIZE_OFFSET],
  ])('entry that %s is reported and skipped', async (_name, fieldOffset) => {
    const notebook = await importWithHeaderField(fieldOffset, 1);

    expect(notebook).toMatchObject({
      nodes: [{ title: 'b' }],
      warnings: ['1 damaged file will be skipped: “a.md”.'],
    });
  });

  test('keeps an empty directory as a folder', async () => {
    const notebook = await importFile('notes.zip', createZip({ 'Empty/': '' }));

    expect(notebook.nodes).toMatchObject([{ title: 'Empty', kind: 'folder' }]);
  });

  test('gives a note without dates the time of its entry', async () => {
    const zip = createZip({ 'a.md': 'Text' }, { level: 0, mtime: new Date(2021, 4, 6, 7, 8, 10) });

    expect((await importFile('notes.zip', zip)).nodes[0].modifiedAt).toBe(
      '2021-05-06T07:08:10.000Z',
    );
  });
});

describe('a tgz', () => {
  const LONG_TITLE = '日'.repeat(50);

  test.each([
    ['pax', createTarEntry('header', `12 mtime=10\n163 path=${LONG_TITLE}.md\n`, 'x')],
    ['GNU', createTarEntry('././@LongLink', `${LONG_TITLE}.md\0`, 'L')],
  ])('applies a %s long name to the next entry only', async (_name, nameEntry) => {
    const tgz = compressTarEntries([
      nameEntry,
      createTarEntry('short', ''),
      createTarEntry('b.md', ''),
    ]);

    expect(listTitles(await importFile('notes.tgz', tgz))).toEqual(['b', LONG_TITLE]);
  });

  test('whose expanded size is over the limit is rejected', async () => {
    const tgz = compressTarEntries([createTarEntry('video.mp4', '', '0', MAX_FILE_BYTES)]);

    await expect(importFile('notes.tgz', tgz)).rejects.toThrow(/unpacked.*2 GB/);
  });

  test('whose content fails the gzip checksum is rejected', async () => {
    const tgz = gzipSync(Buffer.concat([createTarEntry('a.md', 'Milk'), Buffer.alloc(1024)]), {
      level: 0,
    });
    tgz.write('Silk', tgz.indexOf('Milk'));

    await expect(importFile('notes.tgz', tgz)).rejects.toThrow('damaged or incomplete');
  });

  test.each([
    ['zero padding', Buffer.concat([createTgz({ 'a.md': '', 'b.md': '' }), Buffer.alloc(9000)])],
    [
      'several gzip members',
      Buffer.concat([gzipSync(createTarEntry('a.md', '')), createTgz({ 'b.md': '' })]),
    ],
  ])('with %s imports every note', async (_name, tgz) => {
    expect(listTitles(await importFile('notes.tgz', tgz))).toEqual(['a', 'b']);
  });
});
