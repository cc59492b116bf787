import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error.ts';

const READ_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);

/**
 * Limits the writes of each client address, per server instance. Reads are exempt: a mobile carrier puts
 * many phones behind one address, and a safety lookup must not be refused because of the others.
 */
export function registerWriteLimit(app: FastifyInstance, writesPerMinute: number): void {
  app.register(rateLimit, {
    max: writesPerMinute,
    timeWindow: '1 minute',
    allowList: (request) => READ_METHODS.has(request.method),
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError(429, 'rate_limited', `The limit of ${max} requests is reached; retry in ${after}`),
  });
}
