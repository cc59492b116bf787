import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage.ts';

export type FakeKeyValueStorage = KeyValueStorage & { isFull: boolean };

/** Keeps its values as properties of `values`; the preview passes `localStorage`. */
export function createFakeKeyValueStorage(values: Record<string, string> = {}): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    isFull: false,
    getString: (key) => values[key],
    setString(key, value) {
      if (storage.isFull) throw new Error(`Storage is full; cannot write ${key}`);
      values[key] = value;
    },
    remove: (key) => void Reflect.deleteProperty(values, key),
    getAllKeys: () => Object.keys(values),
  };
  return storage;
}
