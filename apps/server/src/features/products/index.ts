export { productRoutes } from './routes.ts';
export type { ProductTables } from './tables.ts';
