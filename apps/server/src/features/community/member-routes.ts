import { memberListSchema, memberProfileSchema } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { uuidParamsSchema } from '../../http/route-schemas.ts';
import { findUser, getUser, USER_OPTIONAL, USER_REQUIRED } from '../accounts/index.ts';
import {
  blockMember,
  followMember,
  getMember,
  listBlockedMembers,
  unblockMember,
  unfollowMember,
} from './members.ts';
import { CHANGE_SCHEMA, CONTRIBUTION_SCHEMA } from './route-schemas.ts';

export const memberRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  const { database } = dependencies;

  app.get(
    '/members/:id',
    { schema: { security: USER_OPTIONAL, params: uuidParamsSchema, response: { 200: memberProfileSchema } } },
    (request) => getMember(database, findUser(request)?.id ?? null, request.params.id),
  );

  app.put('/follows/:id', { schema: CONTRIBUTION_SCHEMA }, async (request, reply) => {
    await followMember(dependencies, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/follows/:id', { schema: CHANGE_SCHEMA }, async (request, reply) => {
    await unfollowMember(database, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });

  app.get(
    '/blocks',
    { schema: { security: USER_REQUIRED, response: { 200: memberListSchema } } },
    async (request) => ({
      members: await listBlockedMembers(database, getUser(request).id),
    }),
  );

  app.put('/blocks/:id', { schema: CHANGE_SCHEMA }, async (request, reply) => {
    await blockMember(database, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/blocks/:id', { schema: CHANGE_SCHEMA }, async (request, reply) => {
    await unblockMember(database, getUser(request).id, request.params.id);
    return reply.status(204).send();
  });
  done();
};
