import { within } from '@testing-library/react-native';

import { findDishRow } from '../dining.tsx';
import { createOnboardedServices, renderApp } from '../render-app.tsx';

test('a dish without ingredients says to check with the restaurant, and gets no guessed rating', async () => {
  await renderApp(createOnboardedServices(), '/chains/buffalowildwings');

  const row = within(await findDishRow('Carrots'));

  expect(row.getByText('Unknown – check with the restaurant')).toBeOnTheScreen();
  expect(row.queryByText(/^(Safe|Caution|Avoid)$/)).not.toBeOnTheScreen();
});

test('a trigger in the name of such a dish is mentioned, and is not rated', async () => {
  await renderApp(createOnboardedServices(), '/chains/buffalowildwings');

  const row = within(await findDishRow('Bacon Patty Melt'));

  expect(row.getByText(/The name mentions bacon/)).toBeOnTheScreen();
  expect(row.getByText('Unknown')).toBeOnTheScreen();
});
