import {
  publicUserSchema,
  requestCodeRequestSchema,
  sessionResponseSchema,
  updateUserRequestSchema,
  userSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@alpha-gal/api';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { schedulePeriodicTask } from '../../http/periodic-task.ts';
import { NO_CONTENT, uuidParamsSchema } from '../../http/route-schemas.ts';
import {
  getSession,
  getUser,
  SESSION_REQUIRED,
  UNSUSPENDED_USER_REQUIRED,
  USER_REQUIRED,
} from './authentication.ts';
import { runCleanup } from './cleanup.ts';
import { deleteAccount, removePendingMedia } from './deletion.ts';
import { createSession, deleteSession, extendSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';
import { findOrCreateUser, findUserById, renameUser } from './users.ts';

export const accountRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  schedulePeriodicTask(app, { name: 'account cleanup', intervalMinutes: 60 }, () => runCleanup(dependencies));

  app.post(
    '/auth/request-code',
    { schema: { body: requestCodeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await sendSignInCode(dependencies, request.body.email, normalizeIP(request.ip));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify-code',
    { schema: { body: verifyCodeRequestSchema, response: { 200: verifyCodeResponseSchema } } },
    async ({ body }) => {
      await redeemSignInCode(dependencies, body.email, body.code);
      const user = await findOrCreateUser(dependencies, body.email);
      return { token: await createSession(dependencies, user.id), user };
    },
  );

  app.get(
    '/auth/session',
    { schema: { security: USER_REQUIRED, response: { 200: sessionResponseSchema } } },
    async (request) => {
      await extendSession(dependencies, getSession(request));
      return { user: getUser(request) };
    },
  );

  app.delete(
    '/auth/session',
    { schema: { security: USER_REQUIRED, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteSession(dependencies, getSession(request));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/account',
    { schema: { security: SESSION_REQUIRED, response: NO_CONTENT } },
    async (request, reply) => {
      const { user } = getSession(request);
      if (user) await deleteAccount(dependencies, user);
      // The account is gone either way, and the periodic cleanup retries.
      await removePendingMedia(dependencies).catch((error: NodeJS.ErrnoException) =>
        request.log.error({ errorCode: error.code }, 'media removal failed'),
      );
      return reply.status(204).send();
    },
  );

  app.get(
    '/users/:id',
    { schema: { params: uuidParamsSchema, response: { 200: publicUserSchema } } },
    async ({ params }) => {
      const user = await findUserById(dependencies, params.id);
      if (!user) throw new ApiError(404, 'not_found', `No user has id ${params.id}`);
      return user;
    },
  );

  app.patch(
    '/users/:id',
    {
      schema: {
        security: UNSUSPENDED_USER_REQUIRED,
        params: uuidParamsSchema,
        body: updateUserRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => {
      const user = getUser(request);
      if (request.params.id !== user.id)
        throw new ApiError(403, 'forbidden', 'A user can change only their own profile');
      return renameUser(dependencies, user, request.body.displayName);
    },
  );
  done();
};
