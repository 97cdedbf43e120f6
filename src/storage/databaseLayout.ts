import { z } from 'zod';
import type { StoredRecords } from '../domain/notebook';

export const MANIFEST_KEY = 'manifest';
export const FORMAT_VERSION = 1;

export const COLLECTION_NAMES = ['nodes', 'keywords', 'nodeKeywords', 'deletedBranches'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordOf<Name extends CollectionName> = StoredRecords[Name][number];

export const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  shardIds: z.record(z.enum(COLLECTION_NAMES), z.array(z.number())),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface Shard<Item = unknown> {
  readonly id: number;
  readonly characterCount: number;
  readonly records: readonly Item[];
}

export type ShardsByCollection = Record<CollectionName, readonly Shard[]>;

export interface ShardAddress {
  readonly collectionName: CollectionName;
  readonly shardId: number;
}

export function formatShardKey({ collectionName, shardId }: ShardAddress): string {
  return `shard:${collectionName}:${shardId}`;
}

export function parseShardKey(key: string): ShardAddress | null {
  const [, name, id] = /^shard:(\w+):(\d+)$/.exec(key) ?? [];
  const collectionName = COLLECTION_NAMES.find((candidate) => candidate === name);
  return collectionName === undefined ? null : { collectionName, shardId: Number(id) };
}

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  return {
    nodes: getValue('nodes'),
    keywords: getValue('keywords'),
    nodeKeywords: getValue('nodeKeywords'),
    deletedBranches: getValue('deletedBranches'),
  };
}
