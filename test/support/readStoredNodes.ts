import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeDisk } from '../../dev/fakes/FakeDisk';
import { getStoredRecords, readDatabase } from '../../src/storage/readDatabase';

/** The nodes that a restart at this moment would load. */
export async function readStoredNodes(device) {
  const { services } = createFakeDevice(createFakeDisk(device.disk));
  return getStoredRecords(await readDatabase(services.keyValueStore)).nodes;
}
