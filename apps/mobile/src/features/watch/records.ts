import { z } from 'zod';

import { defineSetting } from '../../store/index.ts';

/** Newest first. Signing out removes meals and deletion records, and leaves these ids. */
export const importedMealIds = defineSetting({
  name: 'imported-watch-meal-ids',
  label: 'the meals from your watch',
  schema: z.array(z.string()),
});

export const watchCollections = [importedMealIds.collection];
