import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeDisk } from '../../dev/fakes/FakeDisk';
import { buildRecords } from '../../dev/samples/buildRecords';
import { storeRecords } from '../../dev/samples/storeRecords';
import { writeFileBytes } from '../../src/storage/writeFileBytes';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

/**
 * A fake device on which the app has not started yet. Its disk is a copy of `disk`, as after a
 * restart, or holds the given notes (with their image files), settings and password.
 */
export async function prepareDevice({
  disk: previousDisk,
  notes,
  settings,
  password,
  conditions,
} = {}) {
  const disk = createFakeDisk(previousDisk);
  if (notes || settings || password) {
    const records = buildRecords(notes ?? []);
    const stores = await storeRecords(disk, records);
    for (const { imagePath } of records.nodes) {
      if (imagePath !== null) writeFileBytes(stores.services.documentFiles, imagePath, JPEG_BYTES);
    }
    if (settings) stores.settings.getState().updateSettings(settings);
    if (password) await stores.lock.getState().setPassword(password);
    await stores.writeQueue.flushPendingWrites();
  }
  const device = createFakeDevice(disk);
  Object.assign(device.conditions, conditions);
  return device;
}
