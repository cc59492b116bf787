import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { buildApp } from '../../apps/server/src/app.ts';
import { prepareCatalog } from '../../apps/server/src/catalog/prepare-catalog.ts';
import { connectDatabase } from '../../apps/server/src/database/connection.ts';
import { migrateDatabase } from '../../apps/server/src/database/migrate.ts';
import type { ServerDependencies } from '../../apps/server/src/dependencies.ts';
import { createTemporaryDatabase } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';
import { startMailCatcher } from './mail-catcher.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type RunningServer = { url: string; stop(): Promise<void> };

type DevServerOptions = {
  dependencyOverrides?: Partial<ServerDependencies>;
  addRoutes?: (app: FastifyInstance) => void;
};

export async function startDevServer(
  databaseUrl: string,
  address: { host: string; port: number },
  { dependencyOverrides, addRoutes }: DevServerOptions = {},
): Promise<RunningServer> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  await prepareCatalog(database);

  const app = buildApp({ ...createDevDependencies(database), ...dependencyOverrides });
  await app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  addRoutes?.(app);
  return {
    url: await app.listen(address),
    async stop() {
      await app.close();
      await database.destroy();
    },
  };
}

/**
 * Starts the server on a free port, with a database, media directory and mail catcher of its own, which
 * `stop` removes. Tests in other processes read the caught codes from `GET /test/codes/:email`.
 */
export async function startTemporaryServer(): Promise<RunningServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'alpha-gal-media-'));
  const codesByEmail = new Map<string, string>();
  const mailCatcher = await startMailCatcher((email, code) => codesByEmail.set(email, code));
  const server = await startDevServer(
    temporaryDatabase.url,
    { host: '127.0.0.1', port: 0 },
    {
      dependencyOverrides: { mailer: mailCatcher.mailer, mediaDirectory },
      addRoutes: (app) =>
        app.get<{ Params: { email: string } }>('/test/codes/:email', ({ params }) => ({
          code: codesByEmail.get(params.email),
        })),
    },
  );
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await mailCatcher.stop();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
