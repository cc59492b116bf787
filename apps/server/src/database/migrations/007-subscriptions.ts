import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      store text not null,
      id text not null,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null,
      checked_at timestamptz not null,
      primary key (store, id)
    );
    create index on subscriptions (user_id);
  `.execute(database);
}
