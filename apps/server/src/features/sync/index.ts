export { syncRoutes } from './routes.ts';
export type { SyncTables } from './tables.ts';
