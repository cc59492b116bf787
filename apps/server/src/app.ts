import type { Writable } from 'node:stream';

import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerDependencies } from './dependencies.ts';
import { accountRoutes, registerAuthentication } from './features/accounts/index.ts';
import { communityRoutes } from './features/community/index.ts';
import { diningRoutes } from './features/dining/index.ts';
import { healthRoutes } from './features/health/index.ts';
import { mediaRoutes } from './features/media/index.ts';
import { medicationRoutes } from './features/medications/index.ts';
import { productRoutes } from './features/products/index.ts';
import { purchaseRoutes } from './features/purchases/index.ts';
import { snapshotRoutes } from './features/snapshots/index.ts';
import { syncRoutes } from './features/sync/index.ts';
import { ApiError } from './http/api-error.ts';
import { registerConnectionDrain } from './http/drain.ts';
import { handleError } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import { compileSerializer } from './http/serializer.ts';
import { registerWriteLimit } from './http/write-limit.ts';

/** Only long lists are this large, and they shrink to a sixth even at the fastest level. */
const COMPRESSION_THRESHOLD_BYTES = 64 * 1024;
const MAX_BODY_BYTES = 1024 * 1024;

/** Builds the API without listening. It logs only when given a `logStream`. */
export function buildApp(dependencies: ServerDependencies, logStream?: Writable): FastifyInstance {
  const app = Fastify({
    logger: logStream ? { stream: logStream } : false,
    // Fastify's own request log holds the URL, which would record searches and coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: dependencies.trustedProxies,
    routerOptions: { maxParamLength: 600 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route matches the method and path');
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { method: request.method, route: request.routeOptions.url, status: reply.statusCode },
      'request',
    );
    done();
  });

  registerConnectionDrain(app);
  app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  registerOpenApi(app);
  registerWriteLimit(app, dependencies.clientLimits.writesPerMinute);
  registerAuthentication(app, dependencies);

  app.register(healthRoutes, dependencies);
  app.register(medicationRoutes, dependencies);
  app.register(productRoutes, dependencies);
  app.register(diningRoutes, dependencies);
  app.register(accountRoutes, dependencies);
  app.register(syncRoutes, dependencies);
  app.register(communityRoutes, dependencies);
  app.register(mediaRoutes, dependencies);
  app.register(purchaseRoutes, dependencies);
  app.register(snapshotRoutes, dependencies);
  return app;
}
