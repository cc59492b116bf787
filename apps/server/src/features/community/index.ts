import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type CommunityTables = object;
export const communityRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) =>
  done();
