import type { CatalogTables } from '../catalog/tables.ts';
import type { AccountTables } from '../features/accounts/index.ts';
import type { CommunityTables } from '../features/community/index.ts';
import type { DiningTables } from '../features/dining/index.ts';
import type { MediaTables } from '../features/media/index.ts';
import type { MedicationTables } from '../features/medications/index.ts';
import type { ProductTables } from '../features/products/index.ts';
import type { PurchaseTables } from '../features/purchases/index.ts';
import type { SnapshotTables } from '../features/snapshots/index.ts';
import type { SyncTables } from '../features/sync/index.ts';

export type Tables = CatalogTables &
  MedicationTables &
  ProductTables &
  DiningTables &
  AccountTables &
  SyncTables &
  CommunityTables &
  MediaTables &
  PurchaseTables &
  SnapshotTables;
