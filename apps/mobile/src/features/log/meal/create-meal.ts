import { MAX_ITEM_NAME_LENGTH, mealItemSchema, mealSchema } from '@alpha-gal/api';
import { findIngredient, type Meal } from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

const nameSchema = z
  .string()
  .trim()
  .min(1)
  .transform((name) => name.slice(0, MAX_ITEM_NAME_LENGTH));

/** The parameters of "Log this item". They can also come from a link, so an invalid one is dropped. */
const itemParamsSchema = z.object({
  name: nameSchema,
  bucket: mealItemSchema.shape.bucketShown.catch('unknown'),
  method: mealSchema.shape.method.catch('text'),
  barcode: mealItemSchema.shape.barcode.catch(undefined),
  menuItemId: mealItemSchema.shape.menuItemId.catch(undefined),
  restaurantName: nameSchema.optional().catch(undefined),
  ingredientKeys: z
    .string()
    .transform((keys) => uniq(keys.split(',')).filter((key) => findIngredient(key)))
    .catch([]),
});

const timeParamsSchema = z.object({ eatenBefore: mealSchema.shape.eatenAt });

/** A new meal, which starts with the item and the time that `routeParams` describe, if any. */
export function createMeal(id: string, currentDate: Date, routeParams: unknown): Meal {
  const meal: Meal = {
    id,
    eatenAt: timeParamsSchema.safeParse(routeParams).data?.eatenBefore ?? currentDate.toISOString(),
    method: 'text',
    items: [],
    notes: '',
    symptomNote: null,
  };
  const { data } = itemParamsSchema.safeParse(routeParams);
  if (!data) return meal;
  const { method, bucket, ...item } = data;
  return { ...meal, method, items: [{ ...item, bucketShown: bucket }] };
}
