import { act, screen } from '@testing-library/react-native';

import { storeSetting } from '../../../dev/fakes/stored-records.ts';
import { createTestAccount, createTestEmail, readMailedCode } from '../../../dev/server/test-accounts.ts';
import { SESSION_TOKEN_KEY } from '../src/features/account/records.ts';
import { enterText, pressButton } from './render-app.tsx';

/** Signs `services` in to a real account, before `renderApp`. Takes `{ email, displayName }`. */
export async function signInServices(services, options) {
  const account = await createTestAccount(services.http, options);
  await services.secureStorage.setString(SESSION_TOKEN_KEY, account.token);
  storeSetting(services.storage, 'account', {
    user: account.user,
    signInId: account.user.id,
    isExpired: false,
  });
  return account;
}

/** Completes the open sign-in screen with the code that the SMTP catcher receives. */
export async function submitEmailAndCode(services, email) {
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await enterText('Code', await act(() => readMailedCode(services.http, email)));
}

/** Creates an account through the screens, and ends in Profile after the first sync. */
export async function signUpFromHome(services) {
  await pressButton('Profile');
  await pressButton('Sign in');
  await submitEmailAndCode(services, createTestEmail());
  await pressButton('Not now');
  await screen.findByText('Backed up');
}

export async function signInFromProfile(services, { user }) {
  await pressButton('Sign in');
  await submitEmailAndCode(services, user.email);
  await screen.findByText('Backed up');
}

/** Waits for the backup, so that the confirmation does not warn of unsynced changes. */
export async function signOutFromProfile() {
  await screen.findByText('Backed up');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('You’re a guest');
}
