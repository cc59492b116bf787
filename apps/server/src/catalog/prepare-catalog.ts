import type { Database } from '../database/connection.ts';
import { runCatalogTransaction, vacuumDatabase } from './catalog-transaction.ts';
import { CATALOG_SECTIONS } from './sections.ts';
import type { CatalogSection } from './types.ts';

/** Refreshes each section whose curated records or rules have changed since it was stored. */
export async function prepareCatalog(database: Database): Promise<void> {
  let hasChanged = false;
  for (const section of CATALOG_SECTIONS) {
    const version = await section.getVersion();
    if (await isCurrent(database, section, version)) continue;
    hasChanged = true;
    await runCatalogTransaction(database, async (transaction) => {
      await section.refresh(transaction);
      await transaction
        .insertInto('catalogVersions')
        .values({ name: section.name, version })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ version }))
        .execute();
    });
  }
  if (hasChanged) await vacuumDatabase(database);
}

async function isCurrent(database: Database, section: CatalogSection, version: string): Promise<boolean> {
  const stored = await database
    .selectFrom('catalogVersions')
    .select('version')
    .where('name', '=', section.name)
    .executeTakeFirst();
  return stored?.version === version;
}
