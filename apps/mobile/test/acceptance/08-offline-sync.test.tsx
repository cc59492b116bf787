import { act, screen } from '@testing-library/react-native';

import { storeRecord } from '../../../../dev/fakes/stored-records.ts';
import { createOnboardedServices, enterText, pressButton, renderApp, restartApp } from '../render-app.tsx';
import { signUpFromHome } from '../sign-in.ts';
import { buildMeal } from '../sync-device.ts';

let services;
beforeEach(async () => {
  services = createOnboardedServices();
  await renderApp(services);
  await signUpFromHome(services);
  await pressButton('Back');
});

async function logTextMeal(text) {
  await pressButton('Log a meal');
  await enterText('What did you eat?', text);
  await pressButton('Save');
  await pressButton(/^Log/, 'tab');
}

async function readServerMeals() {
  return (await act(() => services.http.get('/meals'))).data.records;
}

test('a meal logged in airplane mode is saved as local, and syncs on reconnecting', async () => {
  await act(() => services.connectivity.setOnline(false));
  await logTextMeal('Oatmeal');
  expect(await screen.findByText('Saved on this phone')).toBeVisible();

  await act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(await readServerMeals()).toMatchObject([{ method: 'text', items: [{ name: 'Oatmeal' }] }]);
});

test('a meal logged in airplane mode syncs at the next start', async () => {
  await act(() => services.connectivity.setOnline(false));
  await logTextMeal('Oatmeal');
  await screen.unmount();
  services.connectivity.setOnline(true);

  await renderApp(services, '/log');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a meal logged online syncs at once', async () => {
  await logTextMeal('Oatmeal');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a meal that failed to sync can be retried from the log', async () => {
  const eatenAt = services.clock.getCurrentDate().toISOString();
  storeRecord(services.storage, 'meals', { ...buildMeal('meal-1'), eatenAt, syncState: 'failed' });
  await restartApp(services, '/log');
  await screen.findByText('Couldn’t sync');

  await pressButton('Retry', 'link');

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(await readServerMeals()).toHaveLength(1);
});
