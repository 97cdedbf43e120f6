import { createExportJson } from '../../../test/support/formats/createExportJson';
import { importFile } from '../../../test/support/formats/importFile';
import { MAX_IMAGE_BYTES, MAX_NODE_COUNT } from '../importLimits';

const CLEAN_JSON = createExportJson([{ title: 'Milk', imagePath: 'a.jpg' }], {
  images: { 'a.jpg': '+/8=' },
});
const reverseKeys = (json) =>
  JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(json)).reverse()));

function importJson(json, overrides) {
  return importFile('notes.json', json, overrides);
}

test.each([
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(CLEAN_JSON), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['reversed key order', reverseKeys(CLEAN_JSON)],
  [
    'unknown fields',
    CLEAN_JSON.replace('"version"', '"app":{"a":[1]},"version"').replace(
      '"title"',
      '"pinned":true,"title"',
    ),
  ],
  ['dates with an offset', CLEAN_JSON.replaceAll('08:30:00.000Z', '10:30:00+02:00')],
  ['short lower-case colours', CLEAN_JSON.replace('#FFFFFF', '#fff')],
  ['escaped and wrapped base64', CLEAN_JSON.replace('+/8=', '\\u002B\\/\\r\\n8\\u003d')],
])('a file with %s reads like the clean file', async (_name, json) => {
  expect(await importJson(json)).toEqual(await importJson(CLEAN_JSON));
});

test.each([
  ['another format', createExportJson([], { format: 'other' }), 'wrong format'],
  ['no format', '{"name":"package"}', 'wrong format'],
  ['a top-level array', '[]', 'wrong format'],
  ['a newer version', createExportJson([], { version: 2 }), 'newer version'],
  [
    'a newer version after unknown records',
    reverseKeys(createExportJson([{ kind: 'board' }], { version: 2 })),
    'newer version',
  ],
  ['no version', createExportJson([], { version: undefined }), '“version” part is missing'],
  ['no nodes', createExportJson([], { nodes: undefined }), '“nodes” part is missing'],
  ['a repeated section', CLEAN_JSON.replace('"keywords"', '"nodes"'), 'repeated'],
  [
    'an invalid field',
    createExportJson([{}, { modifiedAt: '01/02/2024' }]),
    'entry 2 of “nodes” has no valid “modifiedAt”',
  ],
  ['an over-long id', createExportJson([{ id: 'a'.repeat(129) }]), 'no valid “id”'],
  ['text after the object', `${CLEAN_JSON}{}`, 'isn’t valid JSON'],
])('a file with %s is rejected with its cause', async (_name, json, expectedMessage) => {
  await expect(importJson(json)).rejects.toThrow(expectedMessage);
});

test('a file cut at any point is rejected as incomplete', async () => {
  const prefixes = Array.from(CLEAN_JSON.slice(1), (_, index) => CLEAN_JSON.slice(0, index + 1));

  const messages = await Promise.all(
    prefixes.map((json) => importJson(json).catch((error) => error.message)),
  );

  expect([...new Set(messages)]).toEqual([expect.stringContaining('incomplete')]);
});

test('an export of an empty database imports as no nodes', async () => {
  expect((await importJson(createExportJson([]))).nodes).toEqual([]);
});

test.each([
  ['missing', {}, '1 picture missing from the file will be left out: “Milk”.'],
  ['not base64', { constructor: '???' }, '1 damaged picture will be skipped: “Milk”.'],
])('an image whose data is %s is cleared and reported', async (_name, images, warning) => {
  const notebook = await importJson(
    createExportJson([{ title: 'Milk', imagePath: 'constructor' }], { images }),
  );

  expect(notebook).toMatchObject({
    nodes: [{ imagePath: null }],
    imageCount: 0,
    warnings: [warning],
  });
});

test('an imagePath is replaced by the staged path', async () => {
  const notebook = await importJson(
    createExportJson([{ imagePath: '../../a.jpg' }], { images: { '../../a.jpg': 'AQID' } }),
  );

  expect(notebook.nodes[0].imagePath).toBe('staged/1');
});

describe.each([
  ['node', 'limit of 200,000', () => createExportJson(new Array(MAX_NODE_COUNT + 1).fill({}))],
  [
    'image size',
    'limit of 25 MB',
    () =>
      createExportJson([{ imagePath: 'a' }], {
        images: { a: Buffer.alloc(MAX_IMAGE_BYTES + 1).toString('base64') },
      }),
  ],
])('a file over the %s limit', (_name, expectedMessage, createJson) => {
  const slicer = { isSliceOver: () => false };

  test('is rejected', async () => {
    await expect(importJson(createJson(), { slicer })).rejects.toThrow(expectedMessage);
  });

  test('is accepted when it is a backup of the app', async () => {
    expect((await importJson(createJson(), { slicer, isOwnBackup: true })).warnings).toEqual([]);
  });
});
