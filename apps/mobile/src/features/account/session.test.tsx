import { act, screen, waitFor } from '@testing-library/react-native';

import { storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import { createTestAccount } from '../../../../../dev/server/test-accounts.ts';
import { storeTolerance } from '../../../test/dining.tsx';
import { apiClient, listStoredIds, readServerIds } from '../../../test/records.ts';
import { createOnboardedServices, pressButton, renderApp, restartApp } from '../../../test/render-app.tsx';
import { signInFromProfile, signInServices, signOutFromProfile } from '../../../test/sign-in.ts';
import { buildMeal } from '../../../test/sync-device.ts';
import { SESSION_TOKEN_KEY } from './records.ts';

let services;
beforeEach(() => {
  services = createOnboardedServices();
});

describe('the token', () => {
  test('a token that outlived an uninstall is removed', async () => {
    await services.secureStorage.setString(SESSION_TOKEN_KEY, (await createTestAccount(apiClient)).token);

    await renderApp(services, '/profile');

    await screen.findByText('You’re a guest');
    expect(await services.secureStorage.getString(SESSION_TOKEN_KEY)).toBeNull();
  });

  test('a medication search does not carry it', async () => {
    await signInServices(services);
    await renderApp(services, '/profile');
    await screen.findByText('Backed up');

    const { config } = await act(() => services.http.get('/medications', { params: { term: 'ibuprofen' } }));

    expect(config.headers.Authorization).toBeUndefined();
  });

  test('an expired session keeps its entries, and uploads them after signing in again', async () => {
    const { user, headers } = await signInServices(services);
    await apiClient.delete('/auth/session', { headers });
    storeRecord(services.storage, 'meals', buildMeal('unsent-meal'));
    await renderApp(services, '/profile');
    await screen.findByText('Your sign-in has expired');
    await restartApp(services, '/profile');

    await signInFromProfile(services, { user });

    const newSession = await act(() => createTestAccount(apiClient, { email: user.email }));
    expect(await readServerIds(newSession, 'meals')).toEqual(['unsent-meal']);
  });
});

describe('a refused entry', () => {
  test('is counted in Profile, and a retry uploads it once the server accepts it', async () => {
    const account = await signInServices(services);
    storeRecord(services.storage, 'meals', { ...buildMeal('refused-meal'), syncState: 'failed' });
    await renderApp(services, '/profile');
    await screen.findByText('1 change couldn’t sync');

    await pressButton('Retry', 'link');

    await screen.findByText('Backed up');
    expect(await readServerIds(account, 'meals')).toEqual(['refused-meal']);
  });
});

describe('signing out', () => {
  let account;
  beforeEach(async () => {
    account = await signInServices(services);
    storeRecord(services.storage, 'meals', buildMeal('meal-1'));
    storeTolerance(services, 'gelatin', 'tolerated');
    storeTolerance(services, 'carrageenan', 'reacts');
  });

  test('warns about unsynced entries', async () => {
    services.connectivity.setOnline(false);
    await renderApp(services, '/profile');

    await pressButton('Sign out');

    expect(await screen.findByText('4 changes haven’t synced')).toBeVisible();
  });

  test('removes a draft', async () => {
    const draft = { stars: 4, body: 'Draft', dish: '', hadReaction: null, sensitivityLevel: null };
    storeRecord(services.storage, 'review-drafts', { id: 'draft', draft });
    await renderApp(services, '/profile');
    expect(listStoredIds(services, 'review-drafts')).toEqual(['draft']);

    await signOutFromProfile();

    expect(listStoredIds(services, 'review-drafts')).toEqual([]);
  });

  test('removes the log and tolerated entries, and keeps the level and reacts entries', async () => {
    await renderApp(services, '/profile');

    await signOutFromProfile();

    expect(['meals', 'tolerances', 'health-profile'].map((name) => listStoredIds(services, name))).toEqual([
      [],
      ['carrageenan'],
      ['current'],
    ]);
  });

  test('revokes the session', async () => {
    await renderApp(services, '/profile');

    await signOutFromProfile();

    await waitFor(() =>
      expect(apiClient.get('/meals', { headers: account.headers })).rejects.toMatchObject({ status: 401 }),
    );
  });

  test('lets nothing reach the next account', async () => {
    const nextAccount = await createTestAccount(apiClient);
    await renderApp(services, '/profile');
    await signOutFromProfile();

    await signInFromProfile(services, nextAccount);

    for (const collectionName of ['meals', 'tolerances', 'health-profile'])
      expect(await readServerIds(nextAccount, collectionName)).toEqual([]);
  });

  test('and in again brings the log back', async () => {
    await renderApp(services, '/profile');
    await signOutFromProfile();

    await signInFromProfile(services, account);

    expect(listStoredIds(services, 'meals')).toEqual(['meal-1']);
  });
});

test('erasing the phone removes what stayed, and returns to onboarding', async () => {
  storeTolerance(services, 'carrageenan', 'reacts');
  services.storage.setString('cache/medication', '{}');
  await renderApp(services, '/profile');

  await pressButton(/Erase what stays on this phone/);
  await pressButton('Erase everything');

  expect(await screen.findByRole('button', { name: 'I understand and accept' })).toBeVisible();
  expect(services.storage.getAllKeys()).toEqual([]);
});
