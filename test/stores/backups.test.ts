import { createFakeConditions } from '../../dev/fakes/FakeConditions';
import { writeFileBytes } from '../../src/storage/writeFileBytes';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  runMaintenance,
  runToCompletion,
  shiftClock,
} from '../support/stores/launchStores';
import { addNote, backUpAfter, exportFile } from '../support/stores/storeActions';
import {
  getBackups,
  getLatestNotice,
  listBannerTitles,
  listFileNames,
  listRows,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

let app;
const listBackupNames = () => getBackups(app).map(({ fileName }) => fileName);

async function restoreAfterOneHour(fileName) {
  shiftClock(1);
  await app.imports.getState().restoreBackup(fileName);
}

beforeEach(async () => {
  app = await launchStores({
    notes: [{ title: 'Milk' }, { title: 'Photo', imagePath: 'images/a.jpg' }],
    settings: { backupsKept: 2 },
  });
});

describe('scheduling', () => {
  test('the first backup is written after launch, and listed with its count and size', async () => {
    await runMaintenance(app);

    expect(getBackups(await restartStores(app))).toMatchObject([
      {
        createdAt: new Date().toISOString(),
        nodeCount: 2,
        sizeBytes: (await exportFile(app)).length,
      },
    ]);
  });

  test.each([
    [24, 23, 1],
    [24, 24, 2],
    [6, 7, 2],
    [24, -1, 2],
  ])(
    'with a %d h interval, backgrounding after %d h leaves %d backups',
    async (backupEveryHours, hourCount, backupCount) => {
      app.settings.getState().updateSettings({ backupEveryHours });
      await runMaintenance(app);

      shiftClock(hourCount);
      app.device.setLifecycleState('background');
      await flushWrites(app);

      expect(getBackups(app)).toHaveLength(backupCount);
    },
  );

  test('two simultaneous triggers write one backup', async () => {
    const openWriter = jest.spyOn(app.services.documentFiles, 'openWriter');
    const { backUpIfDue } = app.backups.getState();

    await Promise.all([backUpIfDue(), backUpIfDue()]);

    expect(openWriter).toHaveBeenCalledTimes(1);
  });
});

describe('pruning', () => {
  test('only the newest backupsKept files remain', async () => {
    await backUpAfter(app);
    const keptNames = [await backUpAfter(app), await backUpAfter(app)];

    expect(listFileNames(app, 'documents/backups')).toEqual(keptNames);
  });

  test('backups dated in the future do not displace those written since', async () => {
    await backUpAfter(app, 1000);
    await backUpAfter(app);

    const keptNames = [await backUpAfter(app, -1000), await backUpAfter(app)];

    expect(listFileNames(app, 'documents/backups')).toEqual(keptNames);
  });

  test.each(['backUpIfDue', 'backUpNow'])(
    '%s writes no backup of an empty notebook',
    async (actionName) => {
      const fileName = await backUpAfter(app);
      await app.branchActions.deleteBranches(['Milk', 'Photo']);

      shiftClock(48);
      await app.backups.getState()[actionName]();

      expect(listBackupNames()).toEqual([fileName]);
    },
  );

  test('the newest safety backup is kept in addition to backupsKept', async () => {
    const fileName = await backUpAfter(app);
    await restoreAfterOneHour(fileName);
    addNote(app, 'Tea');
    await restoreAfterOneHour(fileName);

    await backUpAfter(app);
    await backUpAfter(app);

    expect(getBackups(app)).toMatchObject([
      { isSafetyBackup: false },
      { isSafetyBackup: false },
      { isSafetyBackup: true, nodeCount: 3 },
    ]);
  });

  test('the safety backup that is being restored is not pruned', async () => {
    await restoreAfterOneHour(await backUpAfter(app));
    const [safetyName] = listBackupNames();

    await restoreAfterOneHour(safetyName);

    expect(listBackupNames()).toContain(safetyName);
  });
});

describe.each([
  ['full storage', 'Storage is full', { isStorageFull: true }],
  ['a failed write', 'Backup failed', { beforeOperation: failOperations(/writeBytes/) }],
  ['a failed rename', 'Backup failed', { beforeOperation: failOperations(/moveFromUri/) }],
])('%s', (_name, bannerTitle, conditions) => {
  let oldNames;

  beforeEach(async () => {
    oldNames = [await backUpAfter(app), await backUpAfter(app)];
    Object.assign(app.device.conditions, conditions);
    shiftClock(24);
    await app.backups.getState().backUpIfDue();
  });

  test(`shows the banner "${bannerTitle}"`, () => {
    expect(listBannerTitles(app)).toEqual([bannerTitle]);
  });

  test('prunes nothing and leaves no partial file', () => {
    expect(listFileNames(app, 'documents/backups')).toEqual(oldNames);
  });

  test('is no longer reported after a successful Retry', async () => {
    Object.assign(app.device.conditions, createFakeConditions());

    app.banners.getState().banners[0].onRetry();
    await flushWrites(app);

    expect(listBannerTitles(app)).toEqual([]);
  });
});

test('a backup keeps the text and picture that are removed while it is written', async () => {
  const oldRows = listRows(app);
  app.device.conditions.beforeOperation = jest.fn().mockImplementationOnce(() => {
    app.tree.getState().updateNode('Photo', { title: 'Edited', imagePath: null });
    // This starts the commit and ends the slice, so the backup resumes after the cleanup.
    jest.advanceTimersByTime(1000);
  });
  await runToCompletion(app.backups.getState().backUpIfDue());

  await restoreAfterOneHour(listBackupNames()[0]);

  expect(listRows(app)).toEqual(oldRows);
});

test('a damaged backup is rejected without changing the notes', async () => {
  const fileName = await backUpAfter(app);
  writeFileBytes(app.services.documentFiles, `backups/${fileName}`, Buffer.from('{"format":'));

  await restoreAfterOneHour(fileName);

  expect(getLatestNotice(app).message).toContain('incomplete');
  expect(listTreeTitles(app)).toEqual(['Milk', 'Photo']);
});

describe('the external directory', () => {
  beforeEach(() => app.backups.getState().chooseMirrorDirectory());

  test('receives a backup as soon as it is chosen', () => {
    expect(listFileNames(app, 'external')).toEqual([getBackups(app)[0].fileName]);
  });

  test('is pruned of this installation’s copies only, also after a restart', async () => {
    const foreignName = 'fernfold-backup-2020-01-01T00-00-00-000Z-9.json';
    app.device.disk.filesByUri.set(`content://external/${foreignName}`, Uint8Array.of(1));
    app = await restartStores(app);

    const keptNames = [await backUpAfter(app), await backUpAfter(app)];

    expect(listFileNames(app, 'external')).toEqual([foreignName, ...keptNames]);
  });

  test('has its own banner for a failure, and the backup still counts', async () => {
    app.device.conditions.beforeOperation = failOperations(/copyExternalFile/);

    await backUpAfter(app);

    expect(listBannerTitles(app)).toEqual(['Extra copy failed']);
    expect(getBackups(app)).toHaveLength(2);
  });

  test('is left unchanged after Stop copying', async () => {
    const oldNames = listBackupNames();
    app.backupMirror.getState().setDirectory(null);

    await backUpAfter(app);
    await backUpAfter(app);

    expect(listFileNames(app, 'external')).toEqual(oldNames);
  });
});
