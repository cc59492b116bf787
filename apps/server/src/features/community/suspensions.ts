import type { Member } from '@alpha-gal/api';

import type { Database } from '../../database/connection.ts';

/** Suspends the user or ends the suspension, and returns whether the user exists. */
export function setSuspension(database: Database, userId: string, isSuspended: boolean): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user) return false;

    await transaction.deleteFrom('suspensions').where('userId', '=', userId).execute();
    if (isSuspended) await transaction.insertInto('suspensions').values({ userId }).execute();
    await updateRestaurantRatings(transaction, userId);
    return true;
  });
}

export function listSuspendedMembers(database: Database): Promise<Member[]> {
  return database
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'suspensions.userId')
    .select(['id', 'displayName'])
    .orderBy('displayName')
    .execute();
}

/** Rewrites the user's reviews unchanged, which fires the trigger that computes each restaurant's rating. */
async function updateRestaurantRatings(transaction: Database, authorId: string): Promise<void> {
  await transaction
    .updateTable('posts')
    .set(({ ref }) => ({ body: ref('body') }))
    .where('authorId', '=', authorId)
    .where('restaurantId', 'is not', null)
    .execute();
}
