import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

const MAX_ALTERNATIVE_COUNT = 300;

/** Derives the search tables from `medications`. It deletes rather than truncates, to keep readers unblocked. */
export async function rebuildSearchTables(database: Database): Promise<void> {
  await rebuildWordTables(database);
  await rebuildSummaries(database);
  await rebuildAlternatives(database);
  await sql`
    delete from medication_codes;
    insert into medication_codes select code, array_agg(id) from medications, unnest(codes) as code group by code order by code;

    delete from medication_statistics;
    insert into medication_statistics select count(*) from medications;
  `.execute(database);
}

async function rebuildWordTables(database: Database): Promise<void> {
  await sql`
    delete from medication_candidates;
    delete from medication_postings;
    delete from medication_words;

    -- A drug or formulation that many labelers sell is the one a user more likely holds.
    -- The number follows the tie-breaks of rankMedications.
    create temporary table ranked_medications as
    select (row_number() over (order by length(search_name), search_name, id))::integer as number, *
    from (
      select distinct on (formulation_id, search_name) *
      from (
        select id, source, formulation_id, drug_id, search_name, words, word_weights, numbers,
          prominence
            + round(12 * ln(count(*) over (partition by drug_id)))::integer
            + round(8 * ln(count(*) over (partition by formulation_id)))::integer as score
        from medications
      ) as scored
      order by formulation_id, search_name, source = 'curated' desc, id
    ) as representatives;

    insert into medication_candidates
    select number, id, formulation_id, search_name, words, numbers, score from ranked_medications order by drug_id;

    insert into medication_postings
    select word, array_agg(number order by score desc, number), array_agg(score order by score desc, number)
    from (select unnest(words) as word, score + unnest(word_weights) as score, number from ranked_medications) as entries
    group by word;

    insert into medication_words
    select word, cardinality(scores), scores[1] + round(30 * ln(cardinality(scores))) from medication_postings;

    drop table ranked_medications;
  `.execute(database);
}

/** A labeler whose product is discontinued does not count as selling the formulation. */
async function rebuildSummaries(database: Database): Promise<void> {
  await sql`
    delete from medication_summaries;

    insert into medication_summaries
    select id, greatest(labeler_count, 1), summary
    from medications
    join (
      select formulation_id,
        count(distinct coalesce(lower(labeler), '')) filter (where not is_discontinued) as labeler_count
      from medications group by formulation_id
    ) as formulations using (formulation_id)
    order by drug_id, substitution_id;
  `.execute(database);
}

/**
 * Offers one marketed product of each formulation. A hand sanitizer has thousands of formulations. Past
 * `MAX_ALTERNATIVE_COUNT`, a formulation is no longer offered, unless it is one of the first two with its
 * digest, so that no profile loses its only alternative.
 */
async function rebuildAlternatives(database: Database): Promise<void> {
  await sql`
    delete from medication_alternatives;

    with labels as (
      select distinct on (formulation_id, lower(labeler))
        id, source, formulation_id, substitution_id, digest_id, labeler, product_ndc
      from medications
      where substitution_id is not null and not is_discontinued
      order by formulation_id, lower(labeler), source = 'curated' desc, id
    ), formulations as (
      select formulation_id, substitution_id, count(*) as labeler_count,
        (array_agg(id order by source = 'curated' desc, id))[1] as medication_id,
        (array_agg(digest_id order by source = 'curated' desc, id))[1] as digest_id,
        to_json((
          array_agg(json_build_object('labeler', labeler, 'productNdc', product_ndc) order by source = 'curated' desc, id)
        )[:3]) as labels
      from labels
      group by formulation_id, substitution_id
    ), ranked_by_digest as (
      select *,
        row_number() over (partition by substitution_id, digest_id order by labeler_count desc, formulation_id) as digest_rank
      from formulations
    ), ranked as (
      select *,
        row_number() over (partition by substitution_id order by digest_rank > 2, labeler_count desc, formulation_id) as rank
      from ranked_by_digest
    )
    insert into medication_alternatives
    select substitution_id, formulation_id, medication_id, labels
    from ranked
    where digest_rank <= 2 or rank <= ${sql.lit(MAX_ALTERNATIVE_COUNT)};
  `.execute(database);
}
