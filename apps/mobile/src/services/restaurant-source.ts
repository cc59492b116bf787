import {
  chainListSchema,
  cityListSchema,
  type Menu,
  menuSchema,
  restaurantPageSchema,
  restaurantSchema,
} from '@alpha-gal/api';
import {
  type Chain,
  type City,
  type Restaurant,
  type RestaurantPage,
  type RestaurantQuery,
  roundCoordinates,
} from '@alpha-gal/domain';
import type { AxiosInstance } from 'axios';

/** A local source implements the two searches with `searchRestaurants` and `searchCities` of the domain. */
export type RestaurantSource = {
  searchRestaurants(query: RestaurantQuery): Promise<RestaurantPage>;
  searchCities(term: string): Promise<City[]>;
  getRestaurant(id: string): Promise<Restaurant>;
  /** Sorted by name. */
  listChains(): Promise<Chain[]>;
  /** Its items are sorted by name. */
  getMenu(chainKey: string): Promise<Menu>;
};

export function createBackendRestaurantSource(http: AxiosInstance): RestaurantSource {
  return {
    async searchRestaurants({ center, ...query }) {
      const params = { ...query, ...(center && roundCoordinates(center)) };
      const response = await http.get('/restaurants', { params });
      return restaurantPageSchema.parse(response.data);
    },
    async searchCities(term) {
      const response = await http.get('/cities', { params: { term } });
      return cityListSchema.parse(response.data).cities;
    },
    async getRestaurant(id) {
      const response = await http.get(`/restaurants/${encodeURIComponent(id)}`);
      return restaurantSchema.parse(response.data);
    },
    async listChains() {
      const response = await http.get('/chains');
      return chainListSchema.parse(response.data).chains;
    },
    async getMenu(chainKey) {
      const response = await http.get('/menuItems', { params: { chainKey } });
      return menuSchema.parse(response.data);
    },
  };
}
