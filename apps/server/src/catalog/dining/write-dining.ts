import { hash } from 'node:crypto';

import {
  type ChainRecord,
  createMenuItem,
  groupDishes,
  hasIngredientData,
  type MenuItemRecord,
  type RestaurantRecord,
} from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { DiningTables } from '../../features/dining/index.ts';
import type { SourceTarget } from '../replace-source.ts';
import { upsertRows } from '../upsert-rows.ts';

export type ChainsByKey = Map<string, ChainRecord>;

export async function loadChains(database: Database): Promise<ChainsByKey> {
  const rows = await database.selectFrom('chains').select(['id', 'record']).execute();
  return new Map(rows.map(({ id, record }) => [id, record]));
}

export function createChainTarget(database: Database, source: string): SourceTarget<ChainRecord> {
  const createRow = (record: ChainRecord): DiningTables['chains'] => ({
    id: record.chainKey,
    source,
    name: record.name,
    cuisine: record.cuisine,
    record,
  });
  return {
    tableName: 'chains',
    source,
    getId: ({ chainKey }) => chainKey,
    writeRecords: (records) => upsertRows(database, 'chains', records.map(createRow)),
  };
}

export function createRestaurantTarget(database: Database, source: string): SourceTarget<RestaurantRecord> {
  const createRow = (record: RestaurantRecord): DiningTables['restaurants'] => {
    const { chainKey, lat, lng, address, city, state, phone = null, sourceDate } = record;
    return {
      id: getRestaurantId(record),
      source,
      chainKey,
      lat,
      lng,
      address,
      city,
      state,
      phone,
      sourceDate,
    };
  };
  return {
    tableName: 'restaurants',
    source,
    getId: getRestaurantId,
    writeRecords: (records) => upsertRows(database, 'restaurants', records.map(createRow)),
  };
}

export function createMenuItemTarget(
  database: Database,
  source: string,
  chains: ChainsByKey,
): SourceTarget<MenuItemRecord> {
  return {
    tableName: 'menu_items',
    source,
    getId: getMenuItemId,
    writeRecords: (records) =>
      upsertRows(
        database,
        'menu_items',
        records.map((record) => createMenuItemRow(source, record, chains)),
      ),
  };
}

export function getRestaurantId({ chainKey, sourceId, lat, lng }: RestaurantRecord): string {
  return createId(chainKey, sourceId ?? `${lat.toFixed(4)},${lng.toFixed(4)}`);
}

/** Spellings that look alike give one id, so that an import cannot list a curated dish a second time. */
export function getMenuItemId({ chainKey, name }: MenuItemRecord): string {
  return createId(chainKey, name.normalize('NFC').replaceAll(/\s+/g, ' ').toLowerCase());
}

/** Needed when the rules or a chain's disclosures change. */
export async function resolveStoredMenus(database: Database): Promise<void> {
  const chains = await loadChains(database);
  for (const chainKey of chains.keys()) {
    const rows = await selectMenu(database, chainKey);
    await upsertRows(
      database,
      'menu_items',
      rows.map(({ source, item }) => createMenuItemRow(source, item, chains)),
    );
  }
}

export async function rebuildChainSummaries(database: Database): Promise<void> {
  await database.deleteFrom('chainSummaries').execute();
  for (const chainKey of (await loadChains(database)).keys()) {
    const dishGroups = groupDishes((await selectMenu(database, chainKey)).map(({ item }) => item));
    const hasCompleteDishes = hasIngredientData({ dishGroups });
    await sql`
      insert into chain_summaries
      select ${chainKey}::text, count(*), ${hasCompleteDishes}, ${JSON.stringify(dishGroups)}
      from restaurants where chain_key = ${chainKey}
    `.execute(database);
  }
}

function selectMenu(database: Database, chainKey: string): Promise<DiningTables['menuItems'][]> {
  return database.selectFrom('menuItems').selectAll().where('chainKey', '=', chainKey).execute();
}

function createMenuItemRow(
  source: string,
  record: MenuItemRecord,
  chains: ChainsByKey,
): DiningTables['menuItems'] {
  const chain = chains.get(record.chainKey);
  if (!chain) throw new Error(`No chain has key ${record.chainKey}`);
  const id = getMenuItemId(record);
  return { id, source, chainKey: record.chainKey, item: createMenuItem(id, record, chain) };
}

/** Reviews and logged meals refer to these ids, so their derivation never changes. */
function createId(chainKey: string, identity: string): string {
  return `${chainKey}-${hash('sha256', identity).slice(0, 12)}`;
}
