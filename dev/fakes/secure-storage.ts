import type { SecureStorage } from '../../apps/mobile/src/services/secure-storage.ts';

export const SECURE_KEY_PREFIX = 'secure/';

export type FakeSecureStorage = SecureStorage;

/** Keeps its values as properties of `values`; the preview passes `localStorage`. */
export function createFakeSecureStorage(values: Record<string, string> = {}): FakeSecureStorage {
  return {
    getString: async (key) => values[SECURE_KEY_PREFIX + key] ?? null,
    setString: async (key, value) => void (values[SECURE_KEY_PREFIX + key] = value),
    remove: async (key) => void Reflect.deleteProperty(values, SECURE_KEY_PREFIX + key),
  };
}
