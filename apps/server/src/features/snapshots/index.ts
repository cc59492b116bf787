export { snapshotRoutes } from './routes.ts';
export type { SnapshotTables } from './tables.ts';
