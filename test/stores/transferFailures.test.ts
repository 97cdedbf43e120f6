import { FAILURE_MODES, injectFailures } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  runToCompletion,
} from '../support/stores/launchStores';
import { addNote, backUpAfter, chooseImportFile, exportFile } from '../support/stores/storeActions';
import {
  getBackups,
  getLatestNotice,
  listBannerTitles,
  listFileNames,
  listRows,
} from '../support/stores/storeQueries';

installFakeClock();

/** An app whose only backup, also chosen as the import file, differs from its notes. */
async function launchWithBackup() {
  const app = await launchStores({
    notes: [
      { title: 'Lisbon', keywords: ['sun'], imagePath: 'images/a.jpg' },
      { title: 'Porto', imagePath: 'images/b.jpg' },
    ],
    settings: { backupsKept: 1 },
  });
  await app.backups.getState().chooseMirrorDirectory();
  await chooseImportFile(app, await exportFile(app));
  app.tree.getState().updateNode('Lisbon', { title: 'Faro', imagePath: null });
  addNote(app, 'Milk');
  await flushWrites(app);
  return app;
}

function summarizeNotes(app) {
  return listRows(app).map(({ depth, title, keywordNames, imageBytes }) => [
    depth,
    title,
    keywordNames,
    imageBytes,
  ]);
}

function restoreNewestBackup(app) {
  return app.imports.getState().restoreBackup(getBackups(app)[0].fileName);
}

async function chooseAndImport(app, mode) {
  await app.imports.getState().chooseFile();
  await app.imports.getState().importFile(mode);
}

describe.each([
  ['restore', restoreNewestBackup],
  ['Merge', (app) => chooseAndImport(app, 'merge')],
  ['Replace all', (app) => chooseAndImport(app, 'replaceAll')],
])('%s', (_name, runAction) => {
  let oldNotes;
  let newNotes;

  beforeEach(async () => {
    const app = await launchWithBackup();
    oldNotes = summarizeNotes(app);
    await runAction(app);
    newNotes = summarizeNotes(app);
  });

  test('changes the notes when nothing fails', () => {
    expect(newNotes).not.toEqual(oldNotes);
  });

  test.each(FAILURE_MODES)(
    '%s at any operation leaves the old notes or the new, whole',
    async (failureMode) => {
      for (const { disk } of await injectFailures(failureMode, launchWithBackup, runAction)) {
        expect([oldNotes, newNotes]).toContainEqual(summarizeNotes(await launchStores({ disk })));
      }
    },
  );

  test('a failure at any operation is either reported or overcome', async () => {
    for (const { app } of await injectFailures('a single failure', launchWithBackup, runAction)) {
      const expectedNotes = getLatestNotice(app).kind === 'error' ? oldNotes : newNotes;
      expect(summarizeNotes(await restartStores(app))).toEqual(expectedNotes);
    }
  });

  test.each([/openWriter staged/, /copyFromUri images/])(
    'Cancel at %s leaves the notes and image files as they were',
    async (pattern) => {
      const app = await launchWithBackup();
      app.device.conditions.beforeOperation = (operationName, target) => {
        if (pattern.test(`${operationName} ${target}`)) {
          app.operations.getState().operation.cancelOperation();
        }
      };

      await runToCompletion(runAction(app));

      expect(summarizeNotes(await restartStores(app))).toEqual(oldNotes);
      expect(listFileNames(app, 'documents/images')).toEqual(['b.jpg']);
      expect(getLatestNotice(app).kind).not.toBe('error');
    },
  );
});

test.each(FAILURE_MODES)(
  '%s at any operation of a backup leaves only restorable backups, and at least one',
  async (failureMode) => {
    for (const { disk } of await injectFailures(failureMode, launchWithBackup, backUpAfter)) {
      const backups = getBackups(await launchStores({ disk }));
      expect(backups).not.toEqual([]);

      for (const { fileName, nodeCount } of backups) {
        const app = await launchStores({ disk });
        await app.imports.getState().restoreBackup(fileName);
        expect(getLatestNotice(app).message).toBe(`${nodeCount} items restored`);
      }
    }
  },
);

test('a cancelled backup leaves no file and no banner', async () => {
  const app = await launchStores({ notes: [{ title: 'Milk' }] });
  app.device.conditions.beforeOperation = () =>
    app.operations.getState().operation.cancelOperation();

  await runToCompletion(backUpAfter(app));

  expect(listFileNames(app, 'documents')).toEqual([]);
  expect(listBannerTitles(app)).toEqual([]);
});
