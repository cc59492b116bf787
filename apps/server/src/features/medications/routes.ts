import {
  bundledMedicationsSchema,
  medicationAlternativesSchema,
  medicationCodeLookupSchema,
  medicationCodeSchema,
  medicationDetailSchema,
  medicationIdSchema,
  medicationMatchListSchema,
  medicationSearchRequestSchema,
  medicationSearchResponseSchema,
  medicationTermSchema,
} from '@alpha-gal/api';
import { EMERGENCY_MEDICATIONS, HIGH_RISK_MEDICATIONS } from '@alpha-gal/catalog';
import { createMedicationSource, MedicationNotFoundError } from '@alpha-gal/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { createMedicationStore } from './medication-store.ts';

const idParamsSchema = z.object({ id: medicationIdSchema });

export const medicationRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  const source = createMedicationSource(createMedicationStore(database));

  app.get(
    '/medications',
    {
      schema: {
        querystring: medicationSearchRequestSchema,
        response: { 200: medicationSearchResponseSchema },
      },
    },
    ({ query }) => source.searchMedications(query.term, query.offset),
  );

  app.get(
    '/medications/matches',
    {
      schema: {
        querystring: z.object({ term: medicationTermSchema }),
        response: { 200: medicationMatchListSchema },
      },
    },
    ({ query }) => source.listMatches(query.term),
  );

  app.get('/medications/bundled', { schema: { response: { 200: bundledMedicationsSchema } } }, () => ({
    emergency: EMERGENCY_MEDICATIONS,
    highRisk: HIGH_RISK_MEDICATIONS,
  }));

  app.get(
    '/medications/codes/:value',
    {
      schema: {
        params: z.object({ value: medicationCodeSchema }),
        response: { 200: medicationCodeLookupSchema },
      },
    },
    ({ params }) => source.lookUpCode(params.value),
  );

  app.get(
    '/medications/:id',
    { schema: { params: idParamsSchema, response: { 200: medicationDetailSchema } } },
    ({ params }) => source.getIngredients(params.id).catch(throwApiError),
  );

  app.get(
    '/medications/:id/alternatives',
    { schema: { params: idParamsSchema, response: { 200: medicationAlternativesSchema } } },
    ({ params }) => source.listAlternatives(params.id).catch(throwApiError),
  );
  done();
};

function throwApiError(error: unknown): never {
  throw error instanceof MedicationNotFoundError ? new ApiError(404, 'not_found', error.message) : error;
}
