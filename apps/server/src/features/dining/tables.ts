import type { ChainRecord, City, DishGroup, MenuItem } from '@alpha-gal/domain';

export type DiningTables = {
  /** `id` is the chain key. */
  chains: { id: string; source: string; name: string; cuisine: string | null; record: ChainRecord };
  restaurants: {
    id: string;
    source: string;
    chainKey: string;
    lat: number;
    lng: number;
    address: string | null;
    city: string | null;
    state: string | null;
    phone: string | null;
    sourceDate: string;
  };
  /** One row for each restaurant that has reviews. Imports never touch it. */
  restaurantRatings: { restaurantId: string; rating: number; reviewCount: number };
  menuItems: { id: string; source: string; chainKey: string; item: MenuItem };
  chainSummaries: {
    chainKey: string;
    locationCount: number;
    hasCompleteDishes: boolean;
    dishGroups: DishGroup[];
    /** New after every import or refresh. */
    revision: string;
  };
  cities: City & { searchName: string; population: number };
};
