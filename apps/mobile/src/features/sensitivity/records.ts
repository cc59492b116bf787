import { type HealthProfile, healthProfileSchema, toleranceSchema } from '@alpha-gal/api';
import type { SensitivityProfile } from '@alpha-gal/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { defineCollection, defineSetting, storedRecordSchema, useAppSelector } from '../../store/index.ts';

export { type HealthProfile, MAX_TOLERANCE_NOTE_LENGTH as MAX_NOTE_LENGTH } from '@alpha-gal/api';

export const STRICTEST_LEVEL = 4;

export type AnaphylaxisHistory = HealthProfile['anaphylaxisHistory'];

/** Absent until onboarding is finished. */
export const healthProfile = defineSetting({
  name: 'health-profile',
  label: 'your level',
  schema: healthProfileSchema,
  isSynced: true,
});

const storedToleranceSchema = storedRecordSchema.extend(toleranceSchema.shape);
export type Tolerance = z.infer<typeof storedToleranceSchema>;

export const tolerances = defineCollection({
  name: 'tolerances',
  label: 'your tolerances and reactions',
  schema: storedToleranceSchema,
  isSynced: true,
});

export const sensitivityCollections = [healthProfile.collection, tolerances];

const selectSensitivityProfile = createSelector(
  [healthProfile.select, tolerances.selectAll],
  (profile, entries): SensitivityProfile => ({
    sensitivityLevel: profile?.sensitivityLevel ?? STRICTEST_LEVEL,
    tolerances: entries.map(({ id, status }) => ({ ingredientKey: id, status })),
  }),
);

export function useSensitivityProfile(): SensitivityProfile {
  return useAppSelector(selectSensitivityProfile);
}
