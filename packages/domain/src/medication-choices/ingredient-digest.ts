import { sortBy } from 'es-toolkit';

import { findIngredient } from '../ingredients/reference.ts';
import type { Exposure, IngredientCompleteness, IngredientList } from '../ingredients/types.ts';
import { rateIngredients } from '../rating/rate-ingredients.ts';
import type { Rating, SensitivityProfile } from '../rating/types.ts';

/** The part of an ingredient list that decides its verdict, small enough to send for thousands of products. */
export type IngredientDigest = {
  keysByExposure: Partial<Record<Exposure, string[]>>;
  hasUnrecognizedName: boolean;
  completeness: IngredientCompleteness;
};

export function createDigest({
  ingredients,
  unrecognizedNames,
  completeness,
}: IngredientList): IngredientDigest {
  const keysByExposure: IngredientDigest['keysByExposure'] = {};
  // Sorted, so that equal digests have equal JSON.
  for (const { key, exposure = 'swallowed' } of sortBy(ingredients, ['key'])) {
    const keys = (keysByExposure[exposure] ??= []);
    if (!keys.includes(key)) keys.push(key);
  }
  return { keysByExposure, hasUnrecognizedName: unrecognizedNames.length > 0, completeness };
}

/** Gives the bucket of the full list. Findings carry the reference's names, one for each key. */
export function rateDigest(digest: IngredientDigest, profile: SensitivityProfile): Rating {
  const entries = Object.entries(digest.keysByExposure) as [Exposure, string[]][];
  const list: IngredientList = {
    ingredients: entries.flatMap(([exposure, keys]) =>
      keys.map((key) => ({ key, exposure, name: findIngredient(key)?.name ?? key })),
    ),
    unrecognizedNames: digest.hasUnrecognizedName ? [{ name: 'Unrecognized ingredient' }] : [],
    completeness: digest.completeness,
  };
  return rateIngredients(list, profile);
}
