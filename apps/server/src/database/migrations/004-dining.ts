import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table chains (
      id text collate "C" primary key,
      source text not null,
      name text not null,
      cuisine text,
      record json not null
    );

    create table restaurants (
      id text collate "C" primary key,
      source text not null,
      chain_key text collate "C" not null,
      lat double precision not null,
      lng double precision not null,
      address text,
      city text,
      state text,
      phone text,
      source_date text not null
    );
    create index on restaurants (lat, lng) include (chain_key, id);
    create index on restaurants (chain_key, lat, lng) include (id);

    -- Without a foreign key, so that a rating survives an import that lacks its restaurant.
    create table restaurant_ratings (
      restaurant_id text collate "C" primary key,
      rating double precision not null check (rating between 1 and 5),
      review_count integer not null check (review_count > 0)
    );

    create table menu_items (
      id text collate "C" primary key,
      source text not null,
      chain_key text collate "C" not null,
      item json not null
    );
    create index on menu_items (chain_key);

    -- Derived from restaurants and menu_items after each import.
    create table chain_summaries (
      chain_key text collate "C" primary key,
      location_count integer not null,
      has_complete_dishes boolean not null,
      dish_groups json not null,
      revision uuid not null default gen_random_uuid()
    );

    create table cities (
      id integer primary key,
      name text not null,
      search_name text collate "C" not null,
      state text not null,
      lat double precision not null,
      lng double precision not null,
      population integer not null
    );
    create index on cities (search_name);
  `.execute(database);
}
