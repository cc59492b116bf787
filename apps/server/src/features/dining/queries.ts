import type { MenuResponse } from '@alpha-gal/api';
import {
  applyAgeLimit,
  type Chain,
  type CityIndex,
  rateIngredients,
  type Restaurant,
  type SensitivityProfile,
  toLocalDay,
  toRestaurant,
} from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { selectRestaurants } from './restaurant-index.ts';

const STRICTEST_PROFILE: SensitivityProfile = { sensitivityLevel: 4, tolerances: [] };

export async function findRestaurant(database: Database, id: string): Promise<Restaurant | undefined> {
  const [row] = await selectRestaurants(database, sql`select ${id}::text`);
  return row && toRestaurant(row);
}

export async function listChains(database: Database): Promise<Chain[]> {
  const rows = await database
    .selectFrom('chains')
    .innerJoin('chainSummaries', 'chainKey', 'id')
    .select(['record', 'locationCount', 'dishGroups'])
    .orderBy(sql`lower(name)`)
    .execute();
  return rows.map(({ record, ...summary }) => ({ ...record, ...summary }));
}

export async function getMenu(
  database: Database,
  chainKey: string,
  currentDate: Date,
): Promise<MenuResponse> {
  const [chain, rows] = await Promise.all([
    database.selectFrom('chains').select('record').where('id', '=', chainKey).executeTakeFirstOrThrow(),
    database.selectFrom('menuItems').select('item').where('chainKey', '=', chainKey).execute(),
  ]);

  const currentDay = toLocalDay(currentDate);
  const menuItems = rows.map(({ item }) => {
    const ingredientList = applyAgeLimit(item, currentDay);
    return { ...item, ingredientList, baseBucket: rateIngredients(ingredientList, STRICTEST_PROFILE).bucket };
  });
  return {
    chain: chain.record,
    menuItems: menuItems.sort((left, right) => left.name.localeCompare(right.name)),
  };
}

export function createCityIndex(database: Database): CityIndex {
  return (prefix, state, limit) =>
    database
      .selectFrom('cities')
      .select(['id', 'name', 'state', 'lat', 'lng'])
      .where('searchName', '^@', prefix)
      .where(state ? sql<boolean>`state = ${state}` : sql<boolean>`true`)
      .orderBy('population', 'desc')
      .limit(limit)
      .execute();
}
