import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type AccountTables = object;
export const accountRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) =>
  done();
