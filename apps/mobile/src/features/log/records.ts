import { exposureSchema, mealSchema, reactionSchema } from '@alpha-gal/api';
import type { LogRecords } from '@alpha-gal/domain';
import { createSelector } from '@reduxjs/toolkit';

// The store's index also exports components, which the benchmark cannot load outside the app.
import { defineCollection } from '../../store/collection.ts';
import { storedRecordSchema } from '../../store/record-storage.ts';
import { checkInsEnabled } from './check-ins/check-in-setting.ts';
import { addCheckInScheduling } from './check-ins/schedule-check-ins.ts';

export const meals = addCheckInScheduling(
  defineCollection({
    name: 'meals',
    label: 'your meals',
    schema: storedRecordSchema.extend(mealSchema.shape),
    isSynced: true,
  }),
);

export const reactions = defineCollection({
  name: 'reactions',
  label: 'your reactions',
  schema: storedRecordSchema.extend(reactionSchema.shape),
  isSynced: true,
});

export const exposures = defineCollection({
  name: 'exposures',
  label: 'your exposures',
  schema: storedRecordSchema.extend(exposureSchema.shape),
  isSynced: true,
});

export const logCollections = [meals, reactions, exposures, checkInsEnabled.collection];

export const selectLogRecords = createSelector(
  [meals.selectAll, reactions.selectAll, exposures.selectAll],
  (meals, reactions, exposures): LogRecords => ({ meals, reactions, exposures }),
);
