import { openAsBlob } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createMember, listFileNames, startUpload } from '../test/community-client.ts';
import { blockWrite } from '../test/database-locks.ts';
import { pushTolerance, startServerProcess } from '../test/server-process.ts';
import { createTestServer } from '../test/test-server.ts';
import { removeAbandonedUploads } from './features/media/cleanup.ts';

const DAY_MS = 86_400_000;
const PHOTO_PATH = path.join(import.meta.dirname, '../../../dev/samples/photo.jpg');

// Each test kills a server process. The member's own requests go to a second instance on the same storage.
const testServer = await createTestServer();
const { database, databaseUrl, dependencies } = testServer;
const { mediaDirectory } = dependencies;

let server, member;
beforeEach(async () => {
  [server, member] = await Promise.all([
    startServerProcess(databaseUrl, mediaDirectory),
    createMember(testServer),
  ]);
});
afterEach(async () => {
  await database.deleteFrom('users').execute();
  await rm(mediaDirectory, { recursive: true, force: true });
});

async function uploadPhoto() {
  const body = new FormData();
  body.set('file', await openAsBlob(PHOTO_PATH));
  return fetch(`${server.url}/media`, { method: 'POST', headers: member.headers, body });
}

/** Kills the server while the request of `sendRequest` waits to write to `tableName`. */
async function killDuringWrite(tableName, sendRequest) {
  const { write, release } = await blockWrite(database, tableName, () => sendRequest().catch(() => null));
  await server.stop('SIGKILL');
  await release();
  expect(await write).toBeNull();
}

async function listToleranceIds() {
  return (await member.read('/tolerances')).records.map(({ id }) => id);
}

async function runNextCleanup() {
  const clock = { getCurrentDate: () => new Date(Date.now() + DAY_MS) };
  await removeAbandonedUploads({ ...dependencies, clock });
}

describe('a kill during a sync', () => {
  test('keeps what was acknowledged, and nothing of the rest', async () => {
    await pushTolerance(server, member, 'dairy');

    await killDuringWrite('synced_records', () => pushTolerance(server, member, 'gelatin'));

    expect(await listToleranceIds()).toEqual(['dairy']);
  });

  test('lets the phone repeat the push after a restart', async () => {
    await killDuringWrite('synced_records', () => pushTolerance(server, member, 'gelatin'));

    await pushTolerance(await startServerProcess(databaseUrl, mediaDirectory), member, 'gelatin');

    expect(await listToleranceIds()).toEqual(['gelatin']);
  });
});

describe('a kill during an upload', () => {
  test('keeps an upload that was acknowledged', async () => {
    const media = await (await uploadPhoto()).json();

    await killDuringWrite('media', uploadPhoto);

    await member.post({ kind: 'photo', mediaId: media.id });
    expect((await member.send('GET', media.url)).statusCode).toBe(200);
  });

  test('of a whole file stores no row, and the cleanup removes the file', async () => {
    await killDuringWrite('media', uploadPhoto);

    expect(await database.selectFrom('media').select('id').execute()).toEqual([]);
    await runNextCleanup();
    expect(await listFileNames(mediaDirectory)).toEqual([]);
  });

  test('of a part of a file stores no row, and the cleanup removes the part', async () => {
    startUpload(server.url, member, 1_000_000);
    await expect.poll(() => listFileNames(mediaDirectory), { timeout: 30_000 }).toEqual(['original']);

    await server.stop('SIGKILL');

    expect(await database.selectFrom('media').select('id').execute()).toEqual([]);
    await runNextCleanup();
    expect(await listFileNames(mediaDirectory)).toEqual([]);
  });
});
