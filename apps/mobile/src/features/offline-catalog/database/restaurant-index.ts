import { SNAPSHOT_UNITS_PER_DEGREE } from '@alpha-gal/api';
import {
  type ChainRecord,
  getLongitudeScale,
  type RestaurantFilter,
  type RestaurantIndex,
  type RestaurantRow,
} from '@alpha-gal/domain';
import { memoize } from 'es-toolkit';

import type { SqlParameters } from '../../../services/sqlite.ts';
import type { SelectRows } from './select-rows.ts';

export function createRestaurantIndex(selectRows: SelectRows): RestaurantIndex {
  return {
    async listChains() {
      const rows = await selectRows<
        Pick<ChainRecord, 'chainKey' | 'name' | 'cuisine'> & { isComplete: 0 | 1 }
      >('select chain_key as chainKey, name, cuisine, has_complete_dishes as isComplete from chains', {});
      return rows.map(({ isComplete, ...chain }) => ({ ...chain, hasCompleteDishes: isComplete === 1 }));
    },

    findInBounds(center, { south, north, west, east }, filter, limit) {
      const { condition, parameters } = createCondition(filter);
      return selectRestaurants(
        selectRows,
        `select rowid as number,
           (lat - $lat) * (lat - $lat) + (lng - $lng) * (lng - $lng) * $scale * $scale as position
         from restaurants
         where lat between $south and $north and lng between $west and $east and ${condition}
         order by position
         limit $limit`,
        {
          ...parameters,
          $lat: toUnits(center.lat),
          $lng: toUnits(center.lng),
          $south: toUnits(south),
          $north: toUnits(north),
          $west: toUnits(west),
          $east: toUnits(east),
          $scale: getLongitudeScale(center),
          $limit: limit,
        },
      );
    },

    findByName(filter, limit) {
      const { condition, parameters } = createCondition(filter);
      return selectRestaurants(
        selectRows,
        `select rowid as number, chain_number as position from restaurants
         where ${condition}
         order by chain_number, id
         limit $limit`,
        { ...parameters, $limit: limit },
      );
    },
  };
}

/** Loads the restaurants whose row `number` the `selection` selects, in the order of its `position`. */
export async function selectRestaurants(
  selectRows: SelectRows,
  selection: string,
  parameters: SqlParameters,
): Promise<RestaurantRow[]> {
  const rows = await selectRows<Omit<RestaurantRow, 'chain'> & { chain: string }>(
    `select id, chain_key as chainKey, lat, lng, address, city, state, phone, source_date as sourceDate,
       rating, review_count as reviewCount, record as chain
     from (${selection}) as selected
     cross join restaurants on restaurants.rowid = selected.number
     cross join chains on chains.number = chain_number
     order by position, id`,
    parameters,
  );
  const parseChain = memoize((json: string): ChainRecord => JSON.parse(json));
  return rows.map((row) => ({
    ...row,
    lat: row.lat / SNAPSHOT_UNITS_PER_DEGREE,
    lng: row.lng / SNAPSHOT_UNITS_PER_DEGREE,
    chain: parseChain(row.chain),
  }));
}

function createCondition({ chainKeys, minRating }: RestaurantFilter): {
  condition: string;
  parameters: SqlParameters;
} {
  const hasChain = chainKeys
    ? 'chain_number in (select number from chains where chain_key in (select value from json_each($chainKeys)))'
    : 'true';
  const hasRating = minRating
    ? 'rowid in (select rowid from restaurants where rating >= $minRating)'
    : 'true';
  return {
    condition: `${hasChain} and ${hasRating}`,
    parameters: {
      ...(chainKeys && { $chainKeys: JSON.stringify(chainKeys) }),
      ...(minRating && { $minRating: minRating }),
    },
  };
}

function toUnits(degrees: number): number {
  return degrees * SNAPSHOT_UNITS_PER_DEGREE;
}
