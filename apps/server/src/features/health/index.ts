import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';

export const healthRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  app.get(
    '/health',
    { schema: { response: { 200: z.object({ status: z.literal('ready') }) } } },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ready' as const };
    },
  );
  done();
};
