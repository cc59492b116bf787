import { screen } from '@testing-library/react-native';

import { storeHealthProfile } from '../../../../../../dev/fakes/stored-records.ts';
import {
  CAPSULE_URL,
  createServicesWithSavedCapsule,
  editResponses,
  exhaustQuota,
} from '../../../../test/medications.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app.tsx';
import { DISCLAIMER } from '../../../ui/index.ts';

/** A curated ibuprofen 200 mg tablet without gelatin. */
const TABLET_NDC = '59779-291-10';

test('a saved product is listed after a restart, rated at the new level', async () => {
  const services = createOnboardedServices();
  await renderApp(services, CAPSULE_URL);
  await pressButton('Save to My medications');
  storeHealthProfile(services.storage, 1);

  await restartApp(services, '/medications/saved');

  expect(await screen.findByText(/No known trigger/)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('a saved product opens offline with no searches left', async () => {
  const services = await createServicesWithSavedCapsule();
  exhaustQuota(services);
  services.connectivity.setOnline(false);
  await renderApp(services, '/medications/saved');

  await pressButton(/Ibuprofen 200 mg/);

  expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

test('a refresh reports a changed ingredient until the user acknowledges it', async () => {
  const services = await createServicesWithSavedCapsule();
  editResponses(services, CAPSULE_URL, ({ record }) => record.inactiveIngredientNames.push('LACTOSE'));
  await renderApp(services, '/medications/saved');

  await pressButton(/Ingredients changed/);
  await screen.findByText('Added: Lactose.');
  await pressButton('Got it', 'link');

  expect(screen.queryByText('Added: Lactose.')).not.toBeOnTheScreen();
});

test('a refill from another maker shows what differs', async () => {
  await renderApp(await createServicesWithSavedCapsule(), '/medications/saved');
  await pressButton('Check my refill');

  await enterText('Type the NDC', TABLET_NDC);
  await pressButton('Look up');

  expect(await screen.findByText(/Removed: .*Gelatin/)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('a typed medication is listed without a verdict', async () => {
  await renderApp(createOnboardedServices(), '/medications/saved');
  await pressButton('Type one in');

  await enterText('Name and strength', 'Fish oil');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Fish oil.*Not rated/ })).toBeOnTheScreen();
});

test('a name that the catalog lacks is carried into the form', async () => {
  await renderApp(createOnboardedServices(), '/medications');
  await enterText('Search a medication', 'zzyzx');

  await pressButton('Type it into My medications');

  expect(await screen.findByDisplayValue('Zzyzx')).toBeOnTheScreen();
});
