import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';

/** Runs `write` atomically, after any other process's catalog write. Readers are never blocked. */
export function runCatalogTransaction<Result>(
  database: Database,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('catalog'))`.execute(transaction);
    await sql`set local work_mem = '128MB'`.execute(transaction);
    return write(transaction);
  });
}

/** Updates the planner's statistics and the visibility map, on which index-only scans depend. */
export async function vacuumDatabase(database: Database): Promise<void> {
  await sql`vacuum (analyze, skip_locked)`.execute(database);
}
