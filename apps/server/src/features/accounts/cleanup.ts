import type { FastifyBaseLogger, FastifyInstance } from 'fastify';

import type { ServerDependencies } from '../../dependencies.ts';
import { removePendingMedia } from './deletion.ts';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

export function scheduleCleanup(app: FastifyInstance, dependencies: ServerDependencies): void {
  const timer = setInterval(() => void runCleanup(dependencies, app.log), CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', () => clearInterval(timer));
}

/** Removes the files of deleted accounts, and expired rows. A failure is logged, and the next run retries. */
export async function runCleanup(dependencies: ServerDependencies, logger: FastifyBaseLogger): Promise<void> {
  const { database, clock } = dependencies;
  try {
    await removePendingMedia(dependencies);
    for (const tableName of ['sessions', 'signInCodes', 'rateLimitCounters'] as const)
      await database.deleteFrom(tableName).where('expiresAt', '<=', clock.getCurrentDate()).execute();
  } catch (error) {
    logger.error({ errorCode: (error as NodeJS.ErrnoException).code }, 'account cleanup failed');
  }
}
