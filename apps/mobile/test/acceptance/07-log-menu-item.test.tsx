import { within } from '@testing-library/react-native';

import { findDishRow } from '../dining.tsx';
import { createOnboardedServices, pressButton, renderApp } from '../render-app.tsx';

test('a menu item that is shown as Caution is saved with the bucket caution', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/chains/starbucks');
  expect(within(await findDishRow('Cheese Danish')).getByText('Caution')).toBeOnTheScreen();

  await pressButton('Log Cheese Danish');
  await pressButton('Save');

  const mealKeys = services.storage.getAllKeys().filter((key) => key.startsWith('meals/'));
  expect(mealKeys.map((key) => JSON.parse(services.storage.getString(key)).value)).toMatchObject([
    {
      method: 'menu',
      items: [{ name: 'Cheese Danish', bucketShown: 'caution', restaurantName: 'Starbucks' }],
    },
  ]);
});
