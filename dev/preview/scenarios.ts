import { MANIFEST_KEY } from '../../src/storage/databaseLayout';
import { writeFileBytes } from '../../src/storage/writeFileBytes';
import type { AppStores } from '../../src/stores/createAppStores';
import type { FakeDisk } from '../fakes/FakeDisk';
import { buildRecords } from '../samples/buildRecords';
import { EDGE_CASE_NOTES } from '../samples/edgeCaseNotes';
import { SAMPLE_IMAGE_PATHS, SAMPLE_NOTES, SAMPLE_PASSWORD } from '../samples/sampleNotes';
import { storeRecords } from '../samples/storeRecords';
import { drawSamplePhoto } from './drawSamplePhoto';

async function storeSampleNotebook(disk: FakeDisk): Promise<AppStores> {
  const stores = await storeRecords(disk, buildRecords(SAMPLE_NOTES));
  for (const [index, imagePath] of SAMPLE_IMAGE_PATHS.entries()) {
    writeFileBytes(stores.services.documentFiles, imagePath, (await drawSamplePhoto(index)).bytes);
  }
  return stores;
}

/** What each value of the `scenario` query parameter writes to an empty disk. */
export const SCENARIOS: Readonly<Record<string, (disk: FakeDisk) => Promise<unknown>>> = {
  sample: storeSampleNotebook,
  locked: async (disk) => {
    const { lock } = await storeSampleNotebook(disk);
    await lock.getState().setPassword(SAMPLE_PASSWORD);
  },
  damaged: async (disk) => {
    const { backups } = await storeSampleNotebook(disk);
    await backups.getState().backUpIfDue();
    disk.valuesByKey.delete(MANIFEST_KEY);
  },
  'edge-cases': (disk) => storeRecords(disk, buildRecords(EDGE_CASE_NOTES)),
};
