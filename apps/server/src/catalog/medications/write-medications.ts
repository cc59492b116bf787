import { hash } from 'node:crypto';

import {
  createSearchEntry,
  createSummary,
  getFormulationKey,
  getSubstitution,
  type MedicationRecord,
  resolveMedication,
} from '@alpha-gal/domain';

import type { Database } from '../../database/connection.ts';
import type { MedicationTables } from '../../features/medications/index.ts';
import { upsertRows } from '../upsert-rows.ts';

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
  const { wordWeights, ...searchEntry } = createSearchEntry(record, ingredientList);
  const summary = createSummary(record, ingredientList);
  const substitutionKey = getSubstitution(record).key;
  const drugNames = record.activeIngredientNames.map((name) => name.toLowerCase()).sort();
  return {
    id: record.sourceId,
    source,
    // With the substitution key, a formulation never spans two release types.
    formulationId: createId(`${getFormulationKey(record, ingredientList)} ${substitutionKey}`),
    substitutionId: substitutionKey === undefined ? null : createId(substitutionKey),
    drugId: createId(drugNames.join(';') || record.sourceId),
    digestId: createId(JSON.stringify(summary.digest)),
    isDiscontinued: record.isDiscontinued ?? false,
    ...searchEntry,
    words: [...wordWeights.keys()],
    wordWeights: [...wordWeights.values()],
    labeler: record.labeler,
    productNdc: summary.productNdc,
    summary,
    record,
    ingredientList,
  };
}

function createId(key: string): string {
  return hash('sha256', key, 'base64url').slice(0, 22);
}
