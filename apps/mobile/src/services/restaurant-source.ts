import type { AxiosInstance } from 'axios';

export type RestaurantSource = object;

export function createBackendRestaurantSource(_http: AxiosInstance): RestaurantSource {
  return {};
}
