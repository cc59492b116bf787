import { purchaseRequestSchema, purchaseResponseSchema } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { schedulePeriodicTask } from '../../http/periodic-task.ts';
import { countRequest, getUser, type RateLimit, USER_REQUIRED } from '../accounts/index.ts';
import { refreshSubscriptions } from './refresh-subscriptions.ts';
import { redeemPurchase } from './subscriptions.ts';

/** Each request uses some of the stores' API quota. */
const VERIFICATION_LIMIT: RateLimit = {
  name: 'purchase verifications per hour',
  maxCount: 60,
  windowMinutes: 60,
};

export const purchaseRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, dependencies, done) => {
  schedulePeriodicTask(app, { name: 'subscription refresh', intervalMinutes: 15 }, async () => {
    const failureCount = await refreshSubscriptions(dependencies);
    if (failureCount > 0) app.log.warn({ failureCount }, 'some subscriptions could not be checked');
  });

  app.post(
    '/purchases',
    {
      schema: {
        security: USER_REQUIRED,
        body: purchaseRequestSchema,
        response: { 200: purchaseResponseSchema },
      },
    },
    async (request) => {
      const userId = getUser(request).id;
      await countRequest(dependencies, VERIFICATION_LIMIT, userId);
      const premiumUntil = await redeemPurchase(dependencies, userId, request.body);
      return { premiumUntil: premiumUntil?.toISOString() ?? null };
    },
  );
  done();
};
