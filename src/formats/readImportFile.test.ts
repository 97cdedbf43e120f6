import { createTgz, createZip } from '../../test/support/formats/createArchive';
import { createByteReader } from '../../test/support/formats/createByteReader';
import { importFile } from '../../test/support/formats/importFile';
import { OperationCancelledError } from '../domain/timeSlicer';
import { createTreeNode } from '../domain/treeNode';
import { MAX_FILE_BYTES } from './importLimits';
import { ImportRejectedError } from './importTypes';

const EXPORT_FILE = JSON.stringify({
  format: 'treenotes',
  version: 1,
  nodes: [createTreeNode({ id: 'a', title: 'Café', imagePath: 'a.jpg' })],
  images: { 'a.jpg': 'AQID' },
});
const ENEX =
  '<en-export><note><title>Café</title><resource><data>AQID</data><mime>image/png</mime></resource></note></en-export>';
const OPML =
  '<?xml version="1.0"?><!-- <saved> --><opml><body><outline text="Café"/></body></opml>';
const KEEP_NOTE = '{"title":"Café","textContent":"","attachments":[{"filePath":"a.png"}]}';

const TEXT_FILES = [
  ['treenotes', EXPORT_FILE],
  ['enex', ENEX],
  ['opml', OPML],
  ['keep', KEEP_NOTE],
  ['markdown', 'Café au lait'],
];
const FILES_WITH_IMAGES = [
  ['treenotes', EXPORT_FILE],
  ['enex', ENEX],
  ['markdown', createZip({ 'a.md': '![](a.png)', 'a.png': 'image' })],
  ['keep', createTgz({ 'a.json': KEEP_NOTE, 'a.png': 'image' })],
];

describe.each(TEXT_FILES)('a %s text file', (format, content) => {
  test('is recognized without a file extension', async () => {
    const notebook = await importFile('document-1042', content);

    expect(notebook.format).toBe(format);
  });

  test('reads the same with a BOM', async () => {
    expect(await importFile('notes', `\ufeff${content}`)).toEqual(
      await importFile('notes', content),
    );
  });

  test.each(['latin1', 'utf16le'])('is rejected when it is saved as %s', async (encoding) => {
    await expect(importFile('notes', Buffer.from(content, encoding))).rejects.toThrow(
      'isn’t UTF-8',
    );
  });
});

describe.each(FILES_WITH_IMAGES)('a %s file with an image', (_format, content) => {
  test('passes on the error of stageImage', async () => {
    const diskError = new Error('ENOSPC');
    const stageImage = () => {
      throw diskError;
    };

    await expect(importFile('notes', content, { stageImage })).rejects.toBe(diskError);
  });

  test('passes on a cancellation at every yield', async () => {
    const countingSlicer = { isSliceOver: () => true, yieldToUi: jest.fn(async () => {}) };
    await importFile('notes', content, { slicer: countingSlicer });
    const cancellation = new OperationCancelledError();

    const outcomes = await Promise.all(
      countingSlicer.yieldToUi.mock.calls.map((_, failingIndex) => {
        let callIndex = 0;
        const yieldToUi = async () => {
          if (callIndex++ === failingIndex) throw cancellation;
        };
        return importFile('notes', content, { slicer: { ...countingSlicer, yieldToUi } }).catch(
          (error) => error,
        );
      }),
    );

    expect(new Set(outcomes)).toEqual(new Set([cancellation]));
  });

  test('passes on the error of every read', async () => {
    const reader = createByteReader(new Uint8Array(Buffer.from(content)));
    const countingRead = jest.fn(reader.readBytes);
    await importFile('notes', content, { reader: { ...reader, readBytes: countingRead } });
    const readError = new Error('EIO');

    const outcomes = await Promise.all(
      countingRead.mock.calls.map((_, failingIndex) => {
        let callIndex = 0;
        const readBytes = (offset, byteCount) => {
          if (callIndex++ === failingIndex) throw readError;
          return reader.readBytes(offset, byteCount);
        };
        return importFile('notes', content, { reader: { ...reader, readBytes } }).catch(
          (error) => error,
        );
      }),
    );

    expect(new Set(outcomes)).toEqual(new Set([readError]));
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await importFile('notes', content, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

test('an export file is recognized under a .txt name', async () => {
  expect((await importFile('notes.json.txt', EXPORT_FILE)).format).toBe('treenotes');
});

test('an empty file is rejected', async () => {
  await expect(importFile('notes.json', '')).rejects.toThrow('This file is empty.');
});

test.each([
  ['report.pdf', '%PDF-1.7'],
  ['photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
  ['feed.opml', '<rss></rss>'],
])('%s is rejected as an unknown kind of file', async (fileName, content) => {
  await expect(importFile(fileName, content)).rejects.toThrow('can’t read this kind of file');
});

test('a file over the size limit is rejected without being read', async () => {
  const reader = { sizeBytes: MAX_FILE_BYTES + 1 };

  await expect(importFile('notes.json', '', { reader })).rejects.toThrow('limit of 2 GB');
});

test('a backup that holds plain text is rejected, not read as a note', async () => {
  await expect(importFile('backup', 'some text', { isOwnBackup: true })).rejects.toThrow(
    ImportRejectedError,
  );
});
