import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      kind text not null,
      byte_count integer not null,
      width integer not null,
      height integer not null,
      created_at timestamptz not null
    );
    create index on media (owner_id);

    create table posts (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity unique,
      author_id uuid not null references users on delete cascade,
      kind text not null,
      body text not null,
      media_id uuid references media,
      recipe json,
      review json,
      restaurant_id text collate "C" generated always as (review ->> 'restaurantId') stored,
      chain_key text collate "C",
      is_hidden boolean not null default false,
      created_at timestamptz not null
    );
    create index on posts (kind, sequence_number);
    create index on posts (author_id, sequence_number) include (kind, is_hidden);
    create index on posts (chain_key, sequence_number) where chain_key is not null;
    create index on posts (sequence_number) where is_hidden;
    create unique index on posts (media_id) where media_id is not null;
    create unique index on posts (restaurant_id, author_id) where restaurant_id is not null;

    create table likes (
      post_id uuid references posts on delete cascade,
      user_id uuid references users on delete cascade,
      primary key (post_id, user_id)
    );
    create index on likes (user_id);

    create table follows (
      follower_id uuid references users on delete cascade,
      followee_id uuid references users on delete cascade,
      created_at timestamptz not null,
      primary key (follower_id, followee_id)
    );
    create index on follows (followee_id);

    create table blocks (
      blocker_id uuid references users on delete cascade,
      blocked_id uuid references users on delete cascade,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table reports (
      post_id uuid references posts on delete cascade,
      reporter_id uuid references users on delete cascade,
      reason text not null,
      is_dismissed boolean not null default false,
      created_at timestamptz not null,
      primary key (post_id, reporter_id)
    );
    create index on reports (reporter_id);

    -- A trigger, because an account's deletion reaches its reviews only by cascade.
    create function update_restaurant_rating() returns trigger language plpgsql as $$
    declare
      changed_id text collate "C" := coalesce(new.restaurant_id, old.restaurant_id);
    begin
      -- Without the lock, two concurrent reviews would each leave out the other.
      perform pg_advisory_xact_lock(hashtext('restaurant_ratings'), hashtext(changed_id));
      delete from restaurant_ratings where restaurant_id = changed_id;
      insert into restaurant_ratings (restaurant_id, rating, review_count)
        select restaurant_id, avg((review ->> 'stars')::integer), count(*)
        from posts where restaurant_id = changed_id and not is_hidden group by restaurant_id;
      return null;
    end $$;

    create trigger review_saved after insert or update on posts
      for each row when (new.restaurant_id is not null) execute function update_restaurant_rating();
    create trigger review_deleted after delete on posts
      for each row when (old.restaurant_id is not null) execute function update_restaurant_rating();
  `.execute(database);
}
