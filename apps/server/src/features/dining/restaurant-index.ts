import {
  type Bounds,
  type Coordinates,
  getLongitudeScale,
  type RestaurantFilter,
  type RestaurantIndex,
  type RestaurantRow,
} from '@alpha-gal/domain';
import { range } from 'es-toolkit';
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

    findInBounds: (center, bounds, filter, limit) =>
      selectRestaurants(
        database,
        sql`
          select id from restaurants
          where ${isInBounds(bounds)} and ${matchFilter(filter)}
          order by ${getSquaredDistance(center)}, id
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

/** Names the half degrees of latitude that `bounds` covers, since the index on position starts with them. */
function isInBounds({ south, north, west, east }: Bounds): RawBuilder<boolean> {
  const bands = range(Math.floor(south * 2), Math.floor(north * 2) + 1);
  return sql`floor(lat * 2) = any(${bands}) and lat between ${south} and ${north} and lng between ${west} and ${east}`;
}

/** Multiplies, because the power operator is several times slower. */
function getSquaredDistance(center: Coordinates): RawBuilder<number> {
  const northing = sql`(lat - ${center.lat})`;
  const easting = sql`((lng - ${center.lng}) * ${getLongitudeScale(center)})`;
  return sql`${northing} * ${northing} + ${easting} * ${easting}`;
}

function matchFilter({ chainKeys, minRating }: RestaurantFilter): RawBuilder<unknown> {
  const hasChain = chainKeys ? sql`chain_key = any(${chainKeys})` : sql`true`;
  const hasRating = minRating
    ? sql`id in (select restaurant_id from restaurant_ratings where rating >= ${minRating})`
    : sql`true`;
  return sql`${hasChain} and ${hasRating}`;
}
