import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/databases.ts';
import { createDevDependencies } from '../../../dev/server/dependencies.ts';
import { buildApp } from '../src/app.ts';
import { importCatalog } from '../src/catalog/import-catalog.ts';
import { connectDatabase } from '../src/database/connection.ts';

/** Builds the API on a database of its own, for the test file that calls this at its top level. */
export async function createTestServer(dependencyOverrides = {}) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const database = connectDatabase(temporaryDatabase.url);
  const dependencies = { ...createDevDependencies(database), ...dependencyOverrides };
  const logLines = [];
  const app = buildApp(dependencies, { write: (line) => logLines.push(line) });
  afterAll(async () => {
    await app.close();
    await database.destroy();
    await temporaryDatabase.drop();
  });
  return { app, database, databaseUrl: temporaryDatabase.url, dependencies, logLines };
}

/** Imports a directory that holds `contentsByFileName`, and returns what the import reported. */
export async function importFiles(database, contentsByFileName, { allowsRemovals = false } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  const report = { rejections: [], summaries: [] };
  const reporter = {
    reportProgress() {},
    reportRejection: (location, cause) => report.rejections.push({ location, cause }),
    reportSummary: (source, summary) => report.summaries.push({ source, ...summary }),
  };
  try {
    for (const [fileName, contents] of Object.entries(contentsByFileName))
      await writeFile(path.join(directory, fileName), contents);
    await importCatalog(database, directory, { reporter, allowsRemovals });
    return report;
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function toJsonLines(records) {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}
