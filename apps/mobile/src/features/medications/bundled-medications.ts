import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';

import { createMemoryMedicationSource } from '../../services/memory-medication-source.ts';
import type { RootState } from '../../store/index.ts';
import { selectBundledRecords } from '../emergency/index.ts';
import { savedMedications } from './saved/records.ts';

const selectRecords = createSelector(selectBundledRecords, ({ emergency, highRisk }) => [
  ...emergency,
  ...highRisk,
]);

/** The emergency products and high-risk warnings, which need no connection and no quota. */
export const selectBundledSource = createSelector(selectRecords, createMemoryMedicationSource);

/** Every product on this phone: the bundled ones and the user's saved ones. */
export const selectLocalSource = createSelector(
  [selectRecords, savedMedications.selectAll],
  (records, saved) =>
    createMemoryMedicationSource(
      uniqBy([...records, ...saved.map(({ record }) => record)], ({ sourceId }) => sourceId),
    ),
);

export function selectIsBundled(state: RootState, id: string): boolean {
  return selectRecords(state).some(({ sourceId }) => sourceId === id);
}
