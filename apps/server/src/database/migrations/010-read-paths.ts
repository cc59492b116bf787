import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table medications
      add column digest_id text collate "C" not null default '',
      add column is_discontinued boolean not null default false;

    -- Derived from medications, and stored drug by drug, so that the matches of a term share few pages.
    create table medication_summaries (
      id text collate "C" primary key,
      labeler_count integer not null,
      summary json not null
    );

    -- One row for each word, with its candidates in descending order of score.
    drop table medication_postings;
    create table medication_postings (
      word text collate "C" primary key,
      candidate_numbers integer[] not null,
      scores integer[] not null
    );
    alter table medication_postings alter candidate_numbers set storage external, alter scores set storage external;

    drop table medication_formulations;
    create table medication_alternatives (
      substitution_id text collate "C" not null,
      formulation_id text collate "C" not null,
      medication_id text collate "C" primary key,
      labels json not null
    );
    create index on medication_alternatives (substitution_id);

    -- A box reads only its own part of each half degree of latitude, not a strip across the continent.
    drop index restaurants_lat_lng_chain_key_id_idx;
    create index on restaurants (floor(lat * 2), lng) include (lat, chain_key, id);
    create index on restaurants (chain_key, id);

    -- Makes the next start fill the new tables.
    delete from catalog_versions;
  `.execute(database);
}
