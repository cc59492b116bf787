import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openAsBlob } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { once as runOnce, range } from 'es-toolkit';
import { sql } from 'kysely';

import { startProductionServer } from '../../../dev/server/start-production-server.ts';
import { buildMedicationRecord } from '../../../packages/domain/test/builders.ts';
import { createTestServer, toJsonLines } from '../test/test-server.ts';
import { createSignedInUser } from '../test/test-users.ts';
import { removeAbandonedUploads } from './features/media/cleanup.ts';

const DAY_MS = 86_400_000;

const { app, database, databaseUrl, dependencies } = await createTestServer();
const directory = await mkdtemp(path.join(tmpdir(), 'main-test-'));
afterAll(() => rm(directory, { recursive: true }));

async function startServer() {
  const server = await startProductionServer(databaseUrl, { MEDIA_DIRECTORY: directory, WORKER_COUNT: '1' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

function postJson(url, headers, body) {
  return fetch(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function pushTolerance(server, { headers }, id) {
  const record = {
    id,
    updatedAt: '2027-01-01T12:00:00.000Z',
    status: 'reacts',
    note: '',
    observedOn: '2027-01-01',
  };
  return postJson(`${server.url}/tolerances`, headers, { records: [record] });
}

/** Stops a write midway: locks `tableName`, calls `startWrite`, and returns once that write waits for the lock. */
async function blockWrite(tableName, startWrite) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.table(tableName)} in exclusive mode`.execute(transaction);
  const release = runOnce(() => transaction.rollback().execute());
  onTestFinished(release);
  const write = startWrite();
  const blockedQueries = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await blockedQueries.execute(database)).rows.length, { timeout: 50_000 })
    .toBe(1);
  return { write, release };
}

test('SIGTERM lets a request in progress finish', async () => {
  const [server, user] = await Promise.all([startServer(), createSignedInUser(dependencies)]);
  const { write, release } = await blockWrite('synced_records', () => pushTolerance(server, user, 'dairy'));

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.logLines.join(), { timeout: 8000 }).toContain('draining requests');
  await release();

  expect((await write).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a kill during a sync keeps what was acknowledged, and nothing of the rest', async () => {
  const [server, user] = await Promise.all([startServer(), createSignedInUser(dependencies)]);
  await pushTolerance(server, user, 'dairy');
  const { write, release } = await blockWrite('synced_records', () =>
    pushTolerance(server, user, 'gelatin').catch(() => null),
  );

  await server.stop('SIGKILL');
  await release();

  const { records } = (await app.inject({ url: '/tolerances', headers: user.headers })).json();
  expect(await write).toBeNull();
  expect(records.map(({ id }) => id)).toEqual(['dairy']);
});

test('a kill during an upload serves nothing, and its files are removed later', async () => {
  const [server, user] = await Promise.all([startServer(), createSignedInUser(dependencies)]);
  const body = new FormData();
  body.set('file', await openAsBlob(path.join(import.meta.dirname, '../../../dev/samples/photo.jpg')));
  const { release } = await blockWrite('media', () =>
    fetch(`${server.url}/media`, { method: 'POST', headers: user.headers, body }).catch(() => null),
  );

  await server.stop('SIGKILL');
  await release();
  await removeAbandonedUploads({
    database,
    mediaDirectory: directory,
    clock: { getCurrentDate: () => new Date(Date.now() + DAY_MS) },
  });

  expect(await database.selectFrom('media').select('id').execute()).toEqual([]);
  expect(await readdir(path.join(directory, 'incoming'))).toEqual([]);
});

test('a kill during an import leaves none of its records', async () => {
  const records = range(2000).map((index) => buildMedicationRecord({ sourceId: `new-${index}` }));
  await writeFile(path.join(directory, 'medications.jsonl'), toJsonLines(records));
  // The import has written every record when it reaches the search tables.
  const { write: importProcess, release } = await blockWrite('medication_words', () =>
    spawn(process.execPath, [path.join(import.meta.dirname, 'commands/import-catalog.ts'), directory], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    }),
  );

  importProcess.kill('SIGKILL');
  await once(importProcess, 'close');
  await release();

  expect((await app.inject('/medications/new-0')).statusCode).toBe(404);
  expect((await app.inject('/medications?term=ibuprofen')).json().results).not.toEqual([]);
});

test('the log holds no search term, coordinate, email address or token', async () => {
  const [server, user] = await Promise.all([startServer(), createSignedInUser(dependencies)]);
  for (const url of [
    '/medications?term=zelvaprin',
    '/restaurants?lat=36.16&lng=-86.78',
    '/zelvaprin',
    '/%zelvaprin',
    '/auth/session',
  ]) {
    await fetch(server.url + url, { headers: user.headers });
  }
  await postJson(`${server.url}/auth/verify-code`, {}, { email: user.email, code: '123456' });

  await server.stop();

  const log = server.logLines.join('\n');
  expect(log).toContain('/auth/verify-code');
  expect(['zelvaprin', '36.16', user.email, user.token].filter((secret) => log.includes(secret))).toEqual([]);
});

test('without store credentials, a development purchase is refused', async () => {
  const [server, user] = await Promise.all([startServer(), createSignedInUser(dependencies)]);

  const response = await postJson(`${server.url}/purchases`, user.headers, {
    store: 'apple',
    token: 'fake:1:9999999999999:',
  });

  expect((await response.json()).error.code).toBe('store_unavailable');
});
