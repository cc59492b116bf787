import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

type BackupExclusionModule = { excludeFromBackup(directoryUri: string): boolean };

/** Keeps a directory out of iCloud. On Android, `allowBackup: false` covers the whole app. */
export function excludeFromBackup(directoryUri: string): void {
  if (Platform.OS !== 'ios') return;
  const isExcluded =
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directoryUri);
  // The app must still start, since it holds the emergency screen. The next launch tries again.
  if (!isExcluded) console.warn(`Could not exclude ${directoryUri} from backup`);
}
