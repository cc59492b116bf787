import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../services/key-value-storage.ts';
import { createPrivateDirectory } from './private-directory.ts';

export function createKeyValueStorage(): KeyValueStorage {
  let mmkv: MMKV | undefined;
  // Opened during the first render, so that a failure reaches the error boundary and its emergency steps.
  const getMmkv = (): MMKV => (mmkv ??= openMmkv());
  return {
    getString: (key) => getMmkv().getString(key),
    setString: (key, value) => getMmkv().set(key, value),
    remove: (key) => void getMmkv().remove(key),
    getAllKeys: () => getMmkv().getAllKeys(),
  };
}

function openMmkv(): MMKV {
  return createMMKV({
    id: 'records',
    path: decodeURI(createPrivateDirectory('records').uri).replace('file://', ''),
    // By default, MMKV discards the whole file when its checksum fails.
    recoveryStrategy: 'recover-on-error',
  });
}
