import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { storeMeal } from '../../../../dev/fakes/stored-log.ts';
import { createOnboardedServices, pressButton, renderApp } from '../render-app.tsx';

test('a meal from 40 days ago is hidden from a free user, and shown after the upgrade', async () => {
  const services = createOnboardedServices();
  storeMeal(services.storage, subDays(new Date(), 40), { name: 'Lentil soup' });
  await renderApp(services, '/log');

  await pressButton('30 days', 'tab');
  expect(await screen.findByText(/1 entry older than 30 days is hidden/)).toBeOnTheScreen();
  await pressButton('Year', 'tab');
  expect(await screen.findByText('See your whole year')).toBeOnTheScreen();
  expect(screen.queryByText('Lentil soup')).not.toBeOnTheScreen();

  await pressButton(/Yearly/, 'radio');
  await pressButton('Get Premium');
  await screen.findByText('Premium is on. Thank you.');
  await pressButton('Year', 'tab');

  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  expect(screen.queryByText(/is hidden/)).not.toBeOnTheScreen();
});
