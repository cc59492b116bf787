import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { createTestServer } from '../../../test/test-server.ts';
import { createSignedInUser } from '../../../test/test-users.ts';
import { runCleanup } from './cleanup.ts';
import { deleteAccount, getUserMediaDirectory } from './deletion.ts';

const { app, database, dependencies } = await createTestServer();
afterAll(() => rm(dependencies.mediaDirectory, { recursive: true, force: true }));

function updateUser({ headers }, id, body) {
  return app.inject({ method: 'PATCH', url: `/users/${id}`, headers, body });
}

function requestDeletion({ headers }) {
  return app.inject({ method: 'DELETE', url: '/account', headers });
}

async function createMediaFile(user) {
  const directory = getUserMediaDirectory(dependencies.mediaDirectory, user.id);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'photo.jpg'), 'photo');
  return path.join(directory, 'photo.jpg');
}

async function findTablesContaining(text) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.id(name)} t where strpos(t::text, ${text}) > 0`.execute(
      database,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('profiles', () => {
  test('a public profile holds only the id, name and creation time', async () => {
    const { id, createdAt } = await createSignedInUser(dependencies, { displayName: 'Ann' });

    const response = await app.inject(`/users/${id}`);

    expect(response.json()).toEqual({ id, displayName: 'Ann', createdAt });
  });

  test('a user can change their display name', async () => {
    const user = await createSignedInUser(dependencies);

    await updateUser(user, user.id, { displayName: ' Zoë O’Neil ' });

    expect((await app.inject(`/users/${user.id}`)).json().displayName).toBe('Zoë O’Neil');
  });

  test.each(['', '  ', '\u200b', 'Ann\0', 'Ann\nLee', '\u202eAnn', 'A'.repeat(41)])(
    'the display name %j is refused',
    async (displayName) => {
      const user = await createSignedInUser(dependencies);

      expect((await updateUser(user, user.id, { displayName })).statusCode).toBe(400);
    },
  );

  test('another user cannot change a profile', async () => {
    const owner = await createSignedInUser(dependencies, { displayName: 'Ann' });

    const response = await updateUser(await createSignedInUser(dependencies), owner.id, {
      displayName: 'Eve',
    });

    expect(response.statusCode).toBe(403);
    expect((await app.inject(`/users/${owner.id}`)).json().displayName).toBe('Ann');
  });

  test.each([{ isPremium: true }, { premiumUntil: '2099-01-01T00:00:00.000Z' }])(
    'a client cannot set %j',
    async (fields) => {
      const user = await createSignedInUser(dependencies);

      expect((await updateUser(user, user.id, { displayName: 'Ann', ...fields })).statusCode).toBe(400);
    },
  );
});

describe('deletion', () => {
  test('no table holds the id or address of a deleted account', async () => {
    const user = await createSignedInUser(dependencies);
    const deletions = [{ id: 'meal-1', updatedAt: '2027-01-01T12:00:00.000Z' }];
    await app.inject({ method: 'POST', url: '/meals', headers: user.headers, body: { deletions } });
    expect(await findTablesContaining(user.id)).toContain('synced_records');

    await requestDeletion(user);

    expect(await findTablesContaining(user.id)).toEqual([]);
    expect(await findTablesContaining(user.email)).toEqual([]);
  });

  test('deletion removes the media files of that account only', async () => {
    const user = await createSignedInUser(dependencies);
    const filePaths = [
      await createMediaFile(user),
      await createMediaFile(await createSignedInUser(dependencies)),
    ];

    await requestDeletion(user);

    expect(filePaths.map((filePath) => existsSync(filePath))).toEqual([false, true]);
  });

  test('the cleanup removes media files that a crash after the transaction left', async () => {
    const user = await createSignedInUser(dependencies);
    const filePath = await createMediaFile(user);
    await deleteAccount(dependencies, user);

    await runCleanup(dependencies);

    expect(existsSync(filePath)).toBe(false);
  });

  test('deletion leaves other accounts alone', async () => {
    const otherUser = await createSignedInUser(dependencies);

    await requestDeletion(await createSignedInUser(dependencies));

    expect((await app.inject({ url: '/auth/session', headers: otherUser.headers })).statusCode).toBe(200);
  });

  test('a repeated deletion succeeds', async () => {
    const user = await createSignedInUser(dependencies);
    await requestDeletion(user);

    expect((await requestDeletion(user)).statusCode).toBe(204);
  });

  test('the token of a deleted account is refused as such', async () => {
    const user = await createSignedInUser(dependencies);
    await requestDeletion(user);

    const response = await app.inject({ url: '/meals', headers: user.headers });

    expect([response.statusCode, response.json().error.code]).toEqual([401, 'account_deleted']);
  });

  test('an expired session cannot delete its account', async () => {
    const user = await createSignedInUser(dependencies);
    dependencies.clock.advance(91 * 24 * 60 * 60_000);

    expect((await requestDeletion(user)).statusCode).toBe(401);
    expect((await app.inject(`/users/${user.id}`)).statusCode).toBe(200);
  });
});
