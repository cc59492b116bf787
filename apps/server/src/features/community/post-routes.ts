import {
  createPostRequestSchema,
  postListRequestSchema,
  postPageSchema,
  postSchema,
  reportRequestSchema,
  reviewListRequestSchema,
  saveReviewRequestSchema,
} from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { uuidParamsSchema } from '../../http/route-schemas.ts';
import {
  countRequest,
  findUser,
  getUser,
  type RateLimit,
  UNSUSPENDED_USER_REQUIRED,
  USER_OPTIONAL,
} from '../accounts/index.ts';
import { reportPost } from './moderation.ts';
import { getPost, listPosts, listReviews } from './read-posts.ts';
import { CHANGE_SCHEMA, CONTRIBUTION_SCHEMA } from './route-schemas.ts';
import { addLike, createPost, deletePost, findAuthorId, removeLike, saveReview } from './write-posts.ts';

const POST_LIMIT: RateLimit = { name: 'posts per hour', maxCount: 60, windowMinutes: 60 };
const REPORT_LIMIT: RateLimit = { name: 'reports per hour', maxCount: 30, windowMinutes: 60 };

export const postRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  const { database } = dependencies;

  app.get(
    '/posts',
    {
      schema: {
        security: USER_OPTIONAL,
        querystring: postListRequestSchema,
        response: { 200: postPageSchema },
      },
    },
    (request) => {
      const viewer = request.query.feed === 'following' ? getUser(request) : findUser(request);
      return listPosts(database, viewer?.id ?? null, request.query);
    },
  );

  app.get(
    '/posts/:id',
    { schema: { security: USER_OPTIONAL, params: uuidParamsSchema, response: { 200: postSchema } } },
    (request) => getPost(database, findUser(request)?.id ?? null, request.params.id),
  );

  app.post(
    '/posts',
    {
      schema: {
        security: UNSUSPENDED_USER_REQUIRED,
        body: createPostRequestSchema,
        response: { 201: postSchema },
      },
    },
    async (request, reply) => {
      const user = getUser(request);
      await countRequest(dependencies, POST_LIMIT, user.id);
      return reply.status(201).send(await createPost(dependencies, user.id, request.body));
    },
  );

  app.delete('/posts/:id', { schema: CHANGE_SCHEMA }, async (request, reply) => {
    const authorId = await findAuthorId(database, request.params.id);
    if (authorId && authorId !== getUser(request).id)
      throw new ApiError(403, 'forbidden', 'A user can delete only their own posts');
    if (authorId) await deletePost(dependencies, request.params.id);
    return reply.status(204).send();
  });

  app.put('/posts/:id/like', { schema: CONTRIBUTION_SCHEMA }, async (request, reply) => {
    await addLike(database, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/posts/:id/like', { schema: CHANGE_SCHEMA }, async (request, reply) => {
    await removeLike(database, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });

  app.post(
    '/posts/:id/reports',
    { schema: { ...CONTRIBUTION_SCHEMA, body: reportRequestSchema } },
    async (request, reply) => {
      const reporterId = getUser(request).id;
      await countRequest(dependencies, REPORT_LIMIT, reporterId);
      await reportPost(dependencies, { postId: request.params.id, reporterId, reason: request.body.reason });
      return reply.status(204).send();
    },
  );

  app.get(
    '/reviews',
    {
      schema: {
        security: USER_OPTIONAL,
        querystring: reviewListRequestSchema,
        response: { 200: postPageSchema },
      },
    },
    (request) => {
      const viewer = request.query.scope === 'own' ? getUser(request) : findUser(request);
      return listReviews(database, viewer?.id ?? null, request.query);
    },
  );

  app.post(
    '/reviews',
    {
      schema: {
        security: UNSUSPENDED_USER_REQUIRED,
        body: saveReviewRequestSchema,
        response: { 200: postSchema },
      },
    },
    async (request) => {
      const user = getUser(request);
      await countRequest(dependencies, POST_LIMIT, user.id);
      return saveReview(dependencies, user.id, request.body);
    },
  );
  done();
};
