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
    for (const address of batch)
      shards[address.collectionName].push(parseShard(address, jsonByKey[formatShardKey(address)]));
  }
  return shards;
}

async function readUndamagedShards(
  keyValueStore: KeyValueStore,
  existingAddresses: readonly ShardAddress[],
): Promise<ShardsByCollection> {
  const addresses = await readListedAddresses(keyValueStore).catch(() => existingAddresses);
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

/** Writes nothing. Rejects only when the store's keys cannot be listed. */
export async function readDatabase(keyValueStore: KeyValueStore): Promise<DatabaseContents> {
  const keys = await keyValueStore.getAllKeys();
  // Ids ascend with time, so without a manifest the newest copy of a record is read last.
  const existingAddresses = keys
    .flatMap((key) => parseShardKey(key) ?? [])
    .sort((left, right) => left.shardId - right.shardId);

  if (!keys.includes(MANIFEST_KEY) && existingAddresses.length === 0) {
    return { status: 'absent', shards: mapCollections(() => []), existingAddresses };
  }
  try {
    return { status: 'intact', shards: await readAllShards(keyValueStore), existingAddresses };
  } catch {
    return {
      status: 'damaged',
      shards: await readUndamagedShards(keyValueStore, existingAddresses),
      existingAddresses,
    };
  }
}

export function getStoredRecords({ shards }: DatabaseContents): StoredRecords {
  return mapCollections((name) => shards[name].flatMap((shard) => shard.records)) as StoredRecords;
}
