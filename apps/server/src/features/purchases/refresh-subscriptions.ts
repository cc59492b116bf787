import { sql } from 'kysely';

import type { ServerDependencies } from '../../dependencies.ts';
import { saveExpiry } from './subscriptions.ts';

/**
 * Picks up renewals and refunds: asks the store every 6 hours and right after an expiry, until the
 * stores' 60 days of billing retries have passed. Returns the number of checks that failed.
 */
export async function refreshSubscriptions({
  database,
  clock,
  purchaseVerifiers,
}: ServerDependencies): Promise<number> {
  const currentDate = clock.getCurrentDate();
  const dueSubscriptions = await database
    .selectFrom('subscriptions')
    .select(['store', 'id'])
    .where(sql<boolean>`expires_at + interval '60 days' > ${currentDate}`)
    .where(
      sql<boolean>`(checked_at + interval '6 hours' <= ${currentDate} or (checked_at < expires_at and expires_at <= ${currentDate}))`,
    )
    .execute();

  let failureCount = 0;
  for (const key of dueSubscriptions) {
    const verifier = purchaseVerifiers[key.store];
    if (!verifier) continue;
    try {
      const subscription = await verifier.findSubscription(key.id);
      await saveExpiry(database, key, subscription?.expiresAt ?? null, currentDate);
    } catch {
      failureCount += 1;
    }
  }
  return failureCount;
}
