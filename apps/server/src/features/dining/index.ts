export { findRestaurant } from './queries.ts';
export { diningRoutes } from './routes.ts';
export type { DiningTables } from './tables.ts';
