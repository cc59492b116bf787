import { chainSchema, type Menu, menuSchema, restaurantPageSchema, restaurantSchema } from '@alpha-gal/api';
import type { Chain, City, Restaurant, RestaurantPage, RestaurantQuery } from '@alpha-gal/domain';

import { api, type Cached } from '../../store/index.ts';
import { COMMUNITY_TAG } from '../community/index.ts';
import { fetchCatalog } from '../offline-catalog/index.ts';

export const {
  useSearchRestaurantsInfiniteQuery,
  useSearchCitiesQuery,
  useListChainsQuery,
  useGetRestaurantQuery,
  useGetMenuQuery,
} = api.enhanceEndpoints({ addTagTypes: [COMMUNITY_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    searchRestaurants: build.infiniteQuery<Cached<RestaurantPage>, Omit<RestaurantQuery, 'offset'>, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.value.nextOffset,
      },
      queryFn({ queryArg, pageParam: offset }, queryApi) {
        const query = { ...queryArg, offset };
        return fetchCatalog(queryApi, {
          cache: { key: `restaurant-search/${JSON.stringify(query)}`, schema: restaurantPageSchema },
          request: ({ restaurantSource }) => restaurantSource.searchRestaurants(query),
        });
      },
    }),

    // Not cached, since each keystroke would evict a menu.
    searchCities: build.query<Cached<City[]>, string>({
      queryFn: (term, queryApi) =>
        fetchCatalog(queryApi, { request: ({ restaurantSource }) => restaurantSource.searchCities(term) }),
    }),

    listChains: build.query<Cached<Chain[]>, void>({
      queryFn: (_argument, queryApi) =>
        fetchCatalog(queryApi, {
          cache: { key: 'chains', schema: chainSchema.array() },
          request: ({ restaurantSource }) => restaurantSource.listChains(),
        }),
    }),

    getRestaurant: build.query<Cached<Restaurant>, string>({
      // A review changes the restaurant's rating.
      providesTags: [COMMUNITY_TAG],
      queryFn: (id, queryApi) =>
        fetchCatalog(queryApi, {
          cache: { key: `restaurant/${id}`, schema: restaurantSchema },
          request: ({ restaurantSource }) => restaurantSource.getRestaurant(id),
        }),
    }),

    getMenu: build.query<Cached<Menu>, string>({
      queryFn: (chainKey, queryApi) =>
        fetchCatalog(queryApi, {
          cache: { key: `menu/${chainKey}`, schema: menuSchema },
          request: ({ restaurantSource }) => restaurantSource.getMenu(chainKey),
        }),
    }),
  }),
});
