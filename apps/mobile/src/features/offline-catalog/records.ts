import { SNAPSHOT_FORMAT_VERSION, snapshotManifestSchema } from '@alpha-gal/api';
import { z } from 'zod';

import type { Sqlite } from '../../services/sqlite.ts';
import { defineSetting, type RootState } from '../../store/index.ts';
import type { InstalledSnapshot } from './database/offline-sources.ts';

/** Names the file in use. Writing it is the atomic step that replaces one snapshot with the next. */
export const installedSnapshot = defineSetting({
  name: 'offline-snapshot',
  label: 'your offline database',
  schema: snapshotManifestSchema.extend({ fileName: z.string() }),
});

/** Returns the installed snapshot if its file exists and this version of the app can read it. */
export function selectReadableSnapshot(state: RootState, sqlite: Sqlite): InstalledSnapshot | undefined {
  const snapshot = installedSnapshot.select(state);
  const isReadable =
    snapshot?.formatVersion === SNAPSHOT_FORMAT_VERSION && sqlite.listFiles().includes(snapshot.fileName);
  return isReadable ? snapshot : undefined;
}
