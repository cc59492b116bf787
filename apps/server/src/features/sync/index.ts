import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';

export type SyncTables = object;
export const syncRoutes: FastifyPluginCallbackZod<ServerDependencies> = (_app, _dependencies, done) => done();
