/** SQLite limits the number of bound parameters, and async-storage does not split a call. */
export const MAX_KEYS_PER_CALL = 500;

/** Calls may run concurrently. Android cannot read a value larger than about 2 MB. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  getAllKeys: () => Promise<string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}
