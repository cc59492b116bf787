import { screen } from '@testing-library/react-native';

import { createOnboardedServices, enterText, pressButton, renderApp } from '../render-app.tsx';

test('after location is denied, the list is sorted by name and a city search finds restaurants', async () => {
  const services = createOnboardedServices();
  services.location.promptAnswer = 'denied';
  await renderApp(services, '/dining');

  await pressButton('Use my location');

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  const names = await screen.findAllByText(/^(Arby's|Buffalo Wild Wings|Burger King)$/);
  expect(names.map(({ children }) => children.join(''))).toEqual([
    "Arby's",
    'Buffalo Wild Wings',
    'Burger King',
  ]);

  await enterText('Restaurant or city', 'louisville');
  await pressButton('Louisville, KY');

  expect(await screen.findByText('Within 5 mi of Louisville, KY')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Starbucks/ })).not.toHaveLength(0);
});
