export { createStoreVerifiers, storeEnvironmentSchema } from './create-store-verifiers.ts';
export { purchaseRoutes } from './routes.ts';
export type { PurchaseTables } from './tables.ts';
