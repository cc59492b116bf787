import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/backup-exclusion. */
type BackupExclusionModule = { excludeFromBackup(directoryUri: string): boolean };

/**
 * Creates a persistent directory, if it is absent, that no backup includes. On Android, `allowBackup: false`
 * turns off cloud backup, and the rules of expo-secure-store's plugin leave files out of a device transfer.
 */
export function createPrivateDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') excludeFromBackup(directory.uri);
  return directory;
}

function excludeFromBackup(directoryUri: string): void {
  const isExcluded =
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directoryUri);
  // The app must still start, since it holds the emergency screen. The next launch tries again.
  if (!isExcluded) console.warn(`Could not exclude ${directoryUri} from backup`);
}
