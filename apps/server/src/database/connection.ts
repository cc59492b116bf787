import { userInfo } from 'node:os';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { PreparingClient } from './preparing-client.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

/** Development and operator commands use this database when DATABASE_URL is not set. */
export const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/alpha_gal';

const CONNECTION_TIMEOUT_MS = 5000;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query of this API.
    options: '-c jit=off',
  });
  // The pool replaces a lost connection, and the affected query reports the failure. Without
  // these listeners, the loss would end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Like psql, connects as the operating system's user by default; pg reads only $USER, which can be unset. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function ignoreError(): void {}
