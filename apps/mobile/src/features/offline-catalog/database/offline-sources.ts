import type { SnapshotManifest } from '@alpha-gal/api';

import type { Services } from '../../../services/index.ts';
import { createOfflineMedicationSource } from './medication-source.ts';
import { createOfflineRestaurantSource } from './restaurant-source.ts';
import type { SelectRows } from './select-rows.ts';

export type CatalogSources = Pick<Services, 'medicationSource' | 'restaurantSource'>;

export type InstalledSnapshot = SnapshotManifest & { fileName: string };

export function createOfflineSources(
  { sqlite, clock }: Pick<Services, 'sqlite' | 'clock'>,
  { fileName, medicationCount }: InstalledSnapshot,
): CatalogSources {
  const selectRows: SelectRows = (statement, parameters) =>
    sqlite.selectRows(fileName, statement, parameters);
  return {
    medicationSource: createOfflineMedicationSource(selectRows, medicationCount),
    restaurantSource: createOfflineRestaurantSource(selectRows, clock),
  };
}
