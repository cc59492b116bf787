import path from 'node:path';

import { connectDatabase, DEFAULT_DATABASE_URL } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runCuratorCommand } from '../features/community/index.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const database = connectDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  await migrateDatabase(database);
  const mediaDirectory = path.resolve(process.env.MEDIA_DIRECTORY ?? 'media');
  console.log(await runCuratorCommand({ database, mediaDirectory }, process.argv.slice(2)));
  await database.destroy();
});
