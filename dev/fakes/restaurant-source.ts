import { createMenuItem, groupDishes, type MenuItemRecord } from '@alpha-gal/domain';

import type { RestaurantSource } from '../../apps/mobile/src/services/restaurant-source.ts';
import { buildChain, buildMenuItemRecord } from '../../packages/domain/test/dining-builders.ts';

/** One sample chain, with the key "sample", the given dishes and no locations. */
export function createFakeRestaurantSource(dishes: Partial<MenuItemRecord>[]): RestaurantSource {
  const chain = buildChain();
  const menuItems = dishes.map((dish, index) =>
    createMenuItem(`sample-${index}`, buildMenuItemRecord(dish), chain),
  );
  return {
    searchRestaurants: async ({ radiusMiles }) => ({ restaurants: [], radiusMiles, nextOffset: null }),
    searchCities: async () => [],
    getRestaurant: (id) => Promise.reject(new Error(`No sample restaurant has id ${id}`)),
    listChains: async () => [{ ...chain, locationCount: 0, dishGroups: groupDishes(menuItems) }],
    getMenu: async () => ({ chain, menuItems }),
  };
}
