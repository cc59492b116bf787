import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type ProductTables = object;
export const productRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) =>
  done();
