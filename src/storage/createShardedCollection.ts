import { forEachInSlices, type TimeSlicer } from '../domain/timeSlicer';
import type { Shard } from './databaseLayout';

// Android cannot read a value over about 2 MB, and a small shard keeps one edit cheap.
const TARGET_SHARD_LENGTH = 64_000;

/** Stores json under a key that was never used, and returns its shard id. */
type WriteShard = (json: string) => Promise<number>;

export interface ShardedCollection<Item> {
  getShards: () => readonly Shard<Item>[];
  stageRecords: (
    removedRecords: readonly Item[],
    savedRecords: readonly Item[],
    slicer: TimeSlicer,
  ) => Promise<void>;
  hasStagedRecords: () => boolean;
  /** Returns the next shard list. The collection is unchanged until confirmShards receives it. */
  writeStagedRecords: (writeShard: WriteShard, slicer: TimeSlicer) => Promise<ShardUpdate<Item>>;
  confirmShards: (update: ShardUpdate<Item>, slicer: TimeSlicer) => Promise<void>;
}

export interface ShardUpdate<Item> {
  readonly shards: readonly Shard<Item>[];
  readonly newShards: readonly Shard<Item>[];
  readonly replacedShards: ReadonlySet<Shard<Item>>;
}

async function writeShards<Item>(
  records: readonly Item[],
  writeShard: WriteShard,
  slicer: TimeSlicer,
): Promise<Shard<Item>[]> {
  const shards: Shard<Item>[] = [];
  let nextIndex = 0;
  while (nextIndex < records.length) {
    const startIndex = nextIndex;
    const jsonRecords: string[] = [];
    let characterCount = 0;
    for (; nextIndex < records.length && characterCount < TARGET_SHARD_LENGTH; nextIndex += 1) {
      const json = JSON.stringify(records[nextIndex]);
      jsonRecords.push(json);
      characterCount += json.length;
    }
    const id = await writeShard(`[${jsonRecords.join(',')}]`);
    shards.push({ id, characterCount, records: records.slice(startIndex, nextIndex) });
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return shards;
}

export function createShardedCollection<Item>(
  initialShards: readonly Shard<Item>[],
  getRecordKey: (record: Item) => string,
): ShardedCollection<Item> {
  let shards = initialShards;
  // Shards are indexed at the next write, which keeps that work out of the launch.
  let unindexedShards = initialShards;
  const shardsByRecordKey = new Map<string, Shard<Item>>();
  /** A null value marks a removal. */
  const stagedRecordsByKey = new Map<string, Item | null>();

  async function findAffectedShards(slicer: TimeSlicer): Promise<Set<Shard<Item>>> {
    for (const shard of unindexedShards) {
      for (const record of shard.records) shardsByRecordKey.set(getRecordKey(record), shard);
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
    unindexedShards = [];

    const affectedShards = new Set<Shard<Item>>();
    await forEachInSlices(stagedRecordsByKey.keys(), slicer, (key) => {
      const shard = shardsByRecordKey.get(key);
      if (shard !== undefined) affectedShards.add(shard);
    });
    // Every write leaves its remainder in the last shard. Rewriting it keeps small shards from accumulating.
    const lastShard = shards.at(-1);
    if (lastShard !== undefined && lastShard.characterCount < TARGET_SHARD_LENGTH / 2) {
      affectedShards.add(lastShard);
    }
    return affectedShards;
  }

  return {
    getShards: () => shards,
    hasStagedRecords: () => stagedRecordsByKey.size > 0,

    stageRecords: async (removedRecords, savedRecords, slicer) => {
      await forEachInSlices(removedRecords, slicer, (record) =>
        stagedRecordsByKey.set(getRecordKey(record), null),
      );
      await forEachInSlices(savedRecords, slicer, (record) =>
        stagedRecordsByKey.set(getRecordKey(record), record),
      );
    },

    writeStagedRecords: async (writeShard, slicer) => {
      const replacedShards = await findAffectedShards(slicer);
      const records: Item[] = [];
      for (const shard of replacedShards) {
        for (const record of shard.records) {
          if (!stagedRecordsByKey.has(getRecordKey(record))) records.push(record);
        }
        if (slicer.isSliceOver()) await slicer.yieldToUi();
      }
      await forEachInSlices(stagedRecordsByKey.values(), slicer, (record) => {
        if (record !== null) records.push(record);
      });

      const newShards = await writeShards(records, writeShard, slicer);
      const keptShards = shards.filter((shard) => !replacedShards.has(shard));
      return { shards: keptShards.concat(newShards), newShards, replacedShards };
    },

    confirmShards: async (update, slicer) => {
      shards = update.shards;
      unindexedShards = update.newShards;
      await forEachInSlices(stagedRecordsByKey.keys(), slicer, (key) =>
        shardsByRecordKey.delete(key),
      );
      stagedRecordsByKey.clear();
    },
  };
}
