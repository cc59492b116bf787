import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

/** Derives the search tables from `medications`. It deletes rather than truncates, to keep readers unblocked. */
export async function rebuildSearchTables(database: Database): Promise<void> {
  await sql`
    delete from medication_candidates;
    delete from medication_postings;
    delete from medication_words;
    delete from medication_ndcs;
    delete from medication_statistics;

    -- A drug or formulation that many labelers sell is the one a user more likely holds.
    create temporary table ranked_medications as
    select (row_number() over (order by score desc, id))::integer as number, *
    from (
      select distinct on (formulation_id, search_name) *
      from (
        select id, source, formulation_id, search_name, word_weights, numbers,
          prominence
            + round(12 * ln(count(*) over (partition by drug_name)))::integer
            + round(8 * ln(count(*) over (partition by formulation_id)))::integer as score
        from medications
      ) as scored
      order by formulation_id, search_name, source = 'curated' desc, id
    ) as representatives;

    insert into medication_candidates
    select number, id, formulation_id, search_name, array(select jsonb_object_keys(word_weights)), numbers, score
    from ranked_medications;

    insert into medication_postings
    select word collate "C", score + weight::integer, number
    from ranked_medications, jsonb_each_text(word_weights) as entry (word, weight)
    order by 1, 2 desc, 3;

    insert into medication_words
    select word, count(*), max(score) + round(30 * ln(count(*)))
    from medication_postings group by word;

    insert into medication_ndcs select unnest(padded_ndcs), id from medications order by 1;
    insert into medication_statistics select count(*) from medications;
    drop table ranked_medications;
  `.execute(database);
}
