import path from 'node:path';
import { parseArgs } from 'node:util';

import { createConsoleReporter } from '../catalog/console-reporter.ts';
import { importCatalog } from '../catalog/import-catalog.ts';
import { refreshSections } from '../catalog/prepare-catalog.ts';
import { publishSnapshot } from '../catalog/snapshot/publish-snapshot.ts';
import { connectDatabase, DEFAULT_DATABASE_URL } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'allow-removals': { type: 'boolean', default: false } },
  });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error('Usage: npm run catalog:import -- <directory> [--allow-removals]');
  }

  const database = connectDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  await migrateDatabase(database);
  await refreshSections(database);
  await importCatalog(database, path.resolve(directory), {
    reporter: createConsoleReporter(),
    allowsRemovals: values['allow-removals'],
  });
  console.log('Building the offline snapshot');
  await publishSnapshot(database);
  await database.destroy();
});
