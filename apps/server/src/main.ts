import path from 'node:path';

import { buildApp } from './app.ts';
import { prepareCatalog } from './catalog/prepare-catalog.ts';
import { runCommand } from './commands/run-command.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { ServerDependencies } from './dependencies.ts';
import { parseServerEnvironment, type ServerEnvironment } from './environment.ts';
import { createStoreVerifiers } from './features/purchases/index.ts';
import { createSmtpMailer } from './mailer.ts';
import { runCluster } from './run-cluster.ts';

await runCommand(() => {
  const environment = parseServerEnvironment(process.env);
  return runCluster({
    workerCount: environment.WORKER_COUNT,
    prepare: () => prepareDatabase(environment),
    serve: () => startServer(environment),
  });
});

async function prepareDatabase(environment: ServerEnvironment): Promise<void> {
  const database = connectDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);
  await prepareCatalog(database);
  await database.destroy();
}

async function startServer(environment: ServerEnvironment): Promise<() => Promise<void>> {
  const database = connectDatabase(environment.DATABASE_URL);
  const dependencies: ServerDependencies = {
    database,
    clock: { getCurrentDate: () => new Date() },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    purchaseVerifiers: createStoreVerifiers(environment),
    authSecret: environment.AUTH_SECRET,
    mediaDirectory: path.resolve(environment.MEDIA_DIRECTORY),
    contactEmail: environment.CONTACT_EMAIL,
    clientLimits: {
      writesPerMinute: environment.CLIENT_WRITES_PER_MINUTE,
      codeRequestsPerHour: environment.CLIENT_CODE_REQUESTS_PER_HOUR,
    },
    trustedProxies: environment.TRUSTED_PROXIES,
  };
  const app = buildApp(dependencies, process.stdout);
  await app.listen({ host: environment.HOST, port: environment.PORT });
  return async () => {
    await app.close();
    await database.destroy();
  };
}
