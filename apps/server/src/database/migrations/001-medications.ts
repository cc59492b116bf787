import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table catalog_versions (
      name text primary key,
      version text not null
    );

    create table medications (
      id text collate "C" primary key,
      source text not null,
      formulation_id text collate "C" not null,
      drug_name text collate "C" not null,
      search_name text collate "C" not null,
      word_weights jsonb not null,
      numbers text[] not null,
      padded_ndcs text[] not null,
      prominence integer not null,
      labeler text,
      record json not null,
      ingredient_list json not null
    );
    create index on medications (formulation_id) include (labeler);

    -- The remaining tables are derived from medications after each import.
    create table medication_candidates (
      number integer primary key,
      id text collate "C" not null,
      formulation_id text collate "C" not null,
      search_name text collate "C" not null,
      words text[] collate "C" not null,
      numbers text[] collate "C" not null,
      score integer not null
    );
    create index on medication_candidates (search_name, score desc);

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

    create table medication_ndcs (
      padded_ndc text collate "C" not null,
      medication_id text collate "C" not null,
      primary key (padded_ndc, medication_id)
    );

    create table medication_statistics (product_count integer not null);
  `.execute(database);
}
