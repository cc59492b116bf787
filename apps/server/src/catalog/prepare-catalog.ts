import type { Database } from '../database/connection.ts';
import { runCatalogTransaction, vacuumDatabase } from './catalog-transaction.ts';
import { isVersionStored, storeVersion } from './catalog-versions.ts';
import { CATALOG_SECTIONS } from './sections.ts';
import { markSnapshotOutdated, publishSnapshot } from './snapshot/publish-snapshot.ts';

/** Brings the catalog and its offline snapshot up to date, before the API serves them. */
export async function prepareCatalog(database: Database): Promise<void> {
  await refreshSections(database);
  await publishSnapshot(database);
}

/** Refreshes each section whose curated records or rules have changed since it was stored. */
export async function refreshSections(database: Database): Promise<void> {
  let hasChanged = false;
  for (const section of CATALOG_SECTIONS) {
    const version = await section.getVersion();
    if (await isVersionStored(database, section.name, version)) continue;
    hasChanged = true;
    await runCatalogTransaction(database, async (transaction) => {
      await section.refresh(transaction);
      await storeVersion(transaction, section.name, version);
      await markSnapshotOutdated(transaction);
    });
  }
  if (hasChanged) await vacuumDatabase(database);
}
