import fc from 'fast-check';
import { createByteReader } from '../../test/support/formats/createByteReader';
import { createFolderChain, measureChainDepth } from '../../test/support/formats/createFolderChain';
import { createImageBytes } from '../../test/support/formats/createImageBytes';
import {
  createNotebookArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/support/formats/createNotebookArbitrary';
import { exportRecords } from '../../test/support/formats/exportRecords';
import { importFile } from '../../test/support/formats/importFile';
import { listOutline, listPortableFields } from '../../test/support/formats/listOutline';
import { createTreeNode, MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../domain/treeNode';
import { writeMarkdownArchive } from './markdown/writeMarkdownArchive';
import { writeOpml } from './opml/writeOpml';
import { writeExportFile } from './treenotes/writeExportFile';

const EXPORT_FILE = {
  name: 'the export file',
  writeFormat: writeExportFile,
  hasLoneSurrogates: true,
  depth: 100_000,
};
const MARKDOWN = {
  name: 'the Markdown zip',
  writeFormat: writeMarkdownArchive,
  hasLoneSurrogates: false,
  depth: 20_000,
};
const OPML = { name: 'OPML', writeFormat: writeOpml, hasLoneSurrogates: true, depth: 100_000 };

async function exportAndImport(writeFormat, records, images) {
  const { content } = await exportRecords(writeFormat, records, images);
  return importFile('export', content);
}

test('the export file returns every field of every record', async () => {
  const property = fc.asyncProperty(
    createNotebookArbitrary(EXPORT_FILE),
    async ({ records, images }) => {
      const { nodes, keywords, nodeKeywords } = await exportAndImport(
        writeExportFile,
        records,
        images,
      );

      const expectedNodes = records.nodes.map((node) => ({
        ...node,
        imagePath: node.imagePath && expect.any(String),
      }));
      expect({ nodes, keywords, nodeKeywords }).toEqual({ ...records, nodes: expectedNodes });
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

describe.each([EXPORT_FILE, MARKDOWN, OPML])(
  '$name',
  ({ writeFormat, hasLoneSurrogates, depth }) => {
    test('returns the same titles, text, nesting, order, checklists and keywords', async () => {
      const property = fc.asyncProperty(
        createNotebookArbitrary({ hasLoneSurrogates }),
        async ({ records, images }) => {
          const notebook = await exportAndImport(writeFormat, records, images);

          expect([listPortableFields(notebook), notebook.warnings]).toEqual([
            listPortableFields(records),
            [],
          ]);
        },
      );

      await fc.assert(property, PROPERTY_OPTIONS);
    });

    test('returns a checklist of the maximum length with multi-byte text as one note', async () => {
      const title = '😀'.repeat(MAX_TITLE_LENGTH / 2);
      const body = '[x] 日😀é\ufeff\n'.repeat(MAX_BODY_LENGTH / 10);

      const notebook = await exportAndImport(writeFormat, {
        nodes: [createTreeNode({ title, body, isList: true })],
      });

      expect(notebook.nodes).toMatchObject([{ title, body }]);
    });

    test(`returns a chain of ${depth} folders`, async () => {
      const notebook = await exportAndImport(writeFormat, { nodes: createFolderChain(depth) });

      expect(measureChainDepth(notebook.nodes)).toBe(depth);
    });

    test('grows linearly with the depth of the tree', async () => {
      const shallow = await exportRecords(writeFormat, { nodes: createFolderChain(500) });
      const deep = await exportRecords(writeFormat, { nodes: createFolderChain(1000) });

      expect(deep.content.length / shallow.content.length).toBeLessThan(2.1);
    });

    test('passes on the error of the writer', async () => {
      const diskError = new Error('ENOSPC');
      const writeBytes = () => {
        throw diskError;
      };

      const result = exportRecords(writeFormat, { nodes: createFolderChain(2) }, new Map(), {
        writer: { writeBytes },
      });

      await expect(result).rejects.toBe(diskError);
    });
  },
);

describe.each([EXPORT_FILE, MARKDOWN])('images in $name', ({ writeFormat, hasLoneSurrogates }) => {
  const nodes = [createTreeNode({ title: 'Photo', imagePath: 'a.jpg' })];

  test('return to the nodes that had them', async () => {
    const property = fc.asyncProperty(
      createNotebookArbitrary({ hasLoneSurrogates }),
      async ({ records, images }) => {
        const notebook = await exportAndImport(writeFormat, records, images);

        expect(
          listOutline(notebook).map(({ imagePath }) => notebook.stagedImages.get(imagePath)),
        ).toEqual(listOutline(records).map(({ imagePath }) => images.get(imagePath)));
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keep their bytes across many chunks', async () => {
    const image = createImageBytes('large', 300_001);

    const notebook = await exportAndImport(writeFormat, { nodes }, new Map([['a.jpg', image]]));

    expect(Buffer.compare(notebook.stagedImages.get(notebook.nodes[0].imagePath), image)).toBe(0);
  });

  test('are counted when their file is missing', async () => {
    expect((await exportRecords(writeFormat, { nodes })).missingImageCount).toBe(1);
  });

  test('are closed when reading them fails', async () => {
    const image = { ...createByteReader(createImageBytes('a')), close: jest.fn() };
    image.readBytes = () => {
      throw new Error('EIO');
    };

    await exportRecords(writeFormat, { nodes }, new Map(), { openImage: () => image }).catch(
      () => {},
    );

    expect(image.close).toHaveBeenCalledTimes(1);
  });
});
