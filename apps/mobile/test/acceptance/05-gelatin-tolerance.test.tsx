import { within } from '@testing-library/react-native';

import { findDishRow, serveSampleMenu, storeTolerance } from '../dining.tsx';
import { createOnboardedServices, renderApp, restartApp } from '../render-app.tsx';

test('at level 3, a gelatin tolerance lowers a dish with known ingredients from Caution to Safe', async () => {
  const services = createOnboardedServices({ level: 3 });
  services.clock.setCurrentDate(new Date(2027, 0, 10));
  serveSampleMenu(services, [
    { name: 'Fruit Jelly', ingredientText: 'water, sugar, gelatin', ingredientCompleteness: 'complete' },
  ]);
  await renderApp(services, '/chains/sample');
  expect(within(await findDishRow('Fruit Jelly')).getByText('Caution')).toBeOnTheScreen();

  storeTolerance(services, 'gelatin');
  await restartApp(services, '/chains/sample');

  expect(within(await findDishRow('Fruit Jelly')).getByText('Safe')).toBeOnTheScreen();
});
