import type { SecureStorage } from '../services/secure-storage.ts';

export function createSecureStorage(): SecureStorage {
  return {};
}
