import { buildRecords } from '../../dev/samples/buildRecords';
import { WRITE_RETRY_DELAY_MS } from '../../src/storage/createWriteQueue';
import { readStoredNodes } from '../support/readStoredNodes';
import { failOperations, FAILURE_MODES, injectFailures } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
} from '../support/stores/launchStores';
import { addNote } from '../support/stores/storeActions';
import {
  listBannerTitles,
  listDeletedBranches,
  listRows,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

// Each note fills a shard of its own.
const BODY = 'a'.repeat(70_000);
const NOTES = [
  { title: 'Milk', body: BODY, keywords: ['food'] },
  { title: 'Eggs', body: BODY },
];

function summarizeState(app) {
  return {
    status: app.startup.getState().status,
    notes: listRows(app).map(({ title, keywordNames }) => [title, ...keywordNames]),
    deletedTitles: listDeletedBranches(app).map(({ rootNode }) => rootNode.title),
  };
}

describe.each([
  ['the first commit', undefined],
  ['a commit to every collection', NOTES],
])('%s', (_name, notes) => {
  let oldState;
  let newState;

  async function launchWithChanges() {
    const app = await launchStores({ notes });
    app.tree.getState().applyChange({
      saved: buildRecords([{ title: 'Tea', body: BODY, keywords: ['drink'] }, { title: 'Jam' }]),
    });
    await app.branchActions.deleteBranches([notes ? 'Milk' : 'Jam']);
    return app;
  }

  beforeEach(async () => {
    oldState = summarizeState(await launchStores({ notes }));
    newState = summarizeState(await launchWithChanges());
  });

  test.each(FAILURE_MODES)(
    '%s at any write leaves the old state or the new',
    async (failureMode) => {
      for (const { disk } of await injectFailures(failureMode, launchWithChanges, flushWrites)) {
        expect([oldState, newState]).toContainEqual(summarizeState(await launchStores({ disk })));
      }
    },
  );

  test.each(FAILURE_MODES)(
    '%s just after any write has landed leaves the old state or the new',
    async (failureMode) => {
      async function commitWithLateFailures(app) {
        const { disk, conditions } = app.device;
        app.services.keyValueStore.setItem = async (key, value) => {
          disk.valuesByKey.set(key, value);
          conditions.beforeOperation('setItem', key);
        };
        await flushWrites(app);
        // The retry must not remove shards that a manifest reported as failed refers to.
        await flushWrites(app);
      }

      for (const { disk } of await injectFailures(
        failureMode,
        launchWithChanges,
        commitWithLateFailures,
      )) {
        expect([oldState, newState]).toContainEqual(summarizeState(await launchStores({ disk })));
      }
    },
  );

  test('a retry after a failure at any write stores the new state', async () => {
    for (const { app } of await injectFailures(
      'a lasting failure',
      launchWithChanges,
      flushWrites,
    )) {
      expect(summarizeState(await restartStores(app))).toEqual(newState);
    }
  });
});

test.each([
  ['after the debounce delay', () => jest.advanceTimersByTimeAsync(250)],
  ['at once on backgrounding', (device) => device.setLifecycleState('background')],
])('a change is stored %s', async (_name, triggerWrite) => {
  const app = await launchStores();
  addNote(app, 'Milk');

  await triggerWrite(app.device);
  await new Promise(setImmediate);

  expect(await readStoredNodes(app.device)).toMatchObject([{ title: 'Milk' }]);
});

test('a change made during a commit is stored by the next one', async () => {
  const app = await launchStores({ notes: NOTES });
  addNote(app, 'Tea');
  app.device.conditions.beforeOperation = jest
    .fn()
    .mockImplementationOnce(() => addNote(app, 'Jam'));

  await flushWrites(app);

  expect(listTreeTitles(await restartStores(app))).toEqual(['Milk', 'Eggs', 'Tea', 'Jam']);
});

describe('a failed save', () => {
  async function launchWithFailedSave(conditions) {
    const app = await launchStores({ conditions });
    addNote(app, 'Milk');
    await flushWrites(app);
    return app;
  }

  test.each([
    ['Storage is full', { isStorageFull: true }],
    ['Couldn’t save', { beforeOperation: failOperations(/setItem/) }],
  ])('shows the banner "%s" and keeps the note in memory', async (title, conditions) => {
    const app = await launchWithFailedSave(conditions);

    expect(listBannerTitles(app)).toEqual([title]);
    expect(listTreeTitles(app)).toEqual(['Milk']);
  });

  test.each([
    ['automatically', () => jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS)],
    ['from the banner', (app) => app.banners.getState().banners[0].onRetry()],
  ])('is retried %s', async (_name, retrySave) => {
    const app = await launchWithFailedSave({ isStorageFull: true });
    app.device.conditions.isStorageFull = false;

    await retrySave(app);
    await new Promise(setImmediate);

    expect(await readStoredNodes(app.device)).toMatchObject([{ title: 'Milk' }]);
    expect(listBannerTitles(app)).toEqual([]);
  });
});
