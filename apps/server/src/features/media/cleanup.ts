import { glob, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { ServerDependencies } from '../../dependencies.ts';
import { getIncomingDirectory, getMediaPath } from './paths.ts';

const UNUSED_MEDIA_LIFETIME_MS = 60 * 60_000;

type MediaStorage = Pick<ServerDependencies, 'database' | 'mediaDirectory'>;

/** Removes uploads that were never posted, and those that a crash interrupted. */
export async function removeAbandonedUploads(dependencies: ServerDependencies): Promise<void> {
  const { database, clock, mediaDirectory } = dependencies;
  const cutoffDate = new Date(clock.getCurrentDate().getTime() - UNUSED_MEDIA_LIFETIME_MS);
  const rows = await database
    .selectFrom('media')
    .leftJoin('posts', 'posts.mediaId', 'media.id')
    .select('media.id')
    .where('posts.id', 'is', null)
    .where('media.createdAt', '<', cutoffDate)
    .execute();
  for (const { id } of rows) await removeUnusedMedia(dependencies, id);

  const incomingDirectory = getIncomingDirectory(mediaDirectory);
  for await (const name of glob('*', { cwd: incomingDirectory })) {
    const directory = path.join(incomingDirectory, name);
    if ((await stat(directory)).mtime < cutoffDate) await rm(directory, { recursive: true, force: true });
  }
}

/** Removes a file that no post uses. If that fails, its row stays and `removeAbandonedUploads` retries. */
export async function removeUnusedMedia(
  { database, mediaDirectory }: MediaStorage,
  id: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const row = await transaction.deleteFrom('media').where('id', '=', id).returningAll().executeTakeFirst();
    if (row) await rm(getMediaPath(mediaDirectory, row), { force: true });
  });
}
