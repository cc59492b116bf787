import type { CatalogTables } from '../catalog/tables.ts';
import type { AccountTables } from '../features/accounts/index.ts';
import type { DiningTables } from '../features/dining/index.ts';
import type { MedicationTables } from '../features/medications/index.ts';
import type { ProductTables } from '../features/products/index.ts';
import type { SyncTables } from '../features/sync/index.ts';

export type Tables = CatalogTables &
  MedicationTables &
  ProductTables &
  DiningTables &
  AccountTables &
  SyncTables;
