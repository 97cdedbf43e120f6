import * as indexedDb from 'idb-keyval';
import type { FakeDisk } from '../fakes/FakeDisk';

/** A map that also writes each change to IndexedDB, under the key [mapName, key]. */
function createPersistentMap<Value>(
  database: indexedDb.UseStore,
  mapName: string,
  storedEntries: [string[], unknown][],
): Map<string, Value> {
  const map = new Map<string, Value>();
  for (const [[entryMapName, key = ''], value] of storedEntries) {
    if (entryMapName === mapName) map.set(key, value as Value);
  }
  const setInMemory = map.set.bind(map);
  const deleteInMemory = map.delete.bind(map);
  map.set = (key, value): typeof map => {
    void indexedDb.set([mapName, key], value, database);
    return setInMemory(key, value);
  };
  map.delete = (key): boolean => {
    void indexedDb.del([mapName, key], database);
    return deleteInMemory(key);
  };
  return map;
}

export interface BrowserDisk extends FakeDisk {
  readonly wasEmpty: boolean;
  eraseDisk: () => Promise<void>;
  waitForWrites: () => Promise<unknown>;
}

export async function openBrowserDisk(diskName: string): Promise<BrowserDisk> {
  const database = indexedDb.createStore(`fernfold-${diskName}`, 'disk');
  const storedEntries = await indexedDb.entries<string[], unknown>(database);
  return {
    valuesByKey: createPersistentMap(database, 'values', storedEntries),
    filesByUri: createPersistentMap(database, 'files', storedEntries),
    secretsByKey: createPersistentMap(database, 'secrets', storedEntries),
    wasEmpty: storedEntries.length === 0,
    // IndexedDB runs a read only after the writes that were started before it.
    waitForWrites: () => indexedDb.keys(database),
    eraseDisk: () => indexedDb.clear(database),
  };
}
