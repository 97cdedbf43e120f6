import { MAX_KEYS_PER_CALL, type KeyValueStore } from '../../src/services/KeyValueStore';
import { callAsynchronously } from './callAsynchronously';
import { assertFreeSpace, type FakeConditions } from './FakeConditions';

// Half of what Android can read back.
const MAX_VALUE_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function assertValueSize(key: string, value: string): void {
  const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new Error(`the value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

export function createFakeKeyValueStore(
  valuesByKey: Map<string, string>,
  conditions: FakeConditions,
): KeyValueStore {
  function runOperation<Result>(
    operationName: string,
    keys: string[],
    computeResult: () => Result,
  ): Promise<Result> {
    return callAsynchronously(() => {
      if (keys.length > MAX_KEYS_PER_CALL) {
        throw new Error(
          `${operationName} received ${keys.length} keys, over the limit of ${MAX_KEYS_PER_CALL}`,
        );
      }
      conditions.beforeOperation(operationName, keys.join());
      return computeResult();
    });
  }

  return {
    getItem: (key) => runOperation('getItem', [key], () => valuesByKey.get(key) ?? null),
    getMany: (keys) =>
      runOperation('getMany', keys, () =>
        Object.fromEntries(keys.map((key) => [key, valuesByKey.get(key) ?? null])),
      ),
    getAllKeys: () => runOperation('getAllKeys', [], () => [...valuesByKey.keys()]),
    setItem: (key, value) =>
      runOperation('setItem', [key], () => {
        assertFreeSpace(conditions);
        assertValueSize(key, value);
        valuesByKey.set(key, value);
      }),
    removeMany: (keys) =>
      runOperation('removeMany', keys, () => keys.forEach((key) => valuesByKey.delete(key))),
  };
}
