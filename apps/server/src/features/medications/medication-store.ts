import type {
  Alternative,
  MedicationDetail,
  MedicationSearchResult,
  MedicationStore,
} from '@alpha-gal/domain';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { createSearchIndex } from './search-index.ts';
import type { MedicationTables } from './tables.ts';

/** Some hand sanitizers share one formula with thousands of labels. */
export const MAX_EQUIVALENT_COUNT = 200;

export function createMedicationStore(database: Database): MedicationStore {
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
      const { rows } = await sql<MedicationSearchResult>`
        select record, ingredient_list, labeler_count
        from unnest(${ids}::text[]) with ordinality as selected (id, position)
        join medications using (id) join medication_summaries using (id)
        order by position
      `.execute(database);
      return rows;
    },

    async findSummaries(ids) {
      // The limit keeps each id an index look-up, in the order of `ids`; a hash join would read the whole table.
      const { rows } = await sql<MedicationTables['medicationSummaries']>`
        select summary, labeler_count
        from unnest(${ids}::text[]) with ordinality as selected (id, position)
        cross join lateral (select * from medication_summaries where id = selected.id limit 1) as summaries
        order by position
      `.execute(database);
      return rows.map(({ summary, labelerCount }) => Object.assign(summary, { labelerCount }));
    },

    findDetail: (id) => findDetail(database, id),
    findAlternatives: (id) => findAlternatives(database, id),
  };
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
    .selectFrom('medicationAlternatives')
    .innerJoin('medicationSummaries', 'id', 'medicationId')
    .select(['summary', 'labelerCount', 'labels'])
    .where('substitutionId', '=', medication.substitutionId)
    .where('formulationId', '<>', medication.formulationId)
    .execute();
  return rows.map(({ summary, labelerCount, labels }) => ({ ...summary, labelerCount, labels }));
}
