import { screen } from '@testing-library/react-native';

import { createFakeRestaurantSource } from '../../../dev/fakes/restaurant-source.ts';
import { storeRecord } from '../../../dev/fakes/stored-records.ts';
import { enterText } from './render-app.tsx';

export function storeTolerance(services, ingredientKey, status = 'tolerated') {
  storeRecord(services.storage, 'tolerances', {
    id: ingredientKey,
    status,
    note: '',
    observedOn: '2027-01-01',
  });
}

/** Serves `dishes` as the menu at /chains/sample. */
export function serveSampleMenu(services, dishes) {
  services.restaurantSource = createFakeRestaurantSource(dishes);
}

/** Searches the open menu, whose list renders only its first rows, and returns the dish's row. */
export async function findDishRow(name) {
  await enterText('Search this menu', name);
  return screen.findByRole('button', { name: new RegExp(`^${name}`) });
}
