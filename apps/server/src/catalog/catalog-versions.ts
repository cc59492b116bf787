import type { Database } from '../database/connection.ts';

export async function isVersionStored(database: Database, name: string, version: string): Promise<boolean> {
  const stored = await database
    .selectFrom('catalogVersions')
    .select('version')
    .where('name', '=', name)
    .executeTakeFirst();
  return stored?.version === version;
}

export async function storeVersion(database: Database, name: string, version: string): Promise<void> {
  await database
    .insertInto('catalogVersions')
    .values({ name, version })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ version }))
    .execute();
}
