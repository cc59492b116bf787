import { within } from '@testing-library/react-native';

import { findDishRow, storeTolerance } from '../dining.tsx';
import { createOnboardedServices, renderApp } from '../render-app.tsx';

test('a gelatin tolerance leaves a dish with unknown ingredients unknown', async () => {
  const services = createOnboardedServices();
  storeTolerance(services, 'gelatin');
  await renderApp(services, '/chains/buffalowildwings');

  const row = within(await findDishRow('Chocolate Fudge Cake'));

  expect(row.getByText('Unknown')).toBeOnTheScreen();
});
