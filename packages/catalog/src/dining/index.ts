import type { ChainRecord, MenuItemRecord, RestaurantRecord } from '@alpha-gal/domain';

import chainRecords from './chains.json' with { type: 'json' };
import menuItemRecords from './menu-items.json' with { type: 'json' };
import restaurantRecords from './restaurants.json' with { type: 'json' };

// JSON imports widen string literals; a test validates every record against the schema.
export const CURATED_CHAINS = chainRecords as ChainRecord[];
export const CURATED_MENU_ITEMS = menuItemRecords as MenuItemRecord[];
export const CURATED_RESTAURANTS: RestaurantRecord[] = restaurantRecords;
