import { spawn } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { range } from 'es-toolkit';

import { buildMedicationRecord } from '../../../../packages/domain/test/builders.ts';
import { blockWrite } from '../../test/database-locks.ts';
import { createTestServer, importFiles, toJsonLines } from '../../test/test-server.ts';
import { prepareCatalog } from '../catalog/prepare-catalog.ts';

const COMMAND_PATH = path.join(import.meta.dirname, 'import-catalog.ts');
const OLD_RECORD = buildMedicationRecord({ sourceId: 'old', name: 'Zelvaprin' });
/** Several batches. */
const NEW_RECORDS = range(300).map((index) =>
  buildMedicationRecord({ sourceId: `new-${index}`, name: 'Zelvaprin' }),
);

const { app, database, databaseUrl } = await createTestServer();

beforeEach(async () => {
  await importFiles(database, { 'medications.jsonl': toJsonLines([OLD_RECORD]) }, { allowsRemovals: true });
  await prepareCatalog(database);
});

async function getJson(url) {
  return (await app.inject(url)).json();
}

/** Imports `NEW_RECORDS`, and kills the command while it waits to write to `tableName`. */
async function killImportAt(tableName) {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'import-crash-'));
  await writeFile(path.join(directory.path, 'medications.jsonl'), toJsonLines(NEW_RECORDS));
  const { write: importProcess, release } = await blockWrite(database, tableName, () =>
    spawn(process.execPath, [COMMAND_PATH, directory.path], {
      env: { ...process.env, DATABASE_URL: databaseUrl, TMPDIR: directory.path },
    }),
  );
  importProcess.kill('SIGKILL');
  await once(importProcess, 'close');
  await release();
}

test('a kill after every record is written leaves the previous catalog', async () => {
  await killImportAt('medication_words');

  const { results } = await getJson('/medications?term=zelvaprin');
  expect(results.map(({ record }) => record.sourceId)).toEqual(['old']);
  expect((await app.inject('/medications/new-0')).statusCode).toBe(404);
});

describe('a kill while the snapshot is stored', () => {
  test('leaves the previous snapshot whole', async () => {
    const manifest = await getJson('/snapshots/current');

    await killImportAt('snapshot_chunks');

    const { rawPayload } = await app.inject(`/snapshots/${manifest.checksum}/file`);
    expect(await getJson('/snapshots/current')).toEqual(manifest);
    expect(hash('sha256', gunzipSync(rawPayload))).toBe(manifest.checksum);
  });

  test('leads to a snapshot of the imported records at the next start', async () => {
    const { medicationCount } = await getJson('/snapshots/current');
    await killImportAt('snapshot_chunks');

    await prepareCatalog(database);

    expect((await getJson('/snapshots/current')).medicationCount).toBe(
      medicationCount - 1 + NEW_RECORDS.length,
    );
  });
});
