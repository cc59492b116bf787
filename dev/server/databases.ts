import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import {
  connectDatabase,
  type Database,
  DEFAULT_DATABASE_URL,
} from '../../apps/server/src/database/connection.ts';

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export type TemporaryDatabase = AsyncDisposable & { name: string; url: string; drop(): Promise<void> };

export async function createDatabaseIfAbsent(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  await withMaintenanceDatabase(async (database) => {
    const { rows } = await sql`select 1 from pg_database where datname = ${name}`.execute(database);
    if (rows.length === 0) await sql`create database ${sql.id(name)}`.execute(database);
  });
}

/** Creates a database on the server of DATABASE_URL, whose own database it leaves alone. */
export async function createTemporaryDatabase(templateName = 'template1'): Promise<TemporaryDatabase> {
  const name = `alpha_gal_test_${randomBytes(6).toString('hex')}`;
  await withMaintenanceDatabase((database) =>
    sql`create database ${sql.id(name)} template ${sql.id(templateName)}`.execute(database),
  );
  const drop = (): Promise<void> =>
    withMaintenanceDatabase((database) => sql`drop database ${sql.id(name)} with (force)`.execute(database));
  return { name, url: getDatabaseUrl(name), drop, [Symbol.asyncDispose]: drop };
}

async function withMaintenanceDatabase(run: (database: Database) => Promise<unknown>): Promise<void> {
  const database = connectDatabase(getDatabaseUrl('postgres'));
  try {
    await run(database);
  } catch (error) {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `Could not use PostgreSQL at ${host}. Start it, or set DATABASE_URL to a server on which the user may create databases`,
      { cause: error },
    );
  } finally {
    await database.destroy();
  }
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}
