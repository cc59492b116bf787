import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { memberRoutes } from './member-routes.ts';
import { postRoutes } from './post-routes.ts';

export { runCuratorCommand } from './curator.ts';
export type { CommunityTables } from './tables.ts';

export const communityRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  app.register(postRoutes, dependencies);
  app.register(memberRoutes, dependencies);
  done();
};
