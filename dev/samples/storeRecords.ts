import type { NotebookRecords } from '../../src/domain/notebookRecords';
import { createAppStores, type AppStores } from '../../src/stores/createAppStores';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { FakeDisk } from '../fakes/FakeDisk';

/** Writes records to disk through the app's own stores, and returns those for further set-up. */
export async function storeRecords(disk: FakeDisk, records: NotebookRecords): Promise<AppStores> {
  const stores = createAppStores({
    ...createFakeDevice(disk).services,
    // Tests call this under a fake clock, so it must not wait for a timer.
    taskScheduler: { waitForIdle: () => Promise.resolve() },
  });
  await stores.startup.getState().loadApp();
  stores.tree.getState().applyChange({ saved: records });
  await stores.writeQueue.flushPendingWrites();
  return stores;
}
