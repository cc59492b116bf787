import { screen } from '@testing-library/react-native';

import { storeReaction } from '../../../../../dev/fakes/stored-log.ts';
import { createServicesWithSavedCapsule } from '../../../test/medications.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

test('the card opens from the emergency screen, offline and before onboarding, and claims no history', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await renderApp(services, '/emergency');

  await pressButton('Medical card');

  expect(await screen.findByText('High-risk products')).toBeOnTheScreen();
  expect(screen.queryByText(/level \d/)).not.toBeOnTheScreen();
});

test('the PDF holds the history, the saved medications, and the user’s text as text', async () => {
  const services = await createServicesWithSavedCapsule();
  await renderApp(services, '/medical-card');
  await pressButton('Edit my details');
  await enterText('Other allergies', '<b>Latex</b> & nuts');
  await pressButton('Save');

  await pressButton('Share as PDF');

  for (const text of [
    'level 2',
    'never had anaphylaxis',
    'Ibuprofen 200 mg',
    '&lt;b&gt;Latex&lt;/b&gt; &amp; nuts',
    DISCLAIMER,
  ]) {
    expect(services.sharing.sharedPdfs[0].html).toContain(text);
  }
});

test('a logged dose of epinephrine replaces "never had anaphylaxis"', async () => {
  const services = createOnboardedServices();
  storeReaction(services.storage, new Date(2026, 5, 1), { treatments: ['epinephrine'] });

  await renderApp(services, '/medical-card');

  expect(await screen.findByText('My log has a reaction that may have been anaphylaxis.')).toBeOnTheScreen();
  expect(screen.queryByText(/never had anaphylaxis/)).not.toBeOnTheScreen();
});

test('the emergency contact can be called', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/medical-card');
  await pressButton('Add a contact');
  await enterText('Contact’s name', 'Alex');
  await enterText('Contact’s phone', '(555) 010-0199');
  await pressButton('Save');

  await pressButton('Call Alex');

  expect(services.dialer.dialedNumbers).toEqual(['5550100199']);
});

test('a failed share is reported', async () => {
  const services = createOnboardedServices();
  services.sharing.canShare = false;
  await renderApp(services, '/medical-card');

  await pressButton('Share as PDF');

  expect(await screen.findByText(/couldn’t share it/)).toBeOnTheScreen();
});
