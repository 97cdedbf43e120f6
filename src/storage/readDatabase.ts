import type { StoredRecords } from '../domain/notebook';
import type { KeyValueStore } from '../services/KeyValueStore';
import {
  COLLECTION_NAMES,
  formatShardKey,
  MANIFEST_KEY,
  manifestSchema,
  mapCollections,
  parseShardKey,
  type Shard,
  type ShardAddress,
  type ShardsByCollection,
} from './databaseLayout';

const SHARDS_PER_READ = 32;

export interface DatabaseContents {
  /** When "damaged", `shards` holds whatever could still be read. */
  readonly status: 'intact' | 'absent' | 'damaged';
  readonly shards: ShardsByCollection;
  /** Every shard key in the store, including those left by an interrupted commit. */
  readonly existingAddresses: readonly ShardAddress[];
  /** Counts missing shards too: reusing a listed id would make a damaged database look intact. */
  readonly lastShardId: number;
}

// Records are not validated one by one: zod would take several times as long as the parse.
function parseShard(address: ShardAddress, json: string | null | undefined): Shard {
  const records: unknown = JSON.parse(json ?? 'null');
  if (typeof json !== 'string' || !Array.isArray(records)) {
    throw new Error(`key ${formatShardKey(address)} is missing or is not a JSON array`);
  }
  return { id: address.shardId, characterCount: json.length, records };
}

async function readListedAddresses(keyValueStore: KeyValueStore): Promise<ShardAddress[]> {
  const json = await keyValueStore.getItem(MANIFEST_KEY);
  const { shardIds } = manifestSchema.parse(JSON.parse(json ?? 'null'));
  return COLLECTION_NAMES.flatMap((collectionName) =>
    shardIds[collectionName].map((shardId) => ({ collectionName, shardId })),
  );
}

async function readAllShards(keyValueStore: KeyValueStore): Promise<ShardsByCollection> {
  const addresses = await readListedAddresses(keyValueStore);
  const shards = mapCollections<Shard[]>(() => []);
  for (let startIndex = 0; startIndex < addresses.length; startIndex += SHARDS_PER_READ) {
    const batch = addresses.slice(startIndex, startIndex + SHARDS_PER_READ);
    const jsonByKey = await keyValueStore.getMany(batch.map(formatShardKey));
    for (const address of batch) {
      shards[address.collectionName].push(parseShard(address, jsonByKey[formatShardKey(address)]));
    }
  }
  return shards;
}

async function readUndamagedShards(
  keyValueStore: KeyValueStore,
  addresses: readonly ShardAddress[],
): Promise<ShardsByCollection> {
  const shards = mapCollections<Shard[]>(() => []);
  for (const address of addresses) {
    try {
      shards[address.collectionName].push(
        parseShard(address, await keyValueStore.getItem(formatShardKey(address))),
      );
    } catch {
      // The "damaged" status already reports that shards are unreadable.
    }
  }
  return shards;
}

function getLastShardId(addresses: readonly ShardAddress[]): number {
  return addresses.reduce((lastId, { shardId }) => Math.max(lastId, shardId), 0);
}

/** Writes nothing. Rejects only when the store's keys cannot be listed. */
export async function readDatabase(keyValueStore: KeyValueStore): Promise<DatabaseContents> {
  const keys = await keyValueStore.getAllKeys();
  // Ids ascend with time, so without a manifest the newest copy of a record is read last.
  const existingAddresses = keys
    .flatMap((key) => parseShardKey(key) ?? [])
    .sort((left, right) => left.shardId - right.shardId);
  const inventory = { existingAddresses, lastShardId: getLastShardId(existingAddresses) };

  if (!keys.includes(MANIFEST_KEY) && existingAddresses.length === 0) {
    return { ...inventory, status: 'absent', shards: mapCollections(() => []) };
  }
  try {
    return { ...inventory, status: 'intact', shards: await readAllShards(keyValueStore) };
  } catch {
    const addresses = await readListedAddresses(keyValueStore).catch(() => existingAddresses);
    return {
      status: 'damaged',
      shards: await readUndamagedShards(keyValueStore, addresses),
      existingAddresses,
      lastShardId: getLastShardId(existingAddresses.concat(addresses)),
    };
  }
}

// Without a JIT, flatMap takes several times as long as this loop.
function concatenateRecords(shards: readonly Shard[]): unknown[] {
  const records: unknown[] = [];
  // The shard size bounds the argument count.
  for (const shard of shards) records.push(...shard.records);
  return records;
}

export function getStoredRecords({ shards }: DatabaseContents): StoredRecords {
  return mapCollections((name) => concatenateRecords(shards[name])) as StoredRecords;
}
