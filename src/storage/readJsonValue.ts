import type { ZodType } from 'zod';
import type { KeyValueStore } from '../services/KeyValueStore';

/** Resolves to null when the key is absent. Rejects when it cannot be read or is invalid. */
export async function readJsonValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await keyValueStore.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}
