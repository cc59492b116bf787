import type { Alternative, MedicationDetail, MedicationStore } from '@alpha-gal/domain';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { createSearchIndex } from './search-index.ts';

/** Some hand sanitizers share one formula with thousands of labels. */
const MAX_EQUIVALENT_COUNT = 200;

export function createMedicationStore(database: Database): MedicationStore {
  const medications = database
    .selectFrom('medications')
    .innerJoin('medicationFormulations as formulation', 'formulation.id', 'formulationId')
    .select(['medications.id', 'labelerCount']);

  return {
    ...createSearchIndex(database),

    async countProducts() {
      const row = await database
        .selectFrom('medicationStatistics')
        .select('productCount')
        .executeTakeFirstOrThrow();
      return row.productCount;
    },

    async findSearchResults(ids) {
      const rows = await medications
        .select(['record', 'ingredientList'])
        .where(sql<boolean>`medications.id = any(${ids})`)
        .execute();
      return sortByIds(rows, ids);
    },

    async findSummaries(ids) {
      const rows = await medications
        .select('medications.summary')
        .where(sql<boolean>`medications.id = any(${ids})`)
        .execute();
      return sortByIds(rows, ids).map(({ summary, labelerCount }) => ({ ...summary, labelerCount }));
    },

    findDetail: (id) => findDetail(database, id),
    findAlternatives: (id) => findAlternatives(database, id),
  };
}

function sortByIds<Row extends { id: string }>(rows: Row[], ids: string[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

async function findDetail(database: Database, id: string): Promise<MedicationDetail | undefined> {
  const medication = await database
    .selectFrom('medications')
    .select(['record', 'ingredientList', 'formulationId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!medication) return undefined;

  const equivalents = await database
    .selectFrom('medications')
    .select(['id', 'record'])
    .where('formulationId', '=', medication.formulationId)
    .limit(MAX_EQUIVALENT_COUNT)
    .execute();
  const equivalentProducts = sortBy(equivalents, [({ record }) => record.labeler?.toLowerCase(), 'id']).map(
    ({ record }) => record,
  );
  return { ...medication, equivalentProducts };
}

async function findAlternatives(database: Database, id: string): Promise<Alternative[] | undefined> {
  const medication = await database
    .selectFrom('medications')
    .select(['formulationId', 'substitutionId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!medication) return undefined;
  if (medication.substitutionId === null) return [];

  const rows = await database
    .selectFrom('medicationFormulations')
    .select(['summary', 'labelerCount', 'labels'])
    .where('substitutionId', '=', medication.substitutionId)
    .where('id', '<>', medication.formulationId)
    .execute();
  return rows.map(({ summary, labelerCount, labels }) => ({ ...summary, labelerCount, labels }));
}
