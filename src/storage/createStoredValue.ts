import type { ZodType } from 'zod';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { WriteQueue } from './createWriteQueue';
import { readJsonValue } from './readJsonValue';

/** A small JSON value under a key of its own, outside the notebook's commits. */
export interface StoredValue<Value> {
  /** Resolves to null when the key is absent. Rejects when it cannot be read or is invalid. */
  readValue: () => Promise<Value | null>;
  /** Saving null removes the key. */
  saveValue: (value: Value | null) => void;
}

export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  writeQueue: WriteQueue,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  let latestValue: Value | null = null;

  function writeLatestValue(): Promise<void> {
    if (latestValue === null) return keyValueStore.removeMany([key]);
    return keyValueStore.setItem(key, JSON.stringify(latestValue));
  }

  return {
    readValue: () => readJsonValue(keyValueStore, key, schema),
    saveValue: (value) => {
      latestValue = value;
      writeQueue.scheduleWrite(writeLatestValue);
    },
  };
}
