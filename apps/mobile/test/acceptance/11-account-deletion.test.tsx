import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { storeRecord } from '../../../../dev/fakes/stored-records.ts';
import { SESSION_TOKEN_KEY } from '../../src/features/account/records.ts';
import { createOnboardedServices, enterText, pressButton, renderApp } from '../render-app.tsx';
import { signUpFromHome } from '../sign-in.ts';
import { buildMeal } from '../sync-device.ts';

let services, user;
beforeEach(async () => {
  services = createOnboardedServices();
  storeRecord(services.storage, 'meals', buildMeal('meal-1'));
  await renderApp(services);
  await signUpFromHome(services);
  ({ user } = (await act(() => services.http.get('/auth/session'))).data);
  await pressButton('Delete account');
});

async function confirmDeletion() {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
}

async function expectSignedOutHome() {
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  await pressButton('Profile');
  expect(await screen.findByText('You’re a guest')).toBeVisible();
}

async function getProfileStatus() {
  return (await act(() => services.http.get(`/users/${user.id}`, { validateStatus: null }))).status;
}

test('deleting the account returns to the signed-out Home, and the profile is gone from the server', async () => {
  await confirmDeletion();

  await expectSignedOutHome();
  expect(await getProfileStatus()).toBe(404);
});

test('deleting the account leaves only the level on the phone', async () => {
  await confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  expect(services.storage.getAllKeys()).toEqual(['health-profile/current']);
  expect(await services.secureStorage.getString(SESSION_TOKEN_KEY)).toBeNull();
});

test('deletion needs the word DELETE', async () => {
  await enterText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a failed request wipes nothing, and the screen says so', async () => {
  services.http.interceptors.request.use((config) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  await confirmDeletion();

  expect(await screen.findByText('Nothing was removed from this phone')).toBeVisible();
  expect(services.storage.getAllKeys()).toEqual(expect.arrayContaining(['account/current', 'meals/meal-1']));
});

test('a lost reply followed by a retry ends signed out', async () => {
  const interceptorId = services.http.interceptors.response.use(({ config }) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  await confirmDeletion();
  await screen.findByText('Nothing was removed from this phone');
  services.http.interceptors.response.eject(interceptorId);

  await pressButton('Delete my account');

  await expectSignedOutHome();
});

test('a deletion made on another phone signs this one out at its next sync', async () => {
  await act(() => services.http.delete('/account'));

  await pressButton('Back');
  await pressButton('Sync now', 'link');

  expect(await screen.findByText('You’re a guest')).toBeVisible();
  expect(services.storage.getAllKeys()).not.toContain('meals/meal-1');
});
