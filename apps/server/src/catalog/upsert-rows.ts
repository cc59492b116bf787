import { mapKeys, snakeCase } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import { CURATED_SOURCE } from './types.ts';

/**
 * Inserts or updates whole rows by `id`; only a curated row replaces a curated row. The rows travel
 * as one JSON parameter, which is several times faster than one parameter per value.
 */
export async function upsertRows(
  database: Database,
  tableName: string,
  rows: { id: string; source: string }[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columnNames = new Map(Object.keys(firstRow).map((key) => [key, snakeCase(key)]));
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_value, key) => columnNames.get(key) ?? key)));
  const table = sql.table(tableName);
  const assignments = [...columnNames.values()].map(
    (name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`,
  );
  await sql`
    insert into ${table} select * from json_populate_recordset(null::${table}, ${json})
    on conflict (id) do update set ${sql.join(assignments)}
    where ${table}.source <> ${CURATED_SOURCE} or excluded.source = ${CURATED_SOURCE}
  `.execute(database);
}
