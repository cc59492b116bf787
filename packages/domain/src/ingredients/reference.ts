import { ADDITIVE_INGREDIENTS } from './reference/additives.ts';
import { DAIRY_INGREDIENTS } from './reference/dairy.ts';
import { GELATIN_INGREDIENTS } from './reference/gelatin.ts';
import { MEAT_INGREDIENTS } from './reference/meat.ts';
import { MEDICAL_INGREDIENTS } from './reference/medical.ts';
import { OTHER_INGREDIENTS } from './reference/other.ts';
import type { Ingredient } from './types.ts';

export const INGREDIENTS: Ingredient[] = [
  ...DAIRY_INGREDIENTS,
  ...GELATIN_INGREDIENTS,
  ...ADDITIVE_INGREDIENTS,
  ...MEAT_INGREDIENTS,
  ...MEDICAL_INGREDIENTS,
  ...OTHER_INGREDIENTS,
];

const ingredientsByKey = new Map(INGREDIENTS.map((ingredient) => [ingredient.key, ingredient]));

/** Returns undefined for a key that only a newer server or app version defines. */
export function findIngredient(key: string): Ingredient | undefined {
  return ingredientsByKey.get(key);
}

export function isTrigger(ingredient: Ingredient): boolean {
  return ingredient.mammalRisk === 'likely' || ingredient.mammalRisk === 'possible';
}

/** True only for a key whose entry has a known non-mammal origin. */
export function isHarmlessKey(key: string | undefined): boolean {
  return key !== undefined && findIngredient(key)?.mammalRisk === 'none';
}
