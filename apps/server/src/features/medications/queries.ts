import type { MedicationDetail, MedicationSearchResponse, MedicationSearchResult } from '@alpha-gal/api';
import { findMedications } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { createSearchIndex } from './search-index.ts';

const PAGE_SIZE = 20;

export async function searchMedications(
  database: Database,
  term: string,
  offset: number,
): Promise<MedicationSearchResponse> {
  const [{ candidates, correctedTerm, isStrengthIgnored }, { productCount }] = await Promise.all([
    findMedications(term, createSearchIndex(database)),
    database.selectFrom('medicationStatistics').select('productCount').executeTakeFirstOrThrow(),
  ]);
  const endOffset = offset + PAGE_SIZE;
  return {
    results: await getSearchResults(
      database,
      candidates.slice(offset, endOffset).map(({ id }) => id),
    ),
    nextOffset: endOffset < candidates.length ? endOffset : null,
    correctedTerm,
    isStrengthIgnored,
    catalogProductCount: productCount,
  };
}

function getSearchResults(database: Database, ids: string[]): Promise<MedicationSearchResult[]> {
  return database
    .selectFrom('medications')
    .select([
      'record',
      'ingredientList',
      sql<number>`(
        select count(distinct lower(labeler))::integer from medications as equivalent
        where equivalent.formulation_id = medications.formulation_id
      )`.as('labelerCount'),
    ])
    .where(sql<boolean>`id = any(${ids})`)
    .orderBy(sql`array_position(${ids}::text[], id)`)
    .execute();
}

export async function findMedicationDetail(
  database: Database,
  id: string,
): Promise<MedicationDetail | undefined> {
  const medication = await database
    .selectFrom('medications')
    .select(['record', 'ingredientList', 'formulationId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!medication) return undefined;

  const equivalents = await database
    .selectFrom('medications')
    .select('record')
    .where('formulationId', '=', medication.formulationId)
    .orderBy(sql`lower(labeler)`)
    .orderBy('id')
    .execute();
  return { ...medication, equivalentProducts: equivalents.map(({ record }) => record) };
}
