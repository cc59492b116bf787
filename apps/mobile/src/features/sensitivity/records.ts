import type { SensitivityProfile } from '@alpha-gal/domain';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { defineCollection, defineSetting, storedRecordSchema, useAppSelector } from '../../store/index.ts';

export const MAX_NOTE_LENGTH = 500;
export const STRICTEST_LEVEL = 4;

const healthProfileSchema = z.object({
  sensitivityLevel: z.literal([1, 2, 3, 4]),
  anaphylaxisHistory: z.enum(['yes', 'no', 'unsure']),
  disclaimerAcceptedAt: z.iso.datetime(),
});
export type HealthProfile = z.infer<typeof healthProfileSchema>;
export type AnaphylaxisHistory = HealthProfile['anaphylaxisHistory'];

/** Absent until onboarding is finished. */
export const healthProfile = defineSetting({
  name: 'health-profile',
  label: 'your level',
  schema: healthProfileSchema,
  isSynced: true,
});

/** The `id` is the ingredient's key, so that one ingredient never has two entries. */
const toleranceSchema = storedRecordSchema.extend({
  status: z.enum(['tolerated', 'reacts']),
  note: z.string().max(MAX_NOTE_LENGTH),
  observedOn: z.iso.date(),
});
export type Tolerance = z.infer<typeof toleranceSchema>;

export const tolerances = defineCollection({
  name: 'tolerances',
  label: 'your tolerances and reactions',
  schema: toleranceSchema,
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
