import { contactSchema } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { memberRoutes } from './member-routes.ts';
import { postRoutes } from './post-routes.ts';

export { runCuratorCommand } from './curator.ts';
export type { CommunityTables } from './tables.ts';

export const communityRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  app.register(postRoutes, dependencies);
  app.register(memberRoutes, dependencies);
  app.get('/contact', { schema: { response: { 200: contactSchema } } }, () => ({
    email: dependencies.contactEmail ?? null,
  }));
  done();
};
