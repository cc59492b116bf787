import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

const MAX_ALTERNATIVE_COUNT = 300;

/** Derives the search tables from `medications`. It deletes rather than truncates, to keep readers unblocked. */
export async function rebuildSearchTables(database: Database): Promise<void> {
  await rebuildWordTables(database);
  await rebuildFormulations(database);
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
        select id, source, formulation_id, search_name, words, word_weights, numbers,
          prominence
            + round(12 * ln(count(*) over (partition by drug_id)))::integer
            + round(8 * ln(count(*) over (partition by formulation_id)))::integer as score
        from medications
      ) as scored
      order by formulation_id, search_name, source = 'curated' desc, id
    ) as representatives;

    insert into medication_candidates
    select number, id, formulation_id, search_name, words, numbers, score from ranked_medications;

    insert into medication_postings
    select word collate "C", score + weight, number
    from (select unnest(words) as word, unnest(word_weights) as weight, score, number from ranked_medications) as entries
    order by 1, 2 desc, 3;

    insert into medication_words
    select word, count(*), max(score) + round(30 * ln(count(*)))
    from medication_postings group by word;

    drop table ranked_medications;
  `.execute(database);
}

/**
 * A hand sanitizer has thousands of formulations. Past `MAX_ALTERNATIVE_COUNT`, a formulation is no longer
 * offered, unless it is one of the first two with its digest, so that no profile loses its only alternative.
 */
async function rebuildFormulations(database: Database): Promise<void> {
  await sql`
    delete from medication_formulations;

    with labels as (
      select distinct on (formulation_id, lower(labeler))
        id, source, formulation_id, substitution_id, labeler, product_ndc, summary
      from medications
      order by formulation_id, lower(labeler), source = 'curated' desc, id
    ), formulations as (
      select formulation_id as id, min(substitution_id) as substitution_id, count(*) as labeler_count,
        (array_agg(summary order by source = 'curated' desc, id))[1] as summary,
        to_json((
          array_agg(json_build_object('labeler', labeler, 'productNdc', product_ndc) order by source = 'curated' desc, id)
        )[:3]) as labels
      from labels
      group by formulation_id
    ), ranked as (
      select *, row_number() over (
        partition by substitution_id, (summary ->> 'digest') collate "C" order by labeler_count desc, id
      ) as digest_rank
      from formulations
    )
    insert into medication_formulations
    select id,
      case when digest_rank <= 2 or row_number() over popularity <= ${sql.lit(MAX_ALTERNATIVE_COUNT)} then substitution_id end,
      labeler_count, summary, labels
    from ranked
    window popularity as (partition by substitution_id order by digest_rank > 2, labeler_count desc, id);
  `.execute(database);
}
