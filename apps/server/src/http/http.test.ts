import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { sql } from 'kysely';

import { DATABASE_URL } from '../../../../dev/server/databases.ts';
import { createTestServer } from '../../test/test-server.ts';
import { createSignedInUser } from '../../test/test-users.ts';
import { buildApp } from '../app.ts';
import { connectDatabase } from '../database/connection.ts';
import { parseServerEnvironment } from '../environment.ts';

const { app, database, dependencies } = await createTestServer();

/** A TCP proxy to this file's database. To its clients, `stop` and `start` look like a restart of PostgreSQL. */
async function startDatabaseProxy() {
  const url = new URL(DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const proxy = createServer((client) => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;
  url.pathname = (await sql`select current_database() as name`.execute(database)).rows[0].name;
  return {
    url: url.href,
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      for (const socket of sockets) socket.destroy();
      return once(proxy.close(), 'close');
    },
  };
}

test('during a database restart the server answers 503, and afterwards it recovers', async () => {
  const proxy = await startDatabaseProxy();
  const proxiedDatabase = connectDatabase(proxy.url);
  onTestFinished(() => proxiedDatabase.destroy().then(proxy.stop));
  const server = buildApp({ ...dependencies, database: proxiedDatabase });
  const { headers } = await createSignedInUser(dependencies);
  const getStatus = async () => (await server.inject({ url: '/meals', headers })).statusCode;

  const statusCodes = [await getStatus()];
  await proxy.stop();
  statusCodes.push(await getStatus(), await getStatus());
  await proxy.start();
  statusCodes.push(await getStatus());

  expect(statusCodes).toEqual([200, 503, 503, 200]);
});

test('a body over 1 MiB is refused with the limit', async () => {
  const body = { email: 'a'.repeat(1024 * 1024) };

  const response = await app.inject({ method: 'POST', url: '/auth/request-code', body });

  expect(response.statusCode).toBe(413);
  expect(response.json().error).toEqual({
    code: 'body_too_large',
    message: expect.stringContaining('1048576'),
  });
});

describe('the limit of writes per client', () => {
  const clientLimits = { writesPerMinute: 2, codeRequestsPerHour: 100 };

  async function getThirdResponse(request) {
    const server = buildApp({ ...dependencies, clientLimits });
    await server.inject(request);
    await server.inject(request);
    return server.inject(request);
  }

  test('refuses a further write, and says when to retry', async () => {
    const response = await getThirdResponse({ method: 'POST', url: '/auth/verify-code', body: {} });

    expect([response.statusCode, response.json().error.code]).toEqual([429, 'rate_limited']);
    expect(response.headers).toHaveProperty('retry-after');
  });

  test('does not apply to reads', async () => {
    expect((await getThirdResponse('/medications?term=ibuprofen')).statusCode).toBe(200);
  });
});

test('the OpenAPI document describes a route with its security, body and error shape', async () => {
  const { post } = (await app.inject('/openapi.json')).json().paths['/meals'];

  expect(post.security).toEqual([{ bearerToken: [] }]);
  expect(JSON.stringify(post.requestBody)).toContain('eatenAt');
  expect(post.responses.default.content['application/json'].schema.required).toEqual(['error']);
});

test('only the two sign-in routes accept a write without a token', async () => {
  const { paths } = (await app.inject('/openapi.json')).json();
  const openUrls = [];

  for (const [pathPattern, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations).filter((name) => name !== 'get')) {
      const url = pathPattern.replace('{id}', crypto.randomUUID());
      if ((await app.inject({ method, url })).statusCode !== 401) openUrls.push(url);
    }
  }

  expect(openUrls).toEqual(['/auth/request-code', '/auth/verify-code']);
});

test.each(['AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'])('the production server needs %s', (name) => {
  const variables = {
    DATABASE_URL: 'postgres://127.0.0.1/alpha_gal',
    AUTH_SECRET: 'a'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1:25',
    MAIL_FROM: 'sign-in@example.com',
  };

  expect(() => parseServerEnvironment({ ...variables, [name]: undefined })).toThrow(name);
});
