import { createSyncSchemas, pullRequestSchema, SYNCED_SCHEMAS } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { getUser, USER_REQUIRED } from '../accounts/index.ts';
import { readChanges, writeChanges } from './queries.ts';

export const syncRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  for (const [collectionName, fieldsSchema] of Object.entries(SYNCED_SCHEMAS)) {
    const { pushRequest, pushResponse, pullResponse } = createSyncSchemas(fieldsSchema);

    app.get(
      `/${collectionName}`,
      {
        schema: {
          summary: 'Reads the changes after a cursor',
          security: USER_REQUIRED,
          querystring: pullRequestSchema,
          response: { 200: pullResponse },
        },
      },
      (request) => readChanges(database, { userId: getUser(request).id, collectionName }, request.query),
    );

    app.post(
      `/${collectionName}`,
      {
        schema: {
          summary: 'Saves and deletes records, and returns the stored state of those that it did not change',
          security: USER_REQUIRED,
          body: pushRequest,
          response: { 200: pushResponse },
        },
      },
      (request) => {
        const scope = { userId: getUser(request).id, collectionName };
        return database
          .transaction()
          .execute((transaction) => writeChanges(transaction, scope, request.body));
      },
    );
  }
  done();
};
