import type { CatalogTables } from '../catalog/tables.ts';
import type { MedicationTables } from '../features/medications/index.ts';

export type Tables = CatalogTables & MedicationTables;
