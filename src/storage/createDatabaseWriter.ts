import type { NotebookChange } from '../domain/notebook';
import type { TimeSlicer } from '../domain/timeSlicer';
import { MAX_KEYS_PER_CALL, type KeyValueStore } from '../services/KeyValueStore';
import { createShardedCollection, type ShardUpdate } from './createShardedCollection';
import {
  COLLECTION_NAMES,
  FORMAT_VERSION,
  formatShardKey,
  MANIFEST_KEY,
  mapCollections,
  type CollectionName,
  type Manifest,
  type RecordOf,
} from './databaseLayout';
import type { DatabaseContents } from './readDatabase';

const RECORD_KEY_GETTERS: { [Name in CollectionName]: (record: RecordOf<Name>) => string } = {
  nodes: (node) => node.id,
  keywords: (keyword) => keyword.id,
  nodeKeywords: (link) => JSON.stringify([link.nodeId, link.keywordId]),
  deletedBranches: (entry) => `${entry.branchId}/${entry.node.id}`,
};

export interface DatabaseWriter {
  addChange: (change: NotebookChange) => void;
  hasUncommittedChanges: () => boolean;
  /** Stores all added changes atomically. Calls must not overlap; after a failure, call it again. */
  commitChanges: (slicer: TimeSlicer) => Promise<void>;
}

export function createDatabaseWriter(
  keyValueStore: KeyValueStore,
  contents: DatabaseContents,
): DatabaseWriter {
  const collections = mapCollections((name) =>
    createShardedCollection(
      contents.shards[name],
      RECORD_KEY_GETTERS[name] as (record: unknown) => string,
    ),
  );
  const uncommittedChanges: NotebookChange[] = [];
  let isDatabaseAbsent = contents.status === 'absent';
  let { lastShardId } = contents;

  const listedShardIds = new Set(
    COLLECTION_NAMES.flatMap((name) => contents.shards[name].map((shard) => shard.id)),
  );
  /** Keys that are safe to remove once all uncommitted changes are stored. */
  let obsoleteKeys = contents.existingAddresses
    .filter((address) => !listedShardIds.has(address.shardId))
    .map(formatShardKey);

  async function removeKeys(keys: readonly string[]): Promise<void> {
    try {
      for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_KEYS_PER_CALL) {
        await keyValueStore.removeMany(keys.slice(startIndex, startIndex + MAX_KEYS_PER_CALL));
      }
    } catch {
      // No data is at risk, so the removal is retried after the next commit instead of reported.
      obsoleteKeys = obsoleteKeys.concat(keys);
    }
  }

  function writeManifest(
    updates: ReadonlyMap<CollectionName, ShardUpdate<unknown>>,
  ): Promise<void> {
    const manifest: Manifest = {
      version: FORMAT_VERSION,
      shardIds: mapCollections((name) =>
        (updates.get(name)?.shards ?? collections[name].getShards()).map((shard) => shard.id),
      ),
    };
    return keyValueStore.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  async function writeChangedShards(
    changes: readonly NotebookChange[],
    slicer: TimeSlicer,
  ): Promise<{ updates: Map<CollectionName, ShardUpdate<unknown>>; newKeys: string[] }> {
    const updates = new Map<CollectionName, ShardUpdate<unknown>>();
    const newKeys: string[] = [];

    async function writeShard(collectionName: CollectionName, json: string): Promise<number> {
      lastShardId += 1;
      const key = formatShardKey({ collectionName, shardId: lastShardId });
      newKeys.push(key);
      await keyValueStore.setItem(key, json);
      return lastShardId;
    }

    try {
      for (const name of COLLECTION_NAMES) {
        const collection = collections[name];
        for (const { removed, saved } of changes) {
          await collection.stageRecords(removed?.[name] ?? [], saved?.[name] ?? [], slicer);
        }
        if (collection.hasStagedRecords()) {
          updates.set(
            name,
            await collection.writeStagedRecords((json) => writeShard(name, json), slicer),
          );
        }
      }
      return { updates, newKeys };
    } catch (error) {
      await removeKeys(newKeys);
      throw error;
    }
  }

  async function writeChanges(
    changes: readonly NotebookChange[],
    slicer: TimeSlicer,
  ): Promise<void> {
    if (isDatabaseAbsent) {
      // With an empty manifest first, shards without a manifest always mean damage.
      await writeManifest(new Map());
      isDatabaseAbsent = false;
    }
    const { updates, newKeys } = await writeChangedShards(changes, slicer);
    try {
      await writeManifest(updates);
    } catch (error) {
      // The write may have taken effect despite the error, so its shards must outlast this call.
      obsoleteKeys = obsoleteKeys.concat(newKeys);
      throw error;
    }
    for (const [collectionName, update] of updates) {
      await collections[collectionName].confirmShards(update, slicer);
      for (const shard of update.replacedShards) {
        obsoleteKeys.push(formatShardKey({ collectionName, shardId: shard.id }));
      }
    }
  }

  return {
    addChange: (change) => uncommittedChanges.push(change),
    hasUncommittedChanges: () => uncommittedChanges.length > 0,
    commitChanges: async (slicer) => {
      const changes = [...uncommittedChanges];
      if (changes.length > 0) await writeChanges(changes, slicer);
      uncommittedChanges.splice(0, changes.length);
      await removeKeys(obsoleteKeys.splice(0));
    },
  };
}
