import { Directory, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../services/key-value-storage.ts';
import { excludeFromBackup } from './backup-exclusion.ts';

export function createKeyValueStorage(): KeyValueStorage {
  const directory = new Directory(Paths.document, 'records');
  directory.create({ idempotent: true });
  excludeFromBackup(directory.uri);

  const mmkv = createMMKV({
    id: 'records',
    path: decodeURI(directory.uri).replace('file://', ''),
    // By default, MMKV discards the whole file when its checksum fails.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
