import { screen } from '@testing-library/react-native';
import { addDays, subDays } from 'date-fns';

import { storeMeal } from '../../../../dev/fakes/stored-log.ts';
import { storeSetting } from '../../../../dev/fakes/stored-records.ts';
import { createOnboardedServices, pressButton, renderApp, restartApp } from '../render-app.tsx';

test('a meal from 40 days ago is hidden from a free user, and shown after the upgrade', async () => {
  const services = createOnboardedServices();
  storeMeal(services.storage, subDays(new Date(), 40), { name: 'Lentil soup' });
  await renderApp(services, '/log');

  await pressButton('30 days', 'tab');
  expect(await screen.findByText(/1 entry older than 30 days is hidden/)).toBeOnTheScreen();
  await pressButton('Year', 'tab');
  expect(await screen.findByText('See your whole year')).toBeOnTheScreen();
  expect(screen.queryByText('Lentil soup')).not.toBeOnTheScreen();

  storeSetting(services.storage, 'premium-until', addDays(new Date(), 30).toISOString());
  await restartApp(services, '/log');
  await pressButton('Year', 'tab');

  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  expect(screen.queryByText(/is hidden/)).not.toBeOnTheScreen();
});
