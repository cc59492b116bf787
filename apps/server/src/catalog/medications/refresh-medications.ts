import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';
import type { MedicationRecord } from '@alpha-gal/domain';

import type { Database } from '../../database/connection.ts';
import { removeOtherRows } from '../replace-source.ts';
import { CURATED_SOURCE } from '../types.ts';
import { rebuildSearchTables } from './rebuild-search-tables.ts';
import { writeMedications } from './write-medications.ts';

const BATCH_SIZE = 500;

export async function refreshMedications(database: Database): Promise<void> {
  await removeOtherRows(
    database,
    'medications',
    CURATED_SOURCE,
    CURATED_MEDICATIONS.map(({ sourceId }) => sourceId),
  );
  await writeMedications(
    database,
    CURATED_MEDICATIONS.map((record) => ({ source: CURATED_SOURCE, record })),
  );
  await resolveImportedRecords(database);
  await rebuildSearchTables(database);
}

async function resolveImportedRecords(database: Database): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const rows = await selectImportedRows(database, lastId);
    await writeMedications(database, rows);
    lastId = rows.at(-1)?.record.sourceId;
  }
}

function selectImportedRows(
  database: Database,
  afterId: string,
): Promise<{ source: string; record: MedicationRecord }[]> {
  return database
    .selectFrom('medications')
    .select(['source', 'record'])
    .where('source', '<>', CURATED_SOURCE)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
}
