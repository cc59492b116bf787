import type { Media, Post, PostListRequest, PostPage, ReviewListRequest } from '@alpha-gal/api';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import { ApiError } from '../../http/api-error.ts';
import { getMediaUrl } from '../media/index.ts';
import { filterDisplayName } from './text-filter.ts';
import { isListedFor } from './visibility.ts';

const PAGE_SIZE = 20;
/** One more than a page, which shows whether another page follows. */
const ROW_LIMIT = PAGE_SIZE + 1;

type PostSelection = SelectQueryBuilder<Tables, 'posts', { sequenceNumber: string }>;

export function listPosts(
  database: Database,
  viewerId: string | null,
  { feed, kind, authorId, cursor }: PostListRequest,
): Promise<PostPage> {
  let selection = selectNewest(database, viewerId, cursor);
  if (kind) selection = selection.where('kind', '=', kind);
  if (authorId) selection = selection.where('authorId', '=', authorId);
  return readPage(database, viewerId, feed === 'latest' ? selection : limitToFollowed(selection, viewerId));
}

/**
 * A page can hold posts only from the `ROW_LIMIT` followed members who posted last. Finding them takes one
 * index look-up for each follow, at any depth and however rarely they post.
 */
function limitToFollowed(selection: PostSelection, viewerId: string | null): Expression<unknown> {
  const memberPosts = selection.where('authorId', '=', sql.ref<string>('followee_id'));
  return sql`(
    with latest_authors as (
      select followee_id from follows cross join lateral ${memberPosts.limit(1)} as latest_post
      where follower_id = ${viewerId} order by sequence_number desc limit ${ROW_LIMIT}
    )
    select sequence_number from latest_authors cross join lateral ${memberPosts} as member_posts
    order by sequence_number desc limit ${ROW_LIMIT}
  )`;
}

export function listReviews(
  database: Database,
  viewerId: string | null,
  { restaurantId, scope, cursor }: ReviewListRequest,
): Promise<PostPage> {
  const conditions = {
    location: sql<boolean>`restaurant_id = ${restaurantId}`,
    own: sql<boolean>`restaurant_id = ${restaurantId} and author_id = ${viewerId}`,
    chain: sql<boolean>`restaurant_id <> ${restaurantId}
      and chain_key = (select chain_key from restaurants where id = ${restaurantId})`,
  };
  return readPage(database, viewerId, selectNewest(database, viewerId, cursor).where(conditions[scope]));
}

export async function getPost(database: Database, viewerId: string | null, id: string): Promise<Post> {
  const { posts } = await readPage(database, viewerId, selectNewest(database, viewerId).where('id', '=', id));
  if (!posts[0]) throw new ApiError(404, 'not_found', `No visible post has id ${id}`);
  return posts[0];
}

function selectNewest(database: Database, viewerId: string | null, cursor?: string): PostSelection {
  const selection = database
    .selectFrom('posts')
    .select('sequenceNumber')
    .where(isListedFor(viewerId))
    .orderBy('sequenceNumber', 'desc')
    .limit(ROW_LIMIT);
  return cursor ? selection.where('sequenceNumber', '<', cursor) : selection;
}

async function readPage(
  database: Database,
  viewerId: string | null,
  sequenceNumbers: Expression<unknown>,
): Promise<PostPage> {
  const rows = await database
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select([
      'users.displayName',
      sql<Omit<Media, 'url'> | null>`(
        select json_build_object('id', id, 'kind', kind, 'width', width, 'height', height)
        from media where id = posts.media_id
      )`.as('media'),
      sql<number>`(select count(*)::integer from likes where post_id = posts.id)`.as('likeCount'),
      sql<boolean>`exists (select from likes where post_id = posts.id and user_id = ${viewerId})`.as(
        'isLiked',
      ),
    ])
    .where(sql<boolean>`posts.sequence_number = any(array${sequenceNumbers})`)
    .orderBy('posts.sequenceNumber', 'desc')
    .execute();

  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    posts: pageRows.map((row) => ({
      ...row,
      author: { id: row.authorId, displayName: filterDisplayName(row.displayName) },
      media: row.media && { ...row.media, url: getMediaUrl(row.media.id) },
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor: rows.length > PAGE_SIZE ? (pageRows.at(-1)?.sequenceNumber ?? null) : null,
  };
}
