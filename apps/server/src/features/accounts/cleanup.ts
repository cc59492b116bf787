import type { ServerDependencies } from '../../dependencies.ts';
import { removePendingMedia } from './deletion.ts';

/** Removes expired rows, and the files of deleted accounts. */
export async function runCleanup(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const tableName of ['sessions', 'signInCodes', 'rateLimitCounters'] as const)
    await database.deleteFrom(tableName).where('expiresAt', '<=', clock.getCurrentDate()).execute();
  await removePendingMedia(dependencies);
}
