import { hash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { buildMedicationRecord } from '../../../../../packages/domain/test/builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';
import { prepareCatalog } from '../../catalog/prepare-catalog.ts';

const { app, database } = await createTestServer();

async function getManifest() {
  return (await app.inject('/snapshots/current')).json();
}

async function publishProduct(name) {
  await importFiles(database, { 'medications.jsonl': toJsonLines([buildMedicationRecord({ name })]) });
  await prepareCatalog(database);
  return getManifest();
}

test('the file has the size and the checksum of its manifest, and needs no account', async () => {
  const { checksum, downloadBytes, fileBytes } = await getManifest();

  const { rawPayload } = await app.inject(`/snapshots/${checksum}/file`);

  const file = gunzipSync(rawPayload);
  expect([rawPayload.length, file.length, hash('sha256', file)]).toEqual([
    downloadBytes,
    fileBytes,
    checksum,
  ]);
});

test('a start without a catalog change builds no snapshot', async () => {
  const manifest = await getManifest();

  await prepareCatalog(database);

  expect(await getManifest()).toEqual(manifest);
});

test('an import leads to a snapshot with its records', async () => {
  const { medicationCount } = await getManifest();

  expect((await publishProduct('First')).medicationCount).toBe(medicationCount + 1);
});

test('only the snapshot before the current one stays available', async () => {
  const manifests = [await getManifest(), await publishProduct('Second'), await publishProduct('Third')];

  const responses = await Promise.all(
    manifests.map(({ checksum }) => app.inject(`/snapshots/${checksum}/file`)),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 200, 200]);
});

test('a malformed checksum is refused', async () => {
  expect((await app.inject('/snapshots/latest/file')).statusCode).toBe(400);
});
