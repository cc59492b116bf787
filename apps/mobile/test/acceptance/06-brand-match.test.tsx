import { within } from '@testing-library/react-native';

import { findDishRow, serveSampleMenu } from '../dining.tsx';
import { createOnboardedServices, renderApp } from '../render-app.tsx';

test('one word of a brand does not flag a dish, and the whole brand does', async () => {
  const services = createOnboardedServices();
  const partialList = { declaredAllergens: ['wheat'], ingredientCompleteness: 'partial' };
  serveSampleMenu(services, [
    { ...partialList, name: 'Valley Garden Wrap' },
    { ...partialList, name: 'Hidden Valley Wrap' },
  ]);
  await renderApp(services, '/chains/sample');

  expect(within(await findDishRow('Valley Garden Wrap')).getByText('Unknown')).toBeOnTheScreen();
  const brandRow = within(await findDishRow('Hidden Valley Wrap'));
  expect(brandRow.getByText('Caution')).toBeOnTheScreen();
  expect(brandRow.getByText('Hidden valley · incomplete list')).toBeOnTheScreen();
});
