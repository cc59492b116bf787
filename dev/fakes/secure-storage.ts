import type { SecureStorage } from '../../apps/mobile/src/services/secure-storage.ts';

export type FakeSecureStorage = SecureStorage;

export function createFakeSecureStorage(): FakeSecureStorage {
  return {};
}
