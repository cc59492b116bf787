import { SNAPSHOT_UNITS_PER_DEGREE, type SnapshotManifest } from '@alpha-gal/api';
import { chunk, pick } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { listChains } from '../../features/dining/queries.ts';
import { createRestaurantIndex } from '../../features/dining/restaurant-index.ts';
import { createNumbering, type Numbering, type SnapshotWriter } from './snapshot-writer.ts';

const BATCH_SIZE = 5000;

type DiningCounts = Pick<SnapshotManifest, 'restaurantCount' | 'dishCount'>;

export async function writeDining(database: Database, writer: SnapshotWriter): Promise<DiningCounts> {
  let dishCount = 0;
  const getChainNumber = createNumbering();
  const indexedChains = await createRestaurantIndex(database).listChains();
  // The chains are numbered in the order of their names, which is the order of a search without a center.
  for (const { locationCount, dishGroups, ...record } of await listChains(database)) {
    const { chainKey, name, cuisine } = record;
    writer.insertRow('chains', {
      number: getChainNumber(chainKey),
      chain_key: chainKey,
      name,
      cuisine,
      has_complete_dishes: Number(
        indexedChains.some((chain) => chain.chainKey === chainKey && chain.hasCompleteDishes),
      ),
      location_count: locationCount,
      record: JSON.stringify(record),
      dish_groups: JSON.stringify(dishGroups),
    });
    dishCount += await writeMenu(database, writer, chainKey, getChainNumber(chainKey));
  }

  const cities = await database.selectFrom('cities').selectAll().orderBy('id').execute();
  for (const { id, name, searchName, state, lat, lng, population } of cities)
    writer.insertRow('cities', { id, name, search_name: searchName, state, lat, lng, population });
  return { restaurantCount: await writeRestaurants(database, writer, getChainNumber), dishCount };
}

/** Stores each item with its `completeUntil`; the phone applies the age limit on every read. */
async function writeMenu(
  database: Database,
  writer: SnapshotWriter,
  chainKey: string,
  chainNumber: number,
): Promise<number> {
  const rows = await database
    .selectFrom('menuItems')
    .select('item')
    .where('chainKey', '=', chainKey)
    .execute();
  const items = rows.map(({ item }) => item).sort((left, right) => left.name.localeCompare(right.name));
  writer.insertRow('menus', { chain_number: chainNumber, items: JSON.stringify(items) });
  return items.length;
}

async function writeRestaurants(
  database: Database,
  writer: SnapshotWriter,
  getChainNumber: Numbering,
): Promise<number> {
  // Neighbors share a city, a street and most digits of their coordinates, so this order compresses well.
  const restaurants = database
    .selectFrom('restaurants')
    .orderBy('state')
    .orderBy('city')
    .orderBy('address')
    .orderBy('id');
  const ids = (await restaurants.select('id').execute()).map(({ id }) => id);

  for (const batchIds of chunk(ids, BATCH_SIZE)) {
    const rows = await restaurants
      .leftJoin('restaurantRatings', 'restaurantId', 'id')
      .selectAll()
      .where(sql<boolean>`id = any(${batchIds})`)
      .execute();
    for (const row of rows) {
      writer.insertRow('restaurants', {
        ...pick(row, ['id', 'address', 'city', 'state', 'phone', 'rating']),
        chain_number: getChainNumber(row.chainKey),
        lat: Math.round(row.lat * SNAPSHOT_UNITS_PER_DEGREE),
        lng: Math.round(row.lng * SNAPSHOT_UNITS_PER_DEGREE),
        source_date: row.sourceDate,
        review_count: row.reviewCount ?? 0,
      });
    }
  }
  return ids.length;
}
