import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { startMailCatcher } from '../../../../../dev/server/mail-catcher.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { createSignedInUser } from '../../../test/test-users.ts';
import { buildApp } from '../../app.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const { app, database, dependencies, logLines } = await createTestServer();
const { clock, mailer } = dependencies;

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function postCodeRequest(email, { server = app, ...options } = {}) {
  return server.inject({ method: 'POST', url: '/auth/request-code', body: { email }, ...options });
}

async function requestCode(email) {
  await postCodeRequest(email);
  return /\d{6}/.exec(mailer.messages.at(-1).text)[0];
}

function verifyCode(email, code) {
  return app.inject({ method: 'POST', url: '/auth/verify-code', body: { email, code } });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function getSession(token) {
  return app.inject({ url: '/auth/session', headers: { authorization: `Bearer ${token}` } });
}

describe('codes', () => {
  test('a mailed code gives a token for the account of that address', async () => {
    const email = createEmail();

    const { token, user } = (await verifyCode(email, await requestCode(email))).json();

    expect(user).toMatchObject({ email, displayName: 'New member', isPremium: false });
    expect((await getSession(token)).json()).toEqual({ user });
  });

  test('an address with capitals and spaces signs in to the same account', async () => {
    const user = await createSignedInUser(dependencies);

    const response = await verifyCode(`${user.email}\n`, await requestCode(` ${user.email.toUpperCase()} `));

    expect(response.json().user.id).toBe(user.id);
  });

  test.each([
    '',
    'ann',
    'ann@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('the address %j is refused', async (email) => {
    expect((await postCodeRequest(email)).statusCode).toBe(400);
  });

  test('the reply to a code request is the same with and without an account', async () => {
    const user = await createSignedInUser(dependencies);

    const responses = [await postCodeRequest(user.email), await postCodeRequest(createEmail())];

    expect(responses.map(({ statusCode, body }) => [statusCode, body])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('a code that is %i minutes old answers %i', async (minuteCount, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);

    clock.advance(minuteCount * MINUTE_MS);

    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  test('a code works once, also under concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, code)));

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(1);
  });

  test('a code does not sign in another address', async () => {
    const code = await requestCode(createEmail());

    expect((await verifyCode(createEmail(), code)).statusCode).toBe(400);
  });

  test.each([
    [4, undefined],
    [5, 'too_many_attempts'],
  ])(
    'after %i incorrect attempts the correct code gives the error %s',
    async (attemptCount, expectedCode) => {
      const email = createEmail();
      const code = await requestCode(email);
      for (let index = 0; index < attemptCount; index++) await verifyCode(email, getIncorrectCode(code));

      expect((await verifyCode(email, code)).json().error?.code).toBe(expectedCode);
    },
  );

  test('concurrent incorrect attempts share one attempt count', async () => {
    const email = createEmail();
    const code = getIncorrectCode(await requestCode(email));

    const responses = await Promise.all(Array.from({ length: 30 }, () => verifyCode(email, code)));

    expect(responses.filter((response) => response.json().error.code === 'code_incorrect')).toHaveLength(4);
  });

  test('neither the database nor the log holds a code or a token', async () => {
    const user = await createSignedInUser(dependencies);
    const code = await requestCode(user.email);
    await getSession(user.token);

    const { rows } = await sql`
      select (select json_agg(c) from sign_in_codes c) as codes, (select json_agg(s) from sessions s) as sessions
    `.execute(database);

    const storedText = JSON.stringify(rows) + logLines.join('');
    for (const secret of [`"${code}"`, user.token, user.email]) expect(storedText).not.toContain(secret);
  });
});

describe('limits on code requests', () => {
  test('an address gets five codes an hour, also under concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(email)));

    const refusals = responses.filter(({ statusCode }) => statusCode === 429);
    expect(refusals).toHaveLength(3);
    expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(3500);
  });

  test('an address gets ten codes a day', async () => {
    const email = createEmail();

    for (let hour = 0; hour < 23; hour++) {
      await postCodeRequest(email);
      clock.advance(60 * MINUTE_MS);
    }

    expect(mailer.messages.filter(({ to }) => to === email)).toHaveLength(10);
  });

  test('a client is limited across addresses, whatever its X-Forwarded-For header says', async () => {
    const server = buildApp({
      ...dependencies,
      clientLimits: { writesPerMinute: 100, codeRequestsPerHour: 2 },
    });
    const statusCodes = [];

    for (const [index, remoteAddress] of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'].entries()) {
      const headers = { 'x-forwarded-for': `198.51.100.${index}` };
      statusCodes.push((await postCodeRequest(createEmail(), { server, remoteAddress, headers })).statusCode);
    }

    expect(statusCodes).toEqual([204, 204, 429, 204]);
  });
});

describe('SMTP', () => {
  test('the code reaches the mail server', async () => {
    const codesByEmail = new Map();
    const mailCatcher = await startMailCatcher((email, code) => codesByEmail.set(email, code));
    onTestFinished(mailCatcher.stop);
    const email = createEmail();

    await postCodeRequest(email, { server: buildApp({ ...dependencies, mailer: mailCatcher.mailer }) });

    expect((await verifyCode(email, codesByEmail.get(email))).statusCode).toBe(200);
  });

  test('while the mail server is down, requests answer 503 and do not use up the limit', async () => {
    const mailCatcher = await startMailCatcher(() => {});
    await mailCatcher.stop();
    const server = buildApp({ ...dependencies, mailer: mailCatcher.mailer });
    const email = createEmail();
    for (let index = 0; index < 6; index++) await postCodeRequest(email, { server });

    const response = await postCodeRequest(email, { server });

    expect([response.statusCode, response.json().error.code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('sessions', () => {
  test('a session expires after 90 days', async () => {
    const { token } = await createSignedInUser(dependencies);

    clock.advance(90 * DAY_MS);

    expect((await getSession(token)).json().error.code).toBe('unauthenticated');
  });

  test('reading the session extends it', async () => {
    const { token } = await createSignedInUser(dependencies);
    clock.advance(60 * DAY_MS);
    await getSession(token);

    clock.advance(60 * DAY_MS);

    expect((await getSession(token)).statusCode).toBe(200);
  });

  test('signing out ends that session and no other', async () => {
    const user = await createSignedInUser(dependencies);
    const { token: otherToken } = (await verifyCode(user.email, await requestCode(user.email))).json();

    await app.inject({ method: 'DELETE', url: '/auth/session', headers: user.headers });

    expect((await getSession(user.token)).statusCode).toBe(401);
    expect((await getSession(otherToken)).statusCode).toBe(200);
  });
});
