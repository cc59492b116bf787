import { screen } from '@testing-library/react-native';

import { storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';

function createServicesWithTolerance() {
  const services = createOnboardedServices();
  storeRecord(services.storage, 'tolerances', {
    id: 'dairy',
    status: 'reacts',
    note: '',
    observedOn: '2027-01-02',
  });
  return services;
}

async function fillGelatinTolerance() {
  await pressButton('Add an ingredient');
  await enterText('Search ingredients', 'gummies');
  await pressButton(/^Gelatin/);
  await pressButton(/I tolerate it/, 'radio');
  await enterText('Note (optional)', 'Capsules are fine');
}

test('a saved tolerance is kept across a restart', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/profile');
  await fillGelatinTolerance();

  await pressButton('Save');
  await restartApp(services, '/profile');

  expect(await screen.findByRole('button', { name: /Capsules are fine/ })).toHaveTextContent(
    /Gelatin.*Tolerated/,
  );
});

test('a failed write shows an error and keeps the form', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/profile');
  await fillGelatinTolerance();
  services.storage.isFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Capsules are fine')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderApp(createOnboardedServices(), '/profile');
  await fillGelatinTolerance();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Capsules are fine')).toBeOnTheScreen();
});

test('discarding leaves the form without saving', async () => {
  await renderApp(createOnboardedServices(), '/profile');
  await fillGelatinTolerance();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText(/Everyone differs/)).toBeOnTheScreen();
});

test('meat cannot be marked as tolerated', async () => {
  await renderApp(createOnboardedServices(), '/profile/tolerance?ingredientKey=pork');

  await screen.findByRole('radio', { name: /I react to it/ });

  expect(screen.queryByRole('radio', { name: /I tolerate it/ })).not.toBeOnTheScreen();
});

test('a removal can be undone', async () => {
  await renderApp(createServicesWithTolerance(), '/profile');
  await pressButton(/^Dairy/);

  await pressButton('Remove');
  await pressButton('Undo');

  expect(await screen.findByText('I react')).toBeOnTheScreen();
});

test('"I’m not sure yet" selects level 4 and points to a clinician', async () => {
  await renderApp(createOnboardedServices(), '/profile/level');

  await pressButton('I’m not sure yet');

  expect(screen.getByRole('radio', { name: /Level 4/ })).toBeChecked();
  expect(screen.getByText(/Ask your clinician which level/)).toBeOnTheScreen();
});

test('an unreadable tolerance is reported on Home, and the others stay', async () => {
  const services = createServicesWithTolerance();
  services.storage.setString('tolerances/gelatin', '{"formatV');
  await renderApp(services);

  await screen.findByText('1 saved entry couldn’t be read');
  await pressButton('Profile');

  expect(await screen.findByText('I react')).toBeOnTheScreen();
});
