import {
  getLongitudeScale,
  type RestaurantFilter,
  type RestaurantIndex,
  type RestaurantRow,
} from '@alpha-gal/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

export function createRestaurantIndex(database: Database): RestaurantIndex {
  return {
    listChains: () =>
      database
        .selectFrom('chains')
        .innerJoin('chainSummaries', 'chainKey', 'id')
        .select(['chainKey', 'name', 'cuisine', 'hasCompleteDishes'])
        .execute(),

    findInBounds: (center, { south, north, west, east }, filter, limit) =>
      selectRestaurants(
        database,
        sql`
          select id from restaurants
          where lat between ${south} and ${north} and lng between ${west} and ${east} and ${matchFilter(filter)}
          order by (lat - ${center.lat}) ^ 2 + ((lng - ${center.lng}) * ${getLongitudeScale(center)}) ^ 2, id
          limit ${limit}
        `,
      ),

    findByName: (filter, limit) =>
      selectRestaurants(
        database,
        sql`
          select location.id
          from (select id, lower(name) as name from chains order by 2) as chain
          cross join lateral (
            select id from restaurants where chain_key = chain.id and ${matchFilter(filter)}
            order by id limit ${limit}
          ) as location
          order by chain.name, location.id
          limit ${limit}
        `,
      ),
  };
}

/** Loads the restaurants that `idQuery` selects, in its order. */
export async function selectRestaurants(
  database: Database,
  idQuery: RawBuilder<unknown>,
): Promise<RestaurantRow[]> {
  const { rows } = await sql<RestaurantRow>`
    select restaurants.id, chain_key, lat, lng, address, city, state, phone, source_date,
      rating, coalesce(review_count, 0) as review_count, chains.record as chain
    from unnest(array(${idQuery})) with ordinality as selected (id, position)
    join restaurants on restaurants.id = selected.id
    join chains on chains.id = chain_key
    left join restaurant_ratings on restaurant_id = restaurants.id
    order by position
  `.execute(database);
  return rows;
}

function matchFilter({ chainKeys, minRating }: RestaurantFilter): RawBuilder<unknown> {
  const hasChain = chainKeys ? sql`chain_key = any(${chainKeys})` : sql`true`;
  const hasRating = minRating
    ? sql`id in (select restaurant_id from restaurant_ratings where rating >= ${minRating})`
    : sql`true`;
  return sql`${hasChain} and ${hasRating}`;
}
