import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createFakeMedicationSource } from '../../../../../dev/fakes/medication-source.ts';
import { createFakePurchase } from '../../../../../dev/fakes/purchases.ts';
import { storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { signInServices } from '../../../test/sign-in.ts';

const NEXT_WEEK = addDays(new Date(), 7);

async function buyPremium(services) {
  await renderApp(services, '/premium');
  await pressButton(/Monthly/, 'radio');
  await pressButton('Get Premium');
}

async function renderSubscriber() {
  const services = createOnboardedServices();
  services.purchases.setActivePurchases([createFakePurchase(NEXT_WEEK)]);
  await renderApp(services, '/premium');
  await screen.findByText('You have Premium');
  return services;
}

test('the sixth detail opens after a purchase', async () => {
  const services = { ...createOnboardedServices(), medicationSource: createFakeMedicationSource() };
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  storeSetting(services.storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] });
  await renderApp(services, '/medications');
  await enterText('Search a medication', 'sample plain');
  await pressButton(/Sample Plain/);

  await pressButton(/Yearly/, 'radio');
  await pressButton('Get Premium');

  expect(await screen.findByText('This product')).toBeOnTheScreen();
});

test('an account’s purchase is verified by the server', async () => {
  const services = createOnboardedServices();
  const { headers } = await signInServices(services);

  await buyPremium(services);

  await screen.findByText('You have Premium');
  expect((await act(() => services.http.get('/auth/session', { headers }))).data.user.isPremium).toBe(true);
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /was cancelled/],
  ['failed', /didn’t go through/],
])('a %s purchase says so and grants nothing', async (outcome, expectedMessage) => {
  const services = createOnboardedServices();
  services.purchases.nextOutcome = outcome;

  await buyPremium(services);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
});

test('a pending purchase starts Premium once it is approved', async () => {
  const services = createOnboardedServices();
  services.purchases.nextOutcome = 'pending';
  await buyPremium(services);

  await act(() => services.purchases.setActivePurchases([createFakePurchase(NEXT_WEEK)]));

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('restoring another account’s purchase grants nothing', async () => {
  const otherAccount = await signInServices(createOnboardedServices());
  const services = createOnboardedServices();
  await signInServices(services);
  services.purchases.setActivePurchases([createFakePurchase(NEXT_WEEK, otherAccount.user.id)]);
  await renderApp(services, '/premium');

  await pressButton('Restore purchase');

  expect(await screen.findByText(/belongs to another/)).toBeOnTheScreen();
  expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
});

test('Premium lasts while the store is unreachable', async () => {
  const services = await renderSubscriber();
  services.purchases.isAvailable = false;

  await restartApp(services, '/premium');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('Premium ends at its expiry', async () => {
  const services = await renderSubscriber();

  await act(() => services.clock.setCurrentDate(NEXT_WEEK));

  expect(await screen.findByText(/Ended on/)).toBeOnTheScreen();
});

test('a refund ends Premium', async () => {
  const services = await renderSubscriber();

  await act(() => services.purchases.setActivePurchases([]));

  expect(await screen.findByText('You’re on the free plan')).toBeOnTheScreen();
});

test('a subscriber can open the store’s management page', async () => {
  const services = await renderSubscriber();

  await pressButton('Manage subscription');

  expect(services.purchases.managementOpenCount).toBe(1);
});
