import type { SensitivityLevel } from '@alpha-gal/domain';

import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage.ts';
import { writeRecord } from '../../apps/mobile/src/store/record-storage.ts';

const STORED_AT = '2027-01-01T12:00:00.000Z';

/** Stores a record as the app would, for a test that starts with it. */
export function storeRecord(
  storage: KeyValueStorage,
  collectionName: string,
  record: { id: string } & Record<string, unknown>,
): void {
  writeRecord(storage, collectionName, { updatedAt: STORED_AT, ...record });
}

export function storeSetting(storage: KeyValueStorage, name: string, value: unknown): void {
  storeRecord(storage, name, { id: 'current', value });
}

export function storeHealthProfile(storage: KeyValueStorage, sensitivityLevel: SensitivityLevel): void {
  storeSetting(storage, 'health-profile', {
    sensitivityLevel,
    anaphylaxisHistory: 'no',
    disclaimerAcceptedAt: STORED_AT,
  });
}
