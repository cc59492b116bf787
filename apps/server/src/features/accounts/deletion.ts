import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { User } from '@alpha-gal/api';

import type { ServerDependencies } from '../../dependencies.ts';
import { computeKeyedHash } from './keyed-hash.ts';

/** Holds every file that the user uploads, and is removed with the account. */
export function getUserMediaDirectory(mediaDirectory: string, userId: string): string {
  return path.join(mediaDirectory, userId);
}

/** Deletes the user and, by cascade, every row that it owns. `removePendingMedia` then removes its files. */
export async function deleteAccount({ database, authSecret }: ServerDependencies, user: User): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await transaction
      .deleteFrom('signInCodes')
      .where('emailHash', '=', computeKeyedHash(authSecret, user.email))
      .execute();
    // Files cannot join the transaction, so their removal is recorded in it and survives a crash.
    await transaction
      .insertInto('pendingMediaRemovals')
      .values({ userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removePendingMedia({ database, mediaDirectory }: ServerDependencies): Promise<void> {
  for (const { userId } of await database.selectFrom('pendingMediaRemovals').select('userId').execute()) {
    await rm(getUserMediaDirectory(mediaDirectory, userId), { recursive: true, force: true });
    await database.deleteFrom('pendingMediaRemovals').where('userId', '=', userId).execute();
  }
}
