import type { NotebookRecords } from '../../src/domain/notebookRecords';
import { createAppStores, type AppStores } from '../../src/stores/createAppStores';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { FakeDisk } from '../fakes/FakeDisk';

/** Writes records to disk through the app's own stores, and returns those for further set-up. */
export async function storeRecords(disk: FakeDisk, records: NotebookRecords): Promise<AppStores> {
  const device = createFakeDevice(disk);
  // In the background, writes start at once and sliced work waits for no timer.
  device.setLifecycleState('background');
  const stores = createAppStores(device.services);
  await stores.startup.getState().loadApp();
  stores.tree.getState().applyChange({ saved: records });
  await stores.writeQueue.flushPendingWrites();
  return stores;
}
