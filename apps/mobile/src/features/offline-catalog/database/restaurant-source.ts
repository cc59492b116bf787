import { chainSchema, menuSchema } from '@alpha-gal/api';
import {
  applyAgeLimit,
  type CityIndex,
  roundCoordinates,
  searchCities,
  searchRestaurants,
  toLocalDay,
  toRestaurant,
} from '@alpha-gal/domain';

import type { Clock } from '../../../services/clock.ts';
import type { RestaurantSource } from '../../../services/restaurant-source.ts';
import { createRestaurantIndex, selectRestaurants } from './restaurant-index.ts';
import { PREFIX_END_SQL, type SelectRows } from './select-rows.ts';

export function createOfflineRestaurantSource(selectRows: SelectRows, clock: Clock): RestaurantSource {
  return {
    // Rounded as for the server, so that a page from here can follow a page from there.
    searchRestaurants: ({ center, ...query }) =>
      searchRestaurants(
        { ...query, center: center && roundCoordinates(center) },
        createRestaurantIndex(selectRows),
      ),

    searchCities: (term) => searchCities(term, createCityIndex(selectRows)),

    async getRestaurant(id) {
      const [row] = await selectRestaurants(
        selectRows,
        'select rowid as number, 0 as position from restaurants where id = $id',
        { $id: id },
      );
      if (!row) throw new Error(`No restaurant has id ${id}`);
      return toRestaurant(row);
    },

    async listChains() {
      const rows = await selectRows<{ record: string; dishGroups: string; locationCount: number }>(
        'select record, dish_groups as dishGroups, location_count as locationCount from chains order by number',
        {},
      );
      return rows.map(({ record, dishGroups, locationCount }) =>
        chainSchema.parse({ ...JSON.parse(record), dishGroups: JSON.parse(dishGroups), locationCount }),
      );
    },

    async getMenu(chainKey) {
      const [row] = await selectRows<{ record: string; items: string }>(
        'select record, items from chains cross join menus on chain_number = number where chain_key = $chainKey',
        { $chainKey: chainKey },
      );
      if (!row) throw new Error(`No chain has key ${chainKey}`);

      const { chain, menuItems } = menuSchema.parse({
        chain: JSON.parse(row.record),
        menuItems: JSON.parse(row.items),
      });
      const currentDay = toLocalDay(clock.getCurrentDate());
      return {
        chain,
        menuItems: menuItems.map((item) => ({ ...item, ingredientList: applyAgeLimit(item, currentDay) })),
      };
    },
  };
}

function createCityIndex(selectRows: SelectRows): CityIndex {
  return (prefix, state, limit) =>
    selectRows(
      `select id, name, state, lat, lng from cities
       where search_name >= $prefix and search_name < $prefix || ${PREFIX_END_SQL}
         and ($state is null or state = $state)
       order by population desc
       limit $limit`,
      { $prefix: prefix, $state: state ?? null, $limit: limit },
    );
}
