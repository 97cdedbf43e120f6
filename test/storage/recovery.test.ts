import { failOperations, injectFailures } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  runMaintenance,
  shiftClock,
} from '../support/stores/launchStores';
import { backUpAfter } from '../support/stores/storeActions';
import { getBackups, listTreeTitles } from '../support/stores/storeQueries';

installFakeClock();

const ALL_TITLES = ['Travel', '  Lisbon', 'Milk'];
const TRAVEL_SHARD_KEY = 'shard:nodes:1';
const LAST_SHARD_KEY = 'shard:nodes:2';

/** A disk with one backup, on which Travel fills a shard of its own. */
async function prepareDisk() {
  const app = await launchStores({
    notes: [
      {
        title: 'Travel',
        body: 'a'.repeat(70_000),
        imagePath: 'images/a.jpg',
        children: [{ title: 'Lisbon' }],
      },
      { title: 'Milk' },
    ],
    settings: { backupsKept: 20 },
  });
  await backUpAfter(app);
  return app.device.disk;
}

async function launchDamaged(damageValues) {
  const disk = await prepareDisk();
  damageValues(disk.valuesByKey);
  return launchStores({ disk });
}

/** The reads that match pattern fail during the launch only. */
async function launchWithFailedRead(pattern) {
  const conditions = { beforeOperation: failOperations(pattern) };
  const app = await launchStores({ disk: await prepareDisk(), conditions });
  app.device.conditions.beforeOperation = () => undefined;
  return app;
}

describe.each([
  ['a missing shard', (values) => values.delete(TRAVEL_SHARD_KEY), ['Lisbon', 'Milk']],
  ['a truncated shard', (values) => values.set(LAST_SHARD_KEY, '[{"id"'), ['Travel']],
  ['a missing manifest', (values) => values.delete('manifest'), ALL_TITLES],
  ['a truncated manifest', (values) => values.set('manifest', '{"ver'), ALL_TITLES],
  ['a newer format version', (values) => values.set('manifest', '{"version":2}'), ALL_TITLES],
  ['invalid settings', (values) => values.set('settings', '{'), ALL_TITLES],
])('%s', (_name, damageValues, readableTitles) => {
  test('starts recovery with the count of readable notes', async () => {
    const app = await launchDamaged(damageValues);

    expect(app.startup.getState()).toMatchObject({
      status: 'unreadable',
      readableNodeCount: readableTitles.length,
    });
  });

  test('causes no write, backup or cleanup before the user decides', async () => {
    const disk = await prepareDisk();
    damageValues(disk.valuesByKey);
    const app = await launchStores({ disk });

    shiftClock(48);
    app.device.setLifecycleState('background');
    await app.startup.getState().loadApp();
    await runMaintenance(app);

    expect(app.device.disk.valuesByKey).toEqual(disk.valuesByKey);
    expect([...app.device.disk.filesByUri.keys()]).toEqual([...disk.filesByUri.keys()]);
  });

  test('lets the readable notes be opened and stored', async () => {
    const app = await launchDamaged(damageValues);

    await app.startup.getState().recoverNotebook();

    expect(listTreeTitles(await restartStores(app))).toEqual(readableTitles);
  });

  test('lets a backup be restored', async () => {
    const app = await launchDamaged(damageValues);

    await app.imports.getState().restoreBackup(getBackups(app)[0].fileName);

    expect(listTreeTitles(await restartStores(app))).toEqual(ALL_TITLES);
  });
});

describe.each([/getAllKeys/, /getItem manifest/, /getMany/, /getItem settings/])(
  'a temporary failure of %s',
  (pattern) => {
    test('does not look like an empty notebook', async () => {
      const app = await launchWithFailedRead(pattern);

      expect(app.startup.getState().status).toBe('unreadable');
    });

    test.each(['loadApp', 'recoverNotebook'])(
      'loses no note or setting through %s',
      async (actionName) => {
        const app = await launchWithFailedRead(pattern);

        await app.startup.getState()[actionName]();

        expect(listTreeTitles(app)).toEqual(ALL_TITLES);
        expect((await restartStores(app)).settings.getState().settings.backupsKept).toBe(20);
      },
    );

    test('does not let a restore replace the notes without a safety backup', async () => {
      const app = await launchWithFailedRead(pattern);

      await app.imports.getState().restoreBackup(getBackups(app)[0].fileName);

      expect(getBackups(app)).toContainEqual(
        expect.objectContaining({ isSafetyBackup: true, nodeCount: 3 }),
      );
    });
  },
);

test('recovery stops when fewer notes are readable than the user accepted', async () => {
  const app = await launchDamaged((values) => values.delete(TRAVEL_SHARD_KEY));
  app.device.conditions.beforeOperation = failOperations(/get\w+ shard/);

  await expect(app.startup.getState().recoverNotebook()).rejects.toThrow('fell from 2 to 0');
});

test('process death during recovery never makes a damaged database look intact', async () => {
  const runs = await injectFailures(
    'process death',
    () => launchDamaged((values) => values.delete(LAST_SHARD_KEY)),
    async (app) => {
      await app.startup.getState().recoverNotebook();
      await flushWrites(app);
    },
  );

  for (const { disk } of runs) {
    const app = await launchStores({ disk });
    expect([['unreadable'], ['ready', 'Travel']]).toContainEqual([
      app.startup.getState().status,
      ...listTreeTitles(app),
    ]);
  }
});

test.each(['backups', 'images'])(
  'intact notes open when the %s directory cannot be listed',
  async (name) => {
    const app = await launchWithFailedRead(new RegExp(`listFiles ${name}`));

    expect(listTreeTitles(app)).toEqual(ALL_TITLES);
  },
);

describe('a missing database', () => {
  test('starts recovery when backups exist', async () => {
    const app = await launchDamaged((values) => values.clear());

    expect(app.startup.getState().status).toBe('missing');
  });

  test('is not a fresh install while backups cannot be listed', async () => {
    const app = await launchStores({
      conditions: { beforeOperation: failOperations(/listFiles/) },
    });

    expect(app.startup.getState().status).toBe('unreadable');
  });

  test('can be restored from a backup', async () => {
    const app = await launchDamaged((values) => values.clear());

    await app.imports.getState().restoreBackup(getBackups(app)[0].fileName);

    expect(listTreeTitles(await restartStores(app))).toEqual(ALL_TITLES);
  });

  test('is not reported again after the user starts empty', async () => {
    const app = await launchDamaged((values) => values.clear());

    await app.startup.getState().recoverNotebook();

    expect((await restartStores(app)).startup.getState().status).toBe('ready');
  });
});
