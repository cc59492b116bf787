import { medicationRecordSchema } from '@alpha-gal/api';
import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { readJsonLines } from '../read-json-lines.ts';
import { computeSectionVersion, RULES_DIRECTORY } from '../section-version.ts';
import type { CatalogSection, Importer } from '../types.ts';
import { DAILYMED_ADDRESSES, listDailyMedDownloads } from './dailymed/list-downloads.ts';
import { readDailyMed } from './dailymed/read-dailymed.ts';
import { rebuildSearchTables } from './rebuild-search-tables.ts';
import { refreshMedications } from './refresh-medications.ts';
import { importMedications } from './write-medications.ts';

const jsonLinesImporter: Importer = {
  source: 'medications',
  fileNamePattern: /^medications\.jsonl(\.gz)?$/i,
  exampleFileName: 'medications.jsonl',
  async importFiles(database, filePaths, options) {
    const results = readJsonLines(filePaths, medicationRecordSchema, options.reporter);
    const summary = await importMedications(database, jsonLinesImporter.source, results, options);
    await removeSupersededRows(database);
    return summary;
  },
};

const dailyMedImporter: Importer = {
  source: 'dailymed',
  fileNamePattern: /^(dm_spl_(release|\w+_update)_.+\.zip|rxnorm_mappings\.(zip|txt)|[^.].*\.xml)$/i,
  exampleFileName: 'dm_spl_release_human_rx_part1.zip',
  async importFiles(database, filePaths, options) {
    const results = readDailyMed(database, filePaths, options.reporter);
    const summary = await importMedications(database, dailyMedImporter.source, results, options);
    await removeSupersededRows(database);
    return summary;
  },
};

export const medicationSection: CatalogSection = {
  name: 'medications',
  importers: [jsonLinesImporter, dailyMedImporter],
  listDownloads: () => listDailyMedDownloads(DAILYMED_ADDRESSES),
  getVersion: () => computeSectionVersion(CURATED_MEDICATIONS, [RULES_DIRECTORY, import.meta.dirname]),
  refresh: refreshMedications,
};

/** Where both sources hold a label, only the official one is kept, whichever was imported first. */
async function removeSupersededRows(database: Database): Promise<void> {
  // Two statements, because a join would be planned on the statistics from before the import.
  const { rows } = await sql<{ setId: string }>`
    select distinct record->>'setId' as set_id from medications where source = ${dailyMedImporter.source}
  `.execute(database);
  if (rows.length === 0) return;
  const { numAffectedRows } = await sql`
    delete from medications
    where source = ${jsonLinesImporter.source} and record->>'setId' = any(${rows.map(({ setId }) => setId)})
  `.execute(database);
  if (numAffectedRows) await rebuildSearchTables(database);
}
