import { randomUUID } from 'node:crypto';

import type { CreatePostRequest, Media, Post, SaveReviewRequest } from '@alpha-gal/api';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { findRestaurant } from '../dining/index.ts';
import { removeUnusedMedia } from '../media/index.ts';
import { getPost } from './read-posts.ts';
import { checkTexts } from './text-filter.ts';

export async function createPost(
  { database, clock }: ServerDependencies,
  authorId: string,
  request: CreatePostRequest,
): Promise<Post> {
  const { id = randomUUID(), kind } = request;
  const body = 'body' in request ? request.body : '';
  const recipe = 'recipe' in request ? request.recipe : null;
  const mediaId = 'mediaId' in request ? request.mediaId : undefined;
  checkTexts(recipe ? [recipe.title, ...recipe.ingredients, ...recipe.steps] : [body]);
  if (mediaId) await checkMedia(database, mediaId, authorId, kind === 'video' ? 'video' : 'photo');

  await database
    .insertInto('posts')
    .values({ id, authorId, kind, body, recipe, mediaId, createdAt: clock.getCurrentDate() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await findAuthorId(database, id)) !== authorId)
    throw new ApiError(409, 'conflict', 'Another post has this id or mediaId');
  return getPost(database, authorId, id);
}

/** Creates the author's review of the restaurant, or replaces it. A hidden review stays hidden. */
export async function saveReview(
  { database, clock }: ServerDependencies,
  authorId: string,
  { body, ...facts }: SaveReviewRequest,
): Promise<Post> {
  checkTexts([body, facts.dish ?? '']);
  const restaurant = await findRestaurant(database, facts.restaurantId);
  if (!restaurant) throw new ApiError(404, 'not_found', `No restaurant has id ${facts.restaurantId}`);

  const { name, address, city, state, chainKey } = restaurant;
  const restaurantAddress = [address, city, state].filter(Boolean).join(', ');
  const review = { ...facts, restaurantName: name, restaurantAddress };
  const { id } = await database
    .insertInto('posts')
    .values({ authorId, kind: 'review', body, review, chainKey, createdAt: clock.getCurrentDate() })
    .onConflict((conflict) =>
      conflict
        .columns(['restaurantId', 'authorId'])
        .where('restaurantId', 'is not', null)
        .doUpdateSet({ body, review }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return getPost(database, authorId, id);
}

/** Deletes the post and its file, and returns whether it existed. */
export async function deletePost(
  dependencies: Pick<ServerDependencies, 'database' | 'mediaDirectory'>,
  id: string,
): Promise<boolean> {
  const post = await dependencies.database
    .deleteFrom('posts')
    .where('id', '=', id)
    .returning('mediaId')
    .executeTakeFirst();
  if (post?.mediaId) await removeUnusedMedia(dependencies, post.mediaId);
  return post !== undefined;
}

export async function findAuthorId(database: Database, postId: string): Promise<string | undefined> {
  const post = await database
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .executeTakeFirst();
  return post?.authorId;
}

export async function addLike(database: Database, userId: string, postId: string): Promise<void> {
  await getPost(database, userId, postId);
  await database
    .insertInto('likes')
    .values({ postId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeLike(database: Database, userId: string, postId: string): Promise<void> {
  await database.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', userId).execute();
}

async function checkMedia(
  database: Database,
  id: string,
  ownerId: string,
  kind: Media['kind'],
): Promise<void> {
  const media = await database
    .selectFrom('media')
    .select('id')
    .where((builder) => builder.and({ id, ownerId, kind }))
    .executeTakeFirst();
  if (!media) throw new ApiError(422, 'media_not_found', `The user has uploaded no ${kind} with id ${id}`);
}
