import { gtinSchema, productRecordSchema } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

export const productRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  app.get(
    '/products/:gtin',
    { schema: { params: z.object({ gtin: gtinSchema }), response: { 200: productRecordSchema } } },
    async ({ params }) => {
      const row = await database
        .selectFrom('products')
        .select('record')
        .where('id', '=', params.gtin)
        .executeTakeFirst();
      if (!row) throw new ApiError(404, 'not_found', `No product has gtin ${params.gtin}`);
      return row.record;
    },
  );
  done();
};
