import { type RawBuilder, sql } from 'kysely';

/** Selects the users whom `userId` has blocked, and those who have blocked `userId`. */
export function selectBlockedIds(userId: string | null): RawBuilder<string> {
  return sql`(
    select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId}
  )`;
}

/** The condition on `posts` for any list. `viewerId` is null for a guest. */
export function isListedFor(viewerId: string | null): RawBuilder<boolean> {
  const isPublic = sql<boolean>`(not posts.is_hidden and posts.author_id not in (select user_id from suspensions))`;
  if (viewerId === null) return isPublic;
  return sql`(
    (${isPublic} or posts.author_id = ${viewerId})
    and posts.author_id not in ${selectBlockedIds(viewerId)}
    and posts.sequence_number not in (
      select sequence_number from reports join posts on posts.id = post_id where reporter_id = ${viewerId}
    )
  )`;
}
