import type { Recipe, ReportReason, Review } from '@alpha-gal/api';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

const REPORTS_TO_HIDE = 3;

export type QueuedPost = {
  id: string;
  kind: string;
  authorId: string;
  displayName: string;
  body: string;
  recipe: Recipe | null;
  review: Review | null;
  mediaId: string | null;
  isHidden: boolean;
  reasons: ReportReason[];
};

/** A user's repeated report of a post changes nothing. */
export async function reportPost(
  { database, clock }: ServerDependencies,
  report: { postId: string; reporterId: string; reason: ReportReason },
): Promise<void> {
  const { postId, reporterId } = report;
  await database.transaction().execute(async (transaction) => {
    // The lock makes concurrent reports count each other.
    const post = await transaction
      .selectFrom('posts')
      .select('authorId')
      .where('id', '=', postId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!post) throw new ApiError(404, 'not_found', `No post has id ${postId}`);
    if (post.authorId === reporterId)
      throw new ApiError(403, 'forbidden', 'A user cannot report their own post');

    await transaction
      .insertInto('reports')
      .values({ ...report, createdAt: clock.getCurrentDate() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .updateTable('posts')
      .set({ isHidden: true })
      .where('id', '=', postId)
      .where(
        sql`(select count(*) from reports where post_id = posts.id and not is_dismissed)`,
        '>=',
        REPORTS_TO_HIDE,
      )
      .execute();
  });
}

/** The hidden posts, then those with fewer reports, each oldest first. */
export async function listQueuedPosts(database: Database): Promise<QueuedPost[]> {
  const { rows } = await sql<QueuedPost>`
    select posts.id, kind, author_id, display_name, body, recipe, review, media_id, is_hidden,
      array(select reason from reports where post_id = posts.id and not is_dismissed order by reason) as reasons
    from posts join users on users.id = author_id
    where posts.id in (select id from posts where is_hidden union select post_id from reports where not is_dismissed)
    order by is_hidden desc, sequence_number
  `.execute(database);
  return rows;
}

/** Shows the post again and dismisses its reports. Returns whether it exists. */
export function restorePost(database: Database, id: string): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('posts')
      .set({ isHidden: false })
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await transaction.updateTable('reports').set({ isDismissed: true }).where('postId', '=', id).execute();
    return numUpdatedRows > 0;
  });
}
