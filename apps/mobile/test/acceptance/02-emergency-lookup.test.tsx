import { screen, userEvent } from '@testing-library/react-native';

import { storeSetting } from '../../../../dev/fakes/stored-records.ts';
import { createOnboardedServices, pressButton, renderApp } from '../render-app.tsx';

test('with the quota used up, an epinephrine auto-injector opens and the counter is unchanged', async () => {
  const services = createOnboardedServices();
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  storeSetting(services.storage, 'search-quota', {
    date: '2027-01-10',
    medicationIds: ['a', 'b', 'c', 'd', 'e'],
  });
  const storedQuota = services.storage.getString('search-quota/current');
  await renderApp(services);

  await pressButton('Emergency');
  const [autoInjector] = await screen.findAllByRole('button', { name: /EpiPen/ });
  await userEvent.press(autoInjector);

  expect(await screen.findByText('Do not delay epinephrine')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Close');
  expect(await screen.findByText('0 of 5 left')).toBeOnTheScreen();
  expect(services.storage.getString('search-quota/current')).toBe(storedQuota);
});
