import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import {
  createTestAccount,
  createTestEmail,
  readMailedCode,
} from '../../../../../dev/server/test-accounts.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { signInServices, submitEmailAndCode } from '../../../test/sign-in.ts';
import { buildMeal } from '../../../test/sync-device.ts';
import { SESSION_TOKEN_KEY } from './records.ts';
import { openSignIn } from './sign-in/open-sign-in.ts';

const { http: apiClient } = createTestServices();

let services;
beforeEach(() => {
  services = createOnboardedServices();
});

function storeTolerance(id, status) {
  storeRecord(services.storage, 'tolerances', { id, status, note: '', observedOn: '2027-01-01' });
}

function getStoredIds(collectionName) {
  const prefix = `${collectionName}/`;
  return services.storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

async function readServerIds({ headers }, collectionName) {
  return (await apiClient.get(`/${collectionName}`, { headers })).data.records.map(({ id }) => id);
}

async function signInFromProfile({ user }) {
  await pressButton('Sign in');
  await submitEmailAndCode(services, user.email);
  await screen.findByText('Backed up');
}

async function signOutFromProfile() {
  await screen.findByText('Backed up');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('You’re a guest');
}

async function openCodeStep(email = createTestEmail()) {
  await renderApp(services, '/sign-in');
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return readMailedCode(apiClient, email);
}

describe('signing in', () => {
  test('a new user chooses a name, and returns to the screen that asked', async () => {
    await renderApp(services, '/profile');
    await pressButton('Sign in');

    await submitEmailAndCode(services, createTestEmail());
    await enterText('Display name', 'Dana');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Dana/ })).toBeVisible();
  });

  test('a feature can name the screen that follows', async () => {
    const { user } = await createTestAccount(apiClient);
    await renderApp(services);
    await act(() => openSignIn('/account/delete'));

    await submitEmailAndCode(services, user.email);

    expect(await screen.findByText('Delete your account?')).toBeVisible();
  });

  test('the email step says that the log will be uploaded', async () => {
    await renderApp(services, '/sign-in');

    expect(await screen.findByText(/Your log, level and tolerances will be uploaded/)).toBeVisible();
  });

  test('a mistyped address is explained', async () => {
    await renderApp(services, '/sign-in');

    await enterText('Email', 'dana@example');
    await pressButton('Send code');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  });

  test('a mail failure is explained, and the app stays a working guest', async () => {
    await renderApp(services, '/profile');
    await pressButton('Sign in');

    await enterText('Email', 'dana@example.invalid');
    await pressButton('Send code');
    await screen.findByText(/We couldn’t send the email/);
    await pressButton('Close');

    expect(await screen.findByText('You’re a guest')).toBeVisible();
  });

  test('an incorrect code is explained', async () => {
    const code = await openCodeStep();

    await enterText('Code', code === '000000' ? '000001' : '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  });

  test('a code pasted with the words around it works', async () => {
    const code = await openCodeStep();

    await enterText('Code', `Your sign-in code is ${code.slice(0, 3)} ${code.slice(3)}.`);

    expect(await screen.findByText('What should we call you?')).toBeVisible();
  });

  test('a code entered after an incorrect one replaces it', async () => {
    const code = await openCodeStep();
    await enterText('Code', code === '000000' ? '000001' : '000000');
    await screen.findByText(/That code isn’t right/);

    await userEvent.type(screen.getByLabelText('Code'), code, { skipBlur: true });

    expect(await screen.findByText('What should we call you?')).toBeVisible();
  });

  test('a new code can be sent after the countdown', async () => {
    await openCodeStep();
    expect(screen.queryByRole('link', { name: 'Send a new code' })).toBeNull();

    await act(() => services.clock.setCurrentDate(new Date(Date.now() + 31_000)));
    await pressButton('Send a new code', 'link');

    expect(await screen.findByText(/We sent a new code/)).toBeVisible();
  });

  test("the guest's log and the account's are merged", async () => {
    const account = await createTestAccount(apiClient);
    const records = [{ ...buildMeal('account-meal'), updatedAt: '2027-01-01T12:00:00.000Z' }];
    await apiClient.post('/meals', { records }, { headers: account.headers });
    storeRecord(services.storage, 'meals', buildMeal('guest-meal'));
    await renderApp(services, '/profile');

    await signInFromProfile(account);

    expect(getStoredIds('meals').sort()).toEqual(['account-meal', 'guest-meal']);
    expect(await readServerIds(account, 'meals')).toEqual(['account-meal', 'guest-meal']);
  });

  test('a higher level from the account is announced', async () => {
    const account = await createTestAccount(apiClient);
    const updatedAt = '2020-01-01T12:00:00.000Z';
    const value = { sensitivityLevel: 4, anaphylaxisHistory: 'no', disclaimerAcceptedAt: updatedAt };
    await apiClient.post(
      '/health-profile',
      { records: [{ id: 'current', updatedAt, value }] },
      { headers: account.headers },
    );
    await renderApp(services, '/profile');

    await signInFromProfile(account);

    expect(screen.getByText('Your level is now 4, as in your account.')).toBeVisible();
  });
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

    const { config } = await services.http.get('/medications', { params: { term: 'ibuprofen' } });

    expect(config.headers.Authorization).toBeUndefined();
  });

  test('an expired session keeps its entries, and uploads them after signing in again', async () => {
    const { user, headers } = await signInServices(services);
    await apiClient.delete('/auth/session', { headers });
    storeRecord(services.storage, 'meals', buildMeal('unsent-meal'));
    await renderApp(services, '/profile');
    await screen.findByText('Your sign-in has expired');
    await restartApp(services, '/profile');

    await signInFromProfile({ user });

    expect(await readServerIds(await createTestAccount(apiClient, { email: user.email }), 'meals')).toEqual([
      'unsent-meal',
    ]);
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
    storeTolerance('gelatin', 'tolerated');
    storeTolerance('carrageenan', 'reacts');
  });

  test('warns about unsynced entries', async () => {
    services.connectivity.setOnline(false);
    await renderApp(services, '/profile');

    await pressButton('Sign out');

    expect(await screen.findByText('4 changes haven’t synced')).toBeVisible();
  });

  test('removes the log and tolerated entries, and keeps the level and reacts entries', async () => {
    await renderApp(services, '/profile');

    await signOutFromProfile();

    expect(['meals', 'tolerances', 'health-profile'].map(getStoredIds)).toEqual([
      [],
      ['carrageenan'],
      ['current'],
    ]);
  });

  test('revokes the session', async () => {
    await renderApp(services, '/profile');

    await signOutFromProfile();

    await waitFor(() => expect(readServerIds(account, 'meals')).rejects.toMatchObject({ status: 401 }));
  });

  test('lets nothing reach the next account', async () => {
    const nextAccount = await createTestAccount(apiClient);
    await renderApp(services, '/profile');
    await signOutFromProfile();

    await signInFromProfile(nextAccount);

    for (const collectionName of ['meals', 'tolerances', 'health-profile'])
      expect(await readServerIds(nextAccount, collectionName)).toEqual([]);
  });

  test('and in again brings the log back', async () => {
    await renderApp(services, '/profile');
    await signOutFromProfile();

    await signInFromProfile(account);

    expect(getStoredIds('meals')).toEqual(['meal-1']);
  });
});

test('erasing the phone removes what stayed, and returns to onboarding', async () => {
  storeTolerance('carrageenan', 'reacts');
  services.storage.setString('cache/medication', '{}');
  await renderApp(services, '/profile');

  await pressButton(/Erase what stays on this phone/);
  await pressButton('Erase everything');

  expect(await screen.findByRole('button', { name: 'I understand and accept' })).toBeVisible();
  expect(services.storage.getAllKeys()).toEqual([]);
});
