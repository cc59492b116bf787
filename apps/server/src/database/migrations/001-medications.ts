import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table catalog_versions (
      name text primary key,
      version text not null
    );

    -- The large tuple target keeps rows inline and uncompressed, which makes an import several times cheaper.
    create table medications (
      id text collate "C" primary key,
      source text not null,
      formulation_id text collate "C" not null,
      substitution_id text collate "C",
      drug_id text collate "C" not null,
      search_name text collate "C" not null,
      words text[] collate "C" not null,
      word_weights smallint[] not null,
      numbers text[] not null,
      codes text[] collate "C" not null,
      prominence integer not null,
      labeler text collate "C",
      product_ndc text,
      summary json not null,
      record json not null,
      ingredient_list json not null
    ) with (toast_tuple_target = 8160);
    create index on medications (formulation_id);

    -- The remaining tables are derived from medications after each import.
    create table medication_formulations (
      id text collate "C" primary key,
      substitution_id text collate "C",
      labeler_count integer not null,
      summary json not null,
      labels json not null
    );
    create index on medication_formulations (substitution_id);

    create table medication_candidates (
      number integer primary key,
      id text collate "C" not null,
      formulation_id text collate "C" not null,
      search_name text collate "C" not null,
      words text[] collate "C" not null,
      numbers text[] collate "C" not null,
      score integer not null
    );
    create index on medication_candidates (search_name, score desc, number);

    create table medication_postings (
      word text collate "C" not null,
      score integer not null,
      candidate_number integer not null
    );
    create index on medication_postings (word, score desc, candidate_number);

    create table medication_words (
      word text collate "C" primary key,
      product_count integer not null,
      score integer not null
    );
    create index on medication_words using gin (word gin_trgm_ops) with (fastupdate = off);

    create table medication_codes (
      code text collate "C" primary key,
      medication_ids text[] collate "C" not null
    );

    create table medication_statistics (product_count integer not null);
  `.execute(database);
}
