import type { SecureStorage } from '../../apps/mobile/src/services/secure-storage.ts';

export const SECURE_KEY_PREFIX = 'secure/';

/** Keeps its values as properties of `values`; the preview passes `localStorage`. */
export function createFakeSecureStorage(values: Record<string, string> = {}): SecureStorage {
  return {
    getString: async (key) => values[SECURE_KEY_PREFIX + key] ?? null,
    setString: async (key, value) => void (values[SECURE_KEY_PREFIX + key] = value),
    remove: async (key) => void Reflect.deleteProperty(values, SECURE_KEY_PREFIX + key),
  };
}
