export { medicationRoutes } from './routes.ts';
export type { MedicationTables } from './tables.ts';
