import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../database/connection.ts';
import { runCatalogTransaction, vacuumDatabase } from './catalog-transaction.ts';
import { CATALOG_SECTIONS } from './sections.ts';
import { markSnapshotOutdated } from './snapshot/publish-snapshot.ts';
import type { ImportOptions } from './types.ts';

/** Imports each source whose files are in `directory`, one transaction per source. */
export async function importCatalog(
  database: Database,
  directory: string,
  options: ImportOptions,
): Promise<void> {
  const fileNames = (await readdir(directory)).sort();
  const importers = CATALOG_SECTIONS.flatMap((section) => section.importers);
  const jobs = importers
    .map((importer) => ({
      importer,
      filePaths: fileNames
        .filter((name) => importer.fileNamePattern.test(name))
        .map((name) => path.join(directory, name)),
    }))
    .filter(({ filePaths }) => filePaths.length > 0);
  if (jobs.length === 0) {
    const expectedNames = importers.map(({ exampleFileName }) => exampleFileName).join(', ');
    throw new Error(`No catalog file in ${directory}; expected a name such as ${expectedNames}`);
  }

  for (const { importer, filePaths } of jobs) {
    try {
      const summary = await runCatalogTransaction(database, async (transaction) => {
        await markSnapshotOutdated(transaction);
        return importer.importFiles(transaction, filePaths, options);
      });
      options.reporter.reportSummary(importer.source, summary);
    } catch (error) {
      throw new Error(`Import of ${importer.source} failed and changed nothing`, { cause: error });
    }
  }
  await vacuumDatabase(database);
}
