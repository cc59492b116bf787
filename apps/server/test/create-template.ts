import { createTemporaryDatabase } from '../../../dev/server/databases.ts';
import { prepareCatalog } from '../src/catalog/prepare-catalog.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

/** Migrates one database and loads the curated catalog; each test file clones it. */
export default async function createTemplate(project) {
  const template = await createTemporaryDatabase();
  const database = connectDatabase(template.url);
  await migrateDatabase(database);
  await prepareCatalog(database);
  await database.destroy();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
