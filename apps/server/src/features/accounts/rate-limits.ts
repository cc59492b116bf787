import { sql } from 'kysely';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { computeKeyedHash } from './keyed-hash.ts';

export type RateLimit = {
  /** Identifies the counter, and completes the message "The limit of 5 …". */
  name: string;
  maxCount: number;
  windowMinutes: number;
};

/** Counts a request by `subject` across all server instances, and refuses with 429 beyond `limit`. */
export async function countRequest(
  { database, clock, authSecret }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const currentDate = clock.getCurrentDate();
  const isCurrent = sql`rate_limit_counters.expires_at > ${currentDate}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimitCounters')
    .values({
      keyHash: computeKeyedHash(authSecret, limit.name, subject),
      requestCount: 1,
      expiresAt: new Date(currentDate.getTime() + limit.windowMinutes * 60_000),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isCurrent} then rate_limit_counters.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isCurrent} then rate_limit_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (requestCount <= limit.maxCount) return;

  const retrySeconds = Math.ceil((expiresAt.getTime() - currentDate.getTime()) / 1000);
  throw new ApiError(
    429,
    'rate_limited',
    `The limit of ${limit.maxCount} ${limit.name} is reached; retry in ${retrySeconds} seconds`,
    { 'retry-after': String(retrySeconds) },
  );
}

/** Takes back the count of a request that failed through no fault of its sender. */
export async function refundRequest(
  { database, authSecret }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimitCounters')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('keyHash', '=', computeKeyedHash(authSecret, limit.name, subject))
    .execute();
}
