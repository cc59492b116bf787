import { chainSchema, type Menu, menuSchema, restaurantPageSchema, restaurantSchema } from '@alpha-gal/api';
import type { Chain, City, Restaurant, RestaurantPage, RestaurantQuery } from '@alpha-gal/domain';

import { toRequestError } from '../../services/index.ts';
import { api, type Cached, fetchWithCache, getServices } from '../../store/index.ts';
import { COMMUNITY_TAG } from '../community/index.ts';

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
        const services = getServices(queryApi);
        const query = { ...queryArg, offset };
        return fetchWithCache(services, {
          key: `restaurant-search/${JSON.stringify(query)}`,
          schema: restaurantPageSchema,
          request: () => services.restaurantSource.searchRestaurants(query),
        });
      },
    }),

    // Not cached, since each keystroke would evict a menu.
    searchCities: build.query<City[], string>({
      queryFn: (term, queryApi) =>
        getServices(queryApi)
          .restaurantSource.searchCities(term)
          .then(
            (data) => ({ data }),
            (cause: unknown) => ({ error: toRequestError(cause) }),
          ),
    }),

    listChains: build.query<Cached<Chain[]>, void>({
      queryFn(_argument, queryApi) {
        const services = getServices(queryApi);
        return fetchWithCache(services, {
          key: 'chains',
          schema: chainSchema.array(),
          request: () => services.restaurantSource.listChains(),
        });
      },
    }),

    getRestaurant: build.query<Cached<Restaurant>, string>({
      // A review changes the restaurant's rating.
      providesTags: [COMMUNITY_TAG],
      queryFn(id, queryApi) {
        const services = getServices(queryApi);
        return fetchWithCache(services, {
          key: `restaurant/${id}`,
          schema: restaurantSchema,
          request: () => services.restaurantSource.getRestaurant(id),
        });
      },
    }),

    getMenu: build.query<Cached<Menu>, string>({
      queryFn(chainKey, queryApi) {
        const services = getServices(queryApi);
        return fetchWithCache(services, {
          key: `menu/${chainKey}`,
          schema: menuSchema,
          request: () => services.restaurantSource.getMenu(chainKey),
        });
      },
    }),
  }),
});
