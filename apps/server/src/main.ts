import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.ts';
import { prepareCatalog } from './catalog/prepare-catalog.ts';
import { runCommand } from './commands/run-command.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { parseServerEnvironment } from './environment.ts';

await runCommand(async () => {
  const environment = parseServerEnvironment(process.env);
  const database = connectDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);
  await prepareCatalog(database);

  const app = buildApp({ database }, process.stdout);
  await app.listen({ host: environment.HOST, port: environment.PORT });
  closeWithGrace(async () => {
    await app.close();
    await database.destroy();
  });
});
