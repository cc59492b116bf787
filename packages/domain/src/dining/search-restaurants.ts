import { round } from 'es-toolkit';

import { splitWords } from '../text/split-words.ts';
import { getBounds, getDistanceMiles } from './geography.ts';
import type { Bounds, ChainRecord, Coordinates, Restaurant, RestaurantRecord } from './types.ts';

const RESTAURANT_PAGE_SIZE = 100;
export const MAX_RESTAURANT_OFFSET = 900;
export const MAX_RADIUS_MILES = 3000;

/** Tried in turn when nothing lies within the requested radius. */
const WIDER_RADII_MILES = [10, 25, 50, 100];
/** Small boxes come first, so that a wide search in a dense area sorts few rows. */
const SCAN_RADII_MILES = [5, 25, 100, 400, 1200];
/** A filter leaves too few rows for the smallest boxes to fill a page. */
const FILTERED_SCAN_RADII_MILES = [100, 400, 1200];

export type RestaurantQuery = {
  /** Without a center, results are sorted by name. */
  center?: Coordinates;
  radiusMiles: number;
  term?: string;
  cuisine?: string;
  minRating?: number;
  /** Only chains with a complete statement can have a safe dish; this filter reveals no profile. */
  hasCompleteDishes?: boolean;
  offset: number;
};

export type RestaurantPage = {
  restaurants: (Restaurant & { distanceMiles: number | null })[];
  /** Larger than the requested radius when the search widened; null without a center. */
  radiusMiles: number | null;
  nextOffset: number | null;
};

export type RestaurantFilter = { chainKeys?: string[]; minRating?: number };

export type RestaurantRow = Omit<RestaurantRecord, 'sourceId' | 'phone'> &
  Pick<Restaurant, 'id' | 'phone' | 'rating' | 'reviewCount'> & { chain: ChainRecord };

/** What a database provides. An ordinary index on latitude and longitude is enough. */
export type RestaurantIndex = {
  listChains(): Promise<
    (Pick<ChainRecord, 'chainKey' | 'name' | 'cuisine'> & { hasCompleteDishes: boolean })[]
  >;
  /** The `limit` rows inside `bounds` that are nearest to `center` on a flat map. */
  findInBounds(
    center: Coordinates,
    bounds: Bounds,
    filter: RestaurantFilter,
    limit: number,
  ): Promise<RestaurantRow[]>;
  /** The first `limit` rows by chain name. */
  findByName(filter: RestaurantFilter, limit: number): Promise<RestaurantRow[]>;
};

export async function searchRestaurants(
  query: RestaurantQuery,
  index: RestaurantIndex,
): Promise<RestaurantPage> {
  const { center, offset } = query;
  const filter = { chainKeys: await findChainKeys(query, index), minRating: query.minRating };
  const endOffset = offset + RESTAURANT_PAGE_SIZE;
  const limit = endOffset + 1;
  const createPage = (matches: Match[], radiusMiles: number | null): RestaurantPage => ({
    restaurants: matches.slice(offset, endOffset).map(({ row, distanceMiles }) => ({
      ...toRestaurant(row),
      distanceMiles: distanceMiles === null ? null : round(distanceMiles, 2),
    })),
    radiusMiles,
    nextOffset: matches.length > endOffset && endOffset <= MAX_RESTAURANT_OFFSET ? endOffset : null,
  });

  if (!center) {
    const rows = await index.findByName(filter, limit);
    return createPage(
      rows.map((row) => ({ row, distanceMiles: null })),
      null,
    );
  }

  const { radiusMiles } = query;
  const scanRadii = filter.chainKeys ? FILTERED_SCAN_RADII_MILES : SCAN_RADII_MILES;
  for (const scanRadius of scanRadii.filter((radius) => radius < radiusMiles)) {
    const matches = await findNearest(index, center, scanRadius, filter, limit);
    if (matches.length === limit) return createPage(matches, radiusMiles);
  }
  const radii = [radiusMiles, ...WIDER_RADII_MILES.filter((radius) => radius > radiusMiles)];
  for (const radius of radii) {
    const matches = await findNearest(index, center, radius, filter, limit);
    if (matches.length > 0) return createPage(matches, radius);
  }
  return createPage([], Math.max(...radii));
}

/** Ignores spaces and punctuation, so that "chick fil a" and "mcdonalds" match. */
export function matchesChain(
  chain: Pick<ChainRecord, 'name' | 'cuisine'>,
  { term = '', cuisine }: Pick<RestaurantQuery, 'term' | 'cuisine'>,
): boolean {
  const words = splitWords(chain.name);
  const compactTerm = splitWords(term)
    .filter((word) => word !== 'and')
    .join('');
  const nameWords = words.filter((word) => word !== 'and');
  const hasName =
    term.trim() === '' ||
    (compactTerm !== '' &&
      nameWords.some((_word, index) => nameWords.slice(index).join('').startsWith(compactTerm)));
  return hasName && (cuisine === undefined || chain.cuisine?.toLowerCase() === cuisine.toLowerCase());
}

export function toRestaurant({ chain, ...row }: RestaurantRow): Restaurant {
  return {
    ...row,
    name: chain.name,
    cuisine: chain.cuisine,
    cookingFat: chain.fryingFat?.name ?? null,
    crossContamNote: chain.crossContacts?.map(({ summary }) => summary).join(' ') || null,
  };
}

type Match = { row: RestaurantRow; distanceMiles: number | null };

/** Returns undefined when the query allows every chain. */
async function findChainKeys(query: RestaurantQuery, index: RestaurantIndex): Promise<string[] | undefined> {
  if (!query.term && !query.cuisine && !query.hasCompleteDishes) return undefined;
  return (await index.listChains())
    .filter((chain) => matchesChain(chain, query) && (chain.hasCompleteDishes || !query.hasCompleteDishes))
    .map(({ chainKey }) => chainKey);
}

async function findNearest(
  index: RestaurantIndex,
  center: Coordinates,
  radiusMiles: number,
  filter: RestaurantFilter,
  limit: number,
): Promise<Match[]> {
  const rows = await index.findInBounds(center, getBounds(center, radiusMiles), filter, limit);
  return rows
    .map((row) => ({ row, distanceMiles: getDistanceMiles(center, row) }))
    .filter(({ distanceMiles }) => distanceMiles <= radiusMiles)
    .sort((left, right) => left.distanceMiles - right.distanceMiles);
}
