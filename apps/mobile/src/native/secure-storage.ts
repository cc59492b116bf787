import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from '../services/secure-storage.ts';

export function createSecureStorage(): SecureStorage {
  // Readable while the phone is locked, so that a sync can finish; never restored to another phone.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getString: (key) => getItemAsync(key, options),
    setString: (key, value) => setItemAsync(key, value, options),
    remove: (key) => deleteItemAsync(key, options),
  };
}
