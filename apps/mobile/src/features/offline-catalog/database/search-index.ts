import type { CandidateFilter, MedicationCandidate, MedicationIndex } from '@alpha-gal/domain';

import { PREFIX_END_SQL, type SelectRows } from './select-rows.ts';

/** The values of the server's index, so that both suggest the same corrections. */
const MAX_SIMILAR_WORD_COUNT = 24;
const MIN_SIMILARITY = 0.3;

/** Selects the distinct trigrams of each `word` of `wordQuery`, padded as PostgreSQL's pg_trgm pads them. */
export function getTrigramsSql(wordQuery: string): string {
  return `
    with recursive suffixes (word, suffix) as (
      select word, '  ' || word || ' ' from (${wordQuery})
      union all
      select word, substr(suffix, 2) from suffixes where length(suffix) > 3
    )
    select distinct word, substr(suffix, 1, 3) as trigram from suffixes
  `;
}

export function createSearchIndex(selectRows: SelectRows): Omit<MedicationIndex, 'findByCodes'> {
  return {
    findWordsByPrefix: (prefix, limit) =>
      selectRows(
        `select word, product_count as productCount from words
         where word >= $prefix and word < $prefix || ${PREFIX_END_SQL}
         order by word = $prefix desc, score desc, word
         limit $limit`,
        { $prefix: prefix, $limit: limit },
      ),

    findSimilarWords: (word) =>
      selectRows(
        `with typed as materialized (${getTrigramsSql('select $word as word')})
         select word, product_count as productCount
         from (
           select word,
             1.0 * shared_count / (trigram_count + (select count(*) from typed) - shared_count) as similarity
           from (
             -- Thousands of words share the trigram of the first letter, so it is compared and not looked up.
             select indexed.word, trigram_count,
               count(*) + (substr(indexed.word, 1, 1) = substr($word, 1, 1)) as shared_count
             from typed cross join word_trigrams as indexed using (trigram)
             where trigram not like '  _'
             group by indexed.word
           )
           where similarity >= ${MIN_SIMILARITY}
         ) cross join words using (word)
         order by similarity desc, word
         limit ${MAX_SIMILAR_WORD_COUNT}`,
        { $word: word },
      ),

    findCandidates: (filter, limit) => findCandidates(selectRows, filter, limit),
  };
}

/** Reads each word's postings in score order, so a common word costs no more than a rare one. */
function findCandidates(
  selectRows: SelectRows,
  { exactNames, selectiveWords, otherWordGroups, numbers }: CandidateFilter,
  limit: number,
): Promise<MedicationCandidate[]> {
  const conditions = [
    ...numbers.map((_number, index) => `instr(numbers, $number${index})`),
    ...otherWordGroups.map(
      (_group, index) =>
        `exists (select 1 from json_each(word_weights) where key in (select value from json_each($group${index})))`,
    ),
  ];
  const matchesFilter = ['true', ...conditions].join(' and ');
  const postingMatchesFilter =
    conditions.length > 0
      ? `(select ${matchesFilter} from candidates where number = candidate_number)`
      : 'true';

  return selectRows(
    `with exact_matches as (
       select number, product_number, search_name, score, true as is_exact from candidates
       where search_name in (select value from json_each($exactNames)) and ${matchesFilter}
     ), best_postings as (
       -- SQLite has no lateral join, so each word's best postings pass through a JSON object.
       select cast(posting.key as integer) as number, max(posting.value) as score
       from json_each($selectiveWords) as selective, json_each((
         select json_group_object(cast(candidate_number as text), score) from (
           select candidate_number, score from postings
           where word = selective.value and ${postingMatchesFilter}
           order by score desc, candidate_number
           limit $limit
         )
       )) as posting
       group by 1
       order by 2 desc, 1
       limit $limit
     ), best as (
       select * from exact_matches
       union all
       select number, product_number, search_name, best_postings.score, false
       from best_postings cross join candidates using (number)
       where search_name not in (select value from json_each($exactNames))
       order by is_exact desc, score desc, number
       limit $limit
     )
     select source_id as id, cast(formulation_number as text) as formulationId, search_name as searchName, score
     from best cross join products on products.number = product_number`,
    {
      $exactNames: JSON.stringify(exactNames),
      $selectiveWords: JSON.stringify(selectiveWords),
      $limit: limit,
      ...Object.fromEntries(numbers.map((number, index) => [`$number${index}`, JSON.stringify(number)])),
      ...Object.fromEntries(otherWordGroups.map((group, index) => [`$group${index}`, JSON.stringify(group)])),
    },
  );
}
