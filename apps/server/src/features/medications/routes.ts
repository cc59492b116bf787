import {
  medicationDetailSchema,
  medicationIdSchema,
  medicationSearchRequestSchema,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { findMedicationDetail, searchMedications } from './queries.ts';

export const medicationRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  app.get(
    '/medications',
    {
      schema: {
        querystring: medicationSearchRequestSchema,
        response: { 200: medicationSearchResponseSchema },
      },
    },
    ({ query }) => searchMedications(database, query.term, query.offset),
  );

  app.get(
    '/medications/:id',
    { schema: { params: z.object({ id: medicationIdSchema }), response: { 200: medicationDetailSchema } } },
    async ({ params }) => {
      const detail = await findMedicationDetail(database, params.id);
      if (!detail) throw new ApiError(404, 'not_found', `No medication has id ${params.id}`);
      return detail;
    },
  );
  done();
};
