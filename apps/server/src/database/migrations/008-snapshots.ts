import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table snapshots (
      number integer generated always as identity primary key,
      checksum text not null unique,
      manifest json not null
    );

    create table snapshot_chunks (
      checksum text not null references snapshots (checksum) on delete cascade,
      position integer not null,
      content bytea not null,
      primary key (checksum, position)
    );
    -- The content is already compressed.
    alter table snapshot_chunks alter content set storage external;
  `.execute(database);
}
