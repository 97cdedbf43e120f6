import fc from 'fast-check';
import { createFakeDisk } from '../../dev/fakes/FakeDisk';
import { writeFileBytes } from '../../src/storage/writeFileBytes';
import { createExportJson } from '../support/formats/createExportJson';
import {
  createNotebookArbitrary,
  PROPERTY_OPTIONS,
} from '../support/formats/createNotebookArbitrary';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
} from '../support/stores/launchStores';
import { chooseImportFile, exportFile } from '../support/stores/storeActions';
import {
  findNode,
  getBackups,
  getLatestNotice,
  listFileNames,
  listRows,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

const NOTES = [
  {
    title: 'Travel',
    children: [{ title: 'Lisbon', keywords: ['Sun'], imagePath: 'images/a.jpg' }],
  },
  { title: 'Milk' },
];
let app;

async function exportJson(nodeId) {
  return JSON.parse(Buffer.from(await exportFile(app, nodeId)).toString());
}

beforeEach(async () => {
  app = await launchStores({ notes: NOTES, password: 'abcd' });
});

test('export, then Replace all on another device, returns the same notebook', async () => {
  const property = fc.asyncProperty(
    createNotebookArbitrary({ hasLoneSurrogates: true }),
    async ({ records, images }) => {
      const source = await launchStores();
      images.forEach((bytes, path) => writeFileBytes(source.services.documentFiles, path, bytes));
      source.tree.getState().applyChange({ saved: records });
      const target = await launchStores({ notes: NOTES });

      await chooseImportFile(target, await exportFile(source));
      await target.imports.getState().importFile('replaceAll');

      expect(listRows(await restartStores(target))).toEqual(listRows(source));
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});

describe('export', () => {
  test('has only the specified members, so no settings or password data', async () => {
    expect(Object.keys(await exportJson()).join()).toBe(
      'format,version,exportedAt,nodes,keywords,nodeKeywords,images',
    );
  });

  test('holds nothing from Recently deleted', async () => {
    await app.branchActions.deleteBranches(['Travel']);

    expect(JSON.stringify(await exportJson())).not.toMatch(/Travel|Lisbon|a\.jpg/);
  });

  test('of a branch makes its root a top-level node', async () => {
    expect((await exportJson('Lisbon')).nodes).toMatchObject([{ id: 'Lisbon', parentId: null }]);
  });

  test('reports a missing image and continues', async () => {
    app.services.documentFiles.removeFile('images/a.jpg');

    expect((await exportJson()).nodes).toHaveLength(3);
    expect(getLatestNotice(app).message).toContain('without 1 picture');
  });

  test.each([
    [1e6, false],
    [1.7e9, true],
  ])(
    'with %d bytes of images exceeds the import limits: %s',
    async (sizeBytes, exceedsImportLimits) => {
      jest.spyOn(app.services.documentFiles, 'getFileSize').mockReturnValue(sizeBytes);

      expect(await app.exportActions.summarizeExport(null, app.createSlicer())).toEqual({
        nodeCount: 3,
        exceedsImportLimits,
      });
    },
  );

  test('to a directory leaves no copy in the cache', async () => {
    await app.exportActions.exportNotes({
      nodeId: null,
      format: 'treenotes',
      destination: 'directory',
    });

    expect(listFileNames(app, 'external')).toEqual(['fernfold-2026-07-01.json']);
    expect(listFileNames(app, 'cache')).toEqual([]);
  });
});

describe('import', () => {
  async function importContent(content, mode) {
    await chooseImportFile(app, content);
    await app.imports.getState().importFile(mode);
  }

  test('Merge adds copies under a dated top-level folder', async () => {
    const oldTitles = listTreeTitles(app);

    await importContent(await exportFile(app), 'merge');

    expect(listTreeTitles(app)).toEqual([
      ...oldTitles,
      'Imported 1 Jul 2026',
      ...oldTitles.map((title) => `  ${title}`),
    ]);
  });

  test('Merge unifies keywords by name', async () => {
    const members = {
      keywords: [{ id: 'k', name: 'SUN' }],
      nodeKeywords: [{ nodeId: 'id-0', keywordId: 'k' }],
    };

    await importContent(createExportJson([{ title: 'Faro' }], members), 'merge');

    expect(listRows(app).at(-1)).toMatchObject({ title: 'Faro', keywordNames: ['Sun'] });
  });

  test('Replace all can be reverted from its safety backup', async () => {
    const oldRows = listRows(app);
    await importContent(createExportJson([{ title: 'Faro' }]), 'replaceAll');

    await app.imports.getState().restoreBackup(getBackups(app)[0].fileName);

    expect(listRows(app)).toEqual(oldRows);
  });

  test('Replace all stops when its safety backup fails', async () => {
    app.device.conditions.beforeOperation = failOperations(/openWriter backups/);

    await importContent(createExportJson([{ title: 'Faro' }]), 'replaceAll');

    expect(listTreeTitles(app)).toEqual(['Travel', '  Lisbon', 'Milk']);
  });

  test('Replace all of an empty notebook writes no safety backup', async () => {
    app = await launchStores();

    await importContent(createExportJson([{ title: 'Faro' }]), 'replaceAll');

    expect(listTreeTitles(app)).toEqual(['Faro']);
    expect(getBackups(app)).toEqual([]);
  });

  test('an image gets a generated name, and no temporary file remains', async () => {
    const imagePath = '../backups/x.json';

    await importContent(
      createExportJson([{ imagePath }], { images: { [imagePath]: 'AQID' } }),
      'replaceAll',
    );

    expect(findNode(app, 'id-0').imagePath).toMatch(/^images\/[\da-f-]{36}\.jpg$/);
    expect(listFileNames(app, 'cache')).toEqual([]);
  });

  test('a file that is rejected after its images were read leaves no temporary file', async () => {
    const nodes = [{ id: 'a', imagePath: 'a.jpg' }, { id: 'a' }];

    await chooseImportFile(app, createExportJson(nodes, { images: { 'a.jpg': 'AQID' } }));

    expect(listFileNames(app, 'cache')).toEqual([]);
  });

  test('two presses of Merge import once', async () => {
    await chooseImportFile(app, createExportJson([{ title: 'Faro' }]));
    const { importFile } = app.imports.getState();

    await Promise.all([importFile('merge'), importFile('merge')]);

    expect(listRows(app).filter(({ title }) => title === 'Faro')).toHaveLength(1);
  });

  test.each([
    ['wrong format', createExportJson([{}], { format: 'other' })],
    ['newer version', createExportJson([{}], { version: 2 })],
    ['incomplete', createExportJson([{}]).slice(0, -20)],
    ['same id', createExportJson([{ id: 'a' }, { id: 'a' }])],
    ['inside itself', createExportJson([{ id: 'a', parentId: 'a' }])],
    ['no notes', createExportJson([])],
  ])('a file rejected with "%s" changes nothing', async (cause, content) => {
    const oldDisk = createFakeDisk(app.device.disk);

    await importContent(content, 'replaceAll');
    await flushWrites(app);

    expect(app.imports.getState().file.message).toContain(cause);
    expect(app.device.disk).toEqual(oldDisk);
  });
});
