import type { CandidateFilter, MedicationCandidate, MedicationIndex } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

const MAX_SIMILAR_WORD_COUNT = 24;

export function createSearchIndex(database: Database): MedicationIndex {
  const words = database.selectFrom('medicationWords').select(['word', 'productCount']);
  return {
    findWordsByPrefix: (prefix, limit) =>
      words
        .where('word', '^@', prefix)
        .orderBy(sql`word = ${prefix}`, 'desc')
        .orderBy('score', 'desc')
        .orderBy('word')
        .limit(limit)
        .execute(),

    findSimilarWords: (word) =>
      words
        .where(sql<boolean>`word % ${word}`)
        .orderBy(sql`similarity(word, ${word})`, 'desc')
        .limit(MAX_SIMILAR_WORD_COUNT)
        .execute(),

    findCandidates: (filter, limit) => findCandidates(database, filter, limit),

    findByCodes: (codes) =>
      database
        .selectFrom('medications')
        .select(['record', 'ingredientList', 'formulationId'])
        .where(
          sql<boolean>`id = any(array(select unnest(medication_ids) from medication_codes where code = any(${codes})))`,
        )
        .orderBy('id')
        .execute(),
  };
}

/** Reads each word's postings in score order, so a common word costs no more than a rare one. */
async function findCandidates(
  database: Database,
  filter: CandidateFilter,
  limit: number,
): Promise<MedicationCandidate[]> {
  const conditions = [
    ...(filter.numbers.length > 0 ? [sql`candidate.numbers @> ${filter.numbers}::text[]`] : []),
    // `= any` hashes a long group, where the overlap operator would compare every pair of words.
    ...filter.otherWordGroups.map(
      (group) =>
        sql`exists (select from (select unnest(candidate.words)) as entry (word) where word = any(${group}::text[]))`,
    ),
  ];
  const matchesFilter = sql.join([sql`true`, ...conditions], sql` and `);
  // A scalar subquery keeps the planner from replacing the ordered scan with a join of whole tables.
  const postingMatchesFilter =
    conditions.length > 0
      ? sql`(select ${matchesFilter} from medication_candidates as candidate where number = candidate_number)`
      : sql`true`;

  const { rows } = await sql<MedicationCandidate>`
    (
      select exact_match.*
      from unnest(${filter.exactNames}::text[]) as exact (name)
      cross join lateral (
        select id, formulation_id, search_name, score, number, true as is_exact
        from medication_candidates as candidate
        where search_name = exact.name and ${matchesFilter}
        order by score desc, number
        limit ${limit}
      ) as exact_match
    )
    union all
    (
      select id, formulation_id, search_name, best.score, number, false
      from (
        select candidate_number, max(score) as score
        from unnest(${filter.selectiveWords}::text[]) as selective (word)
        cross join lateral (
          select * from (
            select unnest(candidate_numbers) as candidate_number, unnest(scores) as score
            from medication_postings where word = selective.word
          ) as postings
          where ${postingMatchesFilter}
          limit ${limit}
        ) as posting
        group by candidate_number
        order by score desc, candidate_number
        limit ${limit}
      ) as best
      join medication_candidates on number = candidate_number
      where search_name <> all(${filter.exactNames}::text[])
    )
    order by is_exact desc, score desc, number
    limit ${limit}
  `.execute(database);
  return rows;
}
