import { once } from 'es-toolkit';
import { sql } from 'kysely';

const LOCK_WAIT_TIMEOUT_MS = 50_000;

/** Resolves once a client's query in this database waits for a lock. */
export async function waitForBlockedQuery(database) {
  const blockedQueries = sql`
    select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'
  `;
  await expect
    .poll(async () => (await blockedQueries.execute(database)).rows.length, { timeout: LOCK_WAIT_TIMEOUT_MS })
    .toBeGreaterThan(0);
}

/** Stops a write midway: locks `tableName`, calls `startWrite`, and returns once that write waits for the lock. */
export async function blockWrite(database, tableName, startWrite) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.table(tableName)} in exclusive mode`.execute(transaction);
  const release = once(() => transaction.rollback().execute());
  onTestFinished(release);
  const write = startWrite();
  await waitForBlockedQuery(database);
  return { write, release };
}
