import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table suspensions (user_id uuid primary key references users on delete cascade);

    create or replace function update_restaurant_rating() returns trigger language plpgsql as $$
    declare
      changed_id text collate "C" := coalesce(new.restaurant_id, old.restaurant_id);
    begin
      -- Without the lock, two concurrent reviews would each leave out the other.
      perform pg_advisory_xact_lock(hashtext('restaurant_ratings'), hashtext(changed_id));
      delete from restaurant_ratings where restaurant_id = changed_id;
      insert into restaurant_ratings (restaurant_id, rating, review_count)
        select restaurant_id, avg((review ->> 'stars')::integer), count(*)
        from posts
        where restaurant_id = changed_id and not is_hidden and author_id not in (select user_id from suspensions)
        group by restaurant_id;
      return null;
    end $$;
  `.execute(database);
}
