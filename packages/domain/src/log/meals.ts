import { addHours } from 'date-fns/addHours';
import { uniq, uniqBy } from 'es-toolkit';

import type { IngredientList } from '../ingredients/types.ts';
import { getWorstBucket } from '../rating/buckets.ts';
import { rateIngredients } from '../rating/rate-ingredients.ts';
import type { Bucket, SensitivityProfile } from '../rating/types.ts';
import type { Meal, MealItem } from './types.ts';

export const CHECK_IN_DELAY_HOURS = 4;

export function getMealBucket({ items }: Pick<Meal, 'items'>): Bucket {
  return getWorstBucket(items.map(({ bucketShown }) => bucketShown));
}

export function createMealItem(name: string, list: IngredientList, profile: SensitivityProfile): MealItem {
  const { bucket, findings } = rateIngredients(list, profile);
  return { name, bucketShown: bucket, ingredientKeys: uniq(findings.map(({ key }) => key)) };
}

/** Typed, spoken or photographed text is a partial list until the user confirms that it is complete. */
export function limitCompleteness(list: IngredientList, isConfirmedComplete: boolean): IngredientList {
  return list.completeness === 'complete' && !isConfirmedComplete
    ? { ...list, completeness: 'partial' }
    : list;
}

/**
 * Copies an item for a new meal. Only its findings were stored, so a stricter profile can make the copy
 * worse, and a more lenient one cannot make it better.
 */
export function repeatMealItem(item: MealItem, profile: SensitivityProfile): MealItem {
  const { findings } = rateIngredients(
    {
      ingredients: item.ingredientKeys.map((key) => ({ key, name: key })),
      unrecognizedNames: [],
      completeness: item.bucketShown === 'safe' ? 'complete' : 'partial',
    },
    profile,
  );
  return {
    ...item,
    bucketShown: getWorstBucket([item.bucketShown, ...findings.map(({ bucket }) => bucket)]),
  };
}

/** The latest `count` meals whose item names differ. `meals` must be sorted newest first. */
export function getDistinctMeals(meals: Meal[], count: number): Meal[] {
  return uniqBy(meals, ({ items }) => items.map(({ name }) => name.toLowerCase()).join('\n')).slice(0, count);
}

/** Null for a Safe meal, and once the time has passed. */
export function getCheckInDate(meal: Meal, currentDate: Date): Date | null {
  const checkInDate = addHours(meal.eatenAt, CHECK_IN_DELAY_HOURS);
  return checkInDate > currentDate && getMealBucket(meal) !== 'safe' ? checkInDate : null;
}
