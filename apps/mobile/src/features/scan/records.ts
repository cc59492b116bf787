import { productRecordSchema } from '@alpha-gal/api';
import { describeProduct } from '@alpha-gal/domain';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { type AppThunk, defineCollection, storedRecordSchema } from '../../store/index.ts';

const MAX_CHECK_COUNT = 20;

/** A check holds text and no verdict, so that it is rated again by the current level and vocabulary. */
const foodCheckSchema = storedRecordSchema.extend({
  method: z.enum(['barcode', 'photo', 'text']),
  text: z.string(),
  gtin: z.string().nullable(),
  /** The catalog's record of `gtin`. Unless `method` is `barcode`, `text` replaces its ingredients. */
  product: productRecordSchema.nullable(),
  /** When `text` was read or fetched. */
  readAt: z.iso.datetime(),
});
export type FoodCheck = Omit<z.infer<typeof foodCheckSchema>, 'updatedAt'>;

/** The `id` of a barcode check is its GTIN, so that a product is listed once. */
export const foodChecks = defineCollection({
  name: 'food-checks',
  label: 'your recent checks',
  schema: foodCheckSchema,
});

export const scanCollections = [foodChecks];

export const selectRecentChecks = createSelector(foodChecks.selectAll, (checks) =>
  orderBy(checks, ['updatedAt'], ['desc']),
);

export function saveCheck(check: FoodCheck): AppThunk {
  return (dispatch, getState) => {
    dispatch(foodChecks.save(check));
    const otherIds = selectRecentChecks(getState())
      .map(({ id }) => id)
      .filter((id) => id !== check.id);
    dispatch(foodChecks.purge(otherIds.slice(MAX_CHECK_COUNT - 1)));
  };
}

export function getCheckTitle({ product, method }: FoodCheck): string {
  if (product) return describeProduct(product).title;
  return method === 'photo' ? 'Photographed label' : 'Typed label';
}
