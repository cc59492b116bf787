import cors from '@fastify/cors';

import { buildApp } from '../../apps/server/src/app.ts';
import { prepareCatalog } from '../../apps/server/src/catalog/prepare-catalog.ts';
import { connectDatabase } from '../../apps/server/src/database/connection.ts';
import { migrateDatabase } from '../../apps/server/src/database/migrate.ts';
import { createTemporaryDatabase } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type RunningServer = { url: string; stop(): Promise<void> };

export async function startDevServer(
  databaseUrl: string,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  await prepareCatalog(database);

  const app = buildApp(createDevDependencies(database));
  await app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  return {
    url: await app.listen(address),
    async stop() {
      await app.close();
      await database.destroy();
    },
  };
}

/** Starts the server on a free port and a database of its own, which `stop` drops. */
export async function startTemporaryServer(): Promise<RunningServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const server = await startDevServer(temporaryDatabase.url, { host: '127.0.0.1', port: 0 });
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await temporaryDatabase.drop();
    },
  };
}
