import type { CandidateFilter, MedicationCandidate, MedicationIndex } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

const MAX_WORD_COUNT = 24;
const MAX_CANDIDATE_COUNT = 300;

export function createSearchIndex(database: Database): MedicationIndex {
  const words = database.selectFrom('medicationWords').select(['word', 'productCount']).limit(MAX_WORD_COUNT);
  return {
    findWordsByPrefix: (prefix) =>
      words
        .where('word', '^@', prefix)
        .orderBy(sql`word = ${prefix}`, 'desc')
        .orderBy('score', 'desc')
        .orderBy('word')
        .execute(),

    findSimilarWords: (word) =>
      words
        .where(sql<boolean>`word % ${word}`)
        .orderBy(sql`similarity(word, ${word})`, 'desc')
        .execute(),

    findCandidates: (filter) => findCandidates(database, filter),

    findCandidatesByNdc: (ndcPrefixes) =>
      database
        .selectFrom('medicationNdcs')
        .innerJoin('medications', 'id', 'medicationId')
        .select(['id', 'formulationId', 'searchName', 'prominence as score'])
        .distinct()
        .where((builder) => builder.or(ndcPrefixes.map((prefix) => builder('paddedNdc', '^@', prefix))))
        .orderBy('id')
        .limit(MAX_CANDIDATE_COUNT)
        .execute(),
  };
}

/** Reads each word's postings in score order, so a common word costs no more than a rare one. */
async function findCandidates(database: Database, filter: CandidateFilter): Promise<MedicationCandidate[]> {
  const matchesFilter = sql.join(
    [
      sql`candidate.numbers @> ${filter.numbers}::text[]`,
      ...filter.otherWordGroups.map((group) => sql`candidate.words && ${group}::text[]`),
    ],
    sql` and `,
  );
  const limitPerWord = Math.ceil(MAX_CANDIDATE_COUNT / Math.sqrt(filter.selectiveWords.length));

  const { rows } = await sql<MedicationCandidate>`
    (
      select id, formulation_id, search_name, score
      from medication_candidates as candidate
      where search_name = ${filter.searchName} and ${matchesFilter}
      order by score desc, number
      limit ${MAX_CANDIDATE_COUNT}
    )
    union all
    (
      select word_match.*
      from unnest(${filter.selectiveWords}::text[]) as selective (word)
      cross join lateral (
        select candidate.id, candidate.formulation_id, candidate.search_name, posting.score
        from medication_postings as posting
        cross join lateral (
          select * from medication_candidates where number = posting.candidate_number limit 1
        ) as candidate
        where posting.word = selective.word and ${matchesFilter}
        order by posting.score desc, posting.candidate_number
        limit ${limitPerWord}
      ) as word_match
      order by score desc, id
      limit ${MAX_CANDIDATE_COUNT}
    )
  `.execute(database);
  return rows;
}
