import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type PurchaseTables = object;
export const purchaseRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) =>
  done();
