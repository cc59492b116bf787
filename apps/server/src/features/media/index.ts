import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type MediaTables = object;
export const mediaRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) =>
  done();
