import { exposureSchema, mealSchema, reactionSchema } from '@alpha-gal/api';

import { defineCollection, storedRecordSchema } from '../../store/index.ts';

export const meals = defineCollection({
  name: 'meals',
  label: 'your meals',
  schema: storedRecordSchema.extend(mealSchema.shape),
  isSynced: true,
});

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

export const logCollections = [meals, reactions, exposures];
