import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      premium_until timestamptz,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid references users on delete set null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limit_counters (
      key_hash text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );

    create table pending_media_removals (user_id uuid primary key);

    create table sync_revisions (
      user_id uuid primary key references users on delete cascade,
      revision integer not null
    );

    create table synced_records (
      user_id uuid not null references users on delete cascade,
      collection_name text collate "C" not null,
      id text collate "C" not null,
      updated_at text collate "C" not null,
      revision integer not null,
      record json,
      primary key (user_id, collection_name, id)
    );
    create index on synced_records (user_id, collection_name, revision);
  `.execute(database);
}
