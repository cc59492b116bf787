import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table products (
      id text collate "C" primary key,
      source text not null,
      record json not null
    );
  `.execute(database);
}
