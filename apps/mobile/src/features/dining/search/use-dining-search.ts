import {
  type BucketCounts,
  type Chain,
  type City,
  type Coordinates,
  countDishGroups,
  getDistanceMiles,
  matchesChain,
  type Restaurant,
  roundCoordinates,
  toLocalDay,
} from '@alpha-gal/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { useListChainsQuery, useSearchCitiesQuery, useSearchRestaurantsInfiniteQuery } from '../queries.ts';
import type { RequestState } from '../request-state.tsx';

const MIN_CITY_TERM_LENGTH = 2;

export type DiningFilters = {
  radiusMiles: number;
  minRating?: number;
  cuisine?: string;
  hasSafeDishes: boolean;
};

export type SearchArea = {
  center: Coordinates;
  /** Completes "Within 5 mi of …". */
  name: string;
  /** The point that distances are measured from, if they mean anything here. */
  distanceOrigin: Coordinates | null;
  /** True when the user picked it on the map, which then stays where it is. */
  isMapArea?: boolean;
};

export type RatedChain = Chain & { counts: BucketCounts };

/** A row or a pin: one location of a chain, or the chain itself. */
export type Place = { id: string; chain: RatedChain; restaurant?: Restaurant; distanceMiles: number | null };
export type LocatedPlace = Place & { restaurant: Restaurant };

export type DiningSearch = {
  /** The request that the results wait for, or null when they are ready. */
  pendingRequest: RequestState | null;
  /** The locations in the area, nearest first. */
  places: LocatedPlace[];
  /** The chains that pass the filters, by name. */
  chains: RatedChain[];
  cities: City[];
  cityRequest: RequestState;
  cuisines: string[];
  searchedRadiusMiles: number;
  /** True when nothing lay within the filter's radius. */
  isWidened: boolean;
  cachedAt: string | null;
  /** Absent on the last page. */
  fetchNextPage?: () => void;
};

export function useDiningSearch(area: SearchArea | null, term: string, filters: DiningFilters): DiningSearch {
  const { radiusMiles, minRating, cuisine, hasSafeDishes } = filters;
  const chainRequest = useListChainsQuery();
  const cityRequest = useSearchCitiesQuery(term.length >= MIN_CITY_TERM_LENGTH ? term : skipToken);
  const restaurantRequest = useSearchRestaurantsInfiniteQuery(
    area
      ? {
          center: roundCoordinates(area.center),
          radiusMiles,
          minRating,
          cuisine,
          term: term || undefined,
          hasCompleteDishes: hasSafeDishes || undefined,
        }
      : skipToken,
  );

  const allChains = useRatedChains(chainRequest.currentData?.value);
  const chains = useMemo(
    () =>
      allChains.filter(
        (chain) => matchesChain(chain, { term, cuisine }) && (chain.counts.safe > 0 || !hasSafeDishes),
      ),
    [allChains, term, cuisine, hasSafeDishes],
  );
  const pages = restaurantRequest.currentData?.pages;
  const places = useMemo(
    () =>
      area && pages
        ? createPlaces(
            pages.flatMap(({ value }) => value.restaurants),
            chains,
            area,
          )
        : [],
    [pages, chains, area],
  );

  const searchedRadiusMiles = pages?.[0]?.value.radiusMiles ?? radiusMiles;
  const pendingRestaurantRequest = area && !pages ? restaurantRequest : null;
  return {
    pendingRequest: chainRequest.currentData ? pendingRestaurantRequest : chainRequest,
    places,
    chains,
    cities: cityRequest.currentData?.value ?? [],
    cityRequest,
    cuisines: uniq(allChains.flatMap((chain) => chain.cuisine ?? [])).sort(),
    searchedRadiusMiles,
    isWidened: searchedRadiusMiles > radiusMiles,
    cachedAt: pages?.[0]?.cachedAt ?? chainRequest.currentData?.cachedAt ?? null,
    fetchNextPage: restaurantRequest.hasNextPage ? () => void restaurantRequest.fetchNextPage() : undefined,
  };
}

function useRatedChains(chains: Chain[] | undefined): RatedChain[] {
  const profile = useSensitivityProfile();
  const currentDay = toLocalDay(useCurrentDate());
  return useMemo(
    () =>
      (chains ?? []).map((chain) => ({
        ...chain,
        counts: countDishGroups(chain.dishGroups, profile, currentDay),
      })),
    [chains, profile, currentDay],
  );
}

/** The server knows only the rounded center, so distances and order come from the exact one. */
function createPlaces(restaurants: Restaurant[], chains: RatedChain[], area: SearchArea): LocatedPlace[] {
  const chainsByKey = new Map(chains.map((chain) => [chain.chainKey, chain]));
  const places = uniqBy(restaurants, ({ id }) => id).flatMap((restaurant) => {
    const chain = chainsByKey.get(restaurant.chainKey);
    const distanceMiles = area.distanceOrigin && getDistanceMiles(area.distanceOrigin, restaurant);
    return chain ? [{ id: restaurant.id, chain, restaurant, distanceMiles }] : [];
  });
  return sortBy(places, [(place) => place.distanceMiles ?? getDistanceMiles(area.center, place.restaurant)]);
}
