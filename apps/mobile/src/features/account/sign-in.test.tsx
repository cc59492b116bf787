import { act, screen, userEvent } from '@testing-library/react-native';

import { storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import {
  createTestAccount,
  createTestEmail,
  readMailedCode,
} from '../../../../../dev/server/test-accounts.ts';
import { apiClient, listStoredIds, readServerIds } from '../../../test/records.ts';
import { createOnboardedServices, enterText, pressButton, renderApp } from '../../../test/render-app.tsx';
import { signInFromProfile, submitEmailAndCode } from '../../../test/sign-in.ts';
import { buildMeal } from '../../../test/sync-device.ts';
import { openSignIn } from './sign-in/open-sign-in.ts';

let services;
beforeEach(() => {
  services = createOnboardedServices();
});

async function openCodeStep(email = createTestEmail()) {
  await renderApp(services, '/sign-in');
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return act(() => readMailedCode(apiClient, email));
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

    await signInFromProfile(services, account);

    expect(listStoredIds(services, 'meals').sort()).toEqual(['account-meal', 'guest-meal']);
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

    await signInFromProfile(services, account);

    expect(screen.getByText('Your level is now 4, as in your account.')).toBeVisible();
  });
});
