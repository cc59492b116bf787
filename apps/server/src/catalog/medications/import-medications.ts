import type { MedicationRecord } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { replaceSource } from '../replace-source.ts';
import type { ImportOptions, ImportSummary, ReadResult } from '../types.ts';
import { rebuildSearchTables } from './rebuild-search-tables.ts';
import { writeMedications } from './write-medications.ts';

export const JSON_LINES_SOURCE = 'medications';
export const DAILYMED_SOURCE = 'dailymed';

export async function importMedications(
  database: Database,
  source: string,
  results: AsyncIterable<ReadResult<MedicationRecord>>,
  options: ImportOptions,
): Promise<ImportSummary> {
  const summary = await replaceSource(
    database,
    {
      tableName: 'medications',
      source,
      getId: (record) => record.sourceId,
      writeRecords: (records) =>
        writeMedications(
          database,
          records.map((record) => ({ source, record })),
        ),
    },
    results,
    options,
  );
  await removeSupersededRows(database);
  await rebuildSearchTables(database);
  return summary;
}

/** Where both sources hold a label, only the official one is kept, whichever was imported first. */
async function removeSupersededRows(database: Database): Promise<void> {
  // Two statements, because a join would be planned on the statistics from before the import.
  const { rows } = await sql<{ setId: string }>`
    select distinct record->>'setId' as set_id from medications where source = ${DAILYMED_SOURCE}
  `.execute(database);
  if (rows.length === 0) return;
  await sql`
    delete from medications
    where source = ${JSON_LINES_SOURCE} and record->>'setId' = any(${rows.map(({ setId }) => setId)})
  `.execute(database);
}
