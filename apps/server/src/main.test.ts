import { blockWrite } from '../test/database-locks.ts';
import { postJson, pushTolerance, startServerProcess } from '../test/server-process.ts';
import { createTestServer } from '../test/test-server.ts';
import { createSignedInUser } from '../test/test-users.ts';

const { database, databaseUrl, dependencies } = await createTestServer();
const { mediaDirectory } = dependencies;

test('SIGTERM lets a request in progress finish', async () => {
  const [server, user] = await Promise.all([
    startServerProcess(databaseUrl, mediaDirectory),
    createSignedInUser(dependencies),
  ]);
  const { write, release } = await blockWrite(database, 'synced_records', () =>
    pushTolerance(server, user, 'dairy'),
  );

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.logLines.join(), { timeout: 8000 }).toContain('draining requests');
  await release();

  expect((await write).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the log holds no search term, coordinate, email address or token', async () => {
  const [server, user] = await Promise.all([
    startServerProcess(databaseUrl, mediaDirectory),
    createSignedInUser(dependencies),
  ]);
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
  const [server, user] = await Promise.all([
    startServerProcess(databaseUrl, mediaDirectory),
    createSignedInUser(dependencies),
  ]);

  const response = await postJson(`${server.url}/purchases`, user.headers, {
    store: 'apple',
    token: 'fake:1:9999999999999:',
  });

  expect((await response.json()).error.code).toBe('store_unavailable');
});
