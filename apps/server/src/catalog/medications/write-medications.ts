import { hash } from 'node:crypto';

import {
  createSearchEntry,
  getFormulationKey,
  type MedicationRecord,
  resolveMedication,
} from '@alpha-gal/domain';

import type { Database } from '../../database/connection.ts';
import type { MedicationTables } from '../../features/medications/index.ts';
import { replaceSource } from '../replace-source.ts';
import type { ImportOptions, ImportSummary, ReadResult } from '../types.ts';
import { upsertRows } from '../upsert-rows.ts';
import { rebuildSearchTables } from './rebuild-search-tables.ts';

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
  await rebuildSearchTables(database);
  return summary;
}

export function writeMedications(
  database: Database,
  entries: { source: string; record: MedicationRecord }[],
): Promise<void> {
  return upsertRows(
    database,
    'medications',
    entries.map(({ source, record }) => createRow(source, record)),
  );
}

function createRow(source: string, record: MedicationRecord): MedicationTables['medications'] {
  const ingredientList = resolveMedication(record);
  return {
    id: record.sourceId,
    source,
    formulationId: hash('sha256', getFormulationKey(record, ingredientList), 'base64url').slice(0, 22),
    drugName:
      record.activeIngredientNames
        .map((name) => name.toLowerCase())
        .sort()
        .join(';') || record.sourceId,
    ...createSearchEntry(record, ingredientList),
    labeler: record.labeler,
    record,
    ingredientList,
  };
}
