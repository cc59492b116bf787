import type { PurchaseRequest, StoreName } from '@alpha-gal/api';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { StoreSubscription } from '../../purchase-verifier.ts';

/** Verifies a purchase, binds it to the user, and returns the user's new `premiumUntil`. */
export async function redeemPurchase(
  dependencies: ServerDependencies,
  userId: string,
  request: PurchaseRequest,
): Promise<Date | null> {
  const { database, clock } = dependencies;
  const { store } = request;
  const subscription = await verifyPurchase(dependencies, request);
  const currentDate = clock.getCurrentDate();
  if (!subscription.expiresAt || subscription.expiresAt <= currentDate) {
    await saveExpiry(database, { store, id: subscription.id }, subscription.expiresAt, currentDate);
    throw new ApiError(400, 'purchase_expired', 'The subscription is not active');
  }
  if (await isBoughtByAnotherUser(database, subscription, userId)) throw createConflictError();

  const { userId: ownerId } = await database
    .insertInto('subscriptions')
    .values({ store, id: subscription.id, userId, expiresAt: subscription.expiresAt, checkedAt: currentDate })
    // `do nothing` would return no row.
    .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet({ store }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  if (ownerId !== userId) throw createConflictError();

  if (subscription.replacedId)
    await saveExpiry(database, { store, id: subscription.replacedId }, null, currentDate);
  return saveExpiry(database, { store, id: subscription.id }, subscription.expiresAt, currentDate);
}

/** Updates a bound subscription and its owner, and returns the owner's `premiumUntil`. A null `expiresAt` ends it. */
export function saveExpiry(
  database: Database,
  key: { store: StoreName; id: string },
  expiresAt: Date | null,
  currentDate: Date,
): Promise<Date | null> {
  return database.transaction().execute(async (transaction) => {
    const subscription = await transaction
      .updateTable('subscriptions')
      .set({ expiresAt: expiresAt ?? sql`least(expires_at, ${currentDate})`, checkedAt: currentDate })
      .where('store', '=', key.store)
      .where('id', '=', key.id)
      .returning('userId')
      .executeTakeFirst();
    if (!subscription) return null;

    const { premiumUntil } = await transaction
      .updateTable('users')
      .set({ premiumUntil: sql`(select max(expires_at) from subscriptions where user_id = users.id)` })
      .where('id', '=', subscription.userId)
      .returning('premiumUntil')
      .executeTakeFirstOrThrow();
    return premiumUntil;
  });
}

async function verifyPurchase(
  { purchaseVerifiers }: ServerDependencies,
  { store, token }: PurchaseRequest,
): Promise<StoreSubscription> {
  const verifier = purchaseVerifiers[store];
  if (!verifier)
    throw new ApiError(503, 'store_unavailable', `The server has no credentials for store ${store}`);
  const subscription = await verifier.verifyPurchase(token).catch(() => {
    throw new ApiError(503, 'store_unavailable', `Store ${store} did not answer`);
  });
  if (!subscription)
    throw new ApiError(400, 'purchase_invalid', `Store ${store} knows no such Premium purchase`);
  return subscription;
}

/** The purchase of a deleted account is free for its buyer's next one. */
async function isBoughtByAnotherUser(
  database: Database,
  { buyerUserId }: StoreSubscription,
  userId: string,
): Promise<boolean> {
  if (buyerUserId === null || buyerUserId === userId) return false;
  const buyerId = z.uuid().safeParse(buyerUserId).data;
  return (
    buyerId !== undefined &&
    (await database.selectFrom('users').select('id').where('id', '=', buyerId).executeTakeFirst()) !==
      undefined
  );
}

function createConflictError(): ApiError {
  return new ApiError(409, 'purchase_in_use', 'The purchase belongs to another account');
}
