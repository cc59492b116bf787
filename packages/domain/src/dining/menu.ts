import { groupBy, uniq, uniqBy } from 'es-toolkit';

import { isHarmlessKey } from '../ingredients/reference.ts';
import type { IngredientList } from '../ingredients/types.ts';
import { rateIngredients } from '../rating/rate-ingredients.ts';
import type { Bucket, Rating, SensitivityProfile } from '../rating/types.ts';
import { applyAgeLimit } from './age-limit.ts';
import { isDrink } from './dish-kind.ts';
import { findNameTriggers } from './dish-name.ts';
import { isStatement, resolveDatedList } from './resolve-menu-item.ts';
import type { Chain, ChainRecord, DishGroup, MenuItem, MenuItemRecord } from './types.ts';

export type RatedDish = { item: MenuItem; rating: Rating };
export type BucketCounts = Record<Bucket, number>;

export function createMenuItem(id: string, record: MenuItemRecord, chain: ChainRecord): MenuItem {
  const { ingredientList, completeUntil } = resolveDatedList(record, chain);
  const nameTriggers = ingredientList.completeness === 'none' ? findNameTriggers(record.name) : [];
  return {
    ...record,
    id,
    ingredientText: isStatement(record.ingredientText) ? record.ingredientText : null,
    isDrink: isDrink(record),
    ingredientList: condenseList(ingredientList),
    completeUntil,
    nameMentions: uniq(nameTriggers.map(({ name }) => name)),
  };
}

export function rateMenu(items: MenuItem[], profile: SensitivityProfile, currentDay: string): RatedDish[] {
  return items.map((item) => ({ item, rating: rateIngredients(applyAgeLimit(item, currentDay), profile) }));
}

/** Drinks are left out, so that black coffee does not make a place look safe to eat at. */
export function countDishes(dishes: RatedDish[]): BucketCounts {
  const counts = { safe: 0, caution: 0, avoid: 0, unknown: 0 };
  for (const { item, rating } of dishes) if (!item.isDrink) counts[rating.bucket] += 1;
  return counts;
}

/** Reduces a menu to what `countDishGroups` needs, which is small enough to send for every chain. */
export function groupDishes(items: MenuItem[]): DishGroup[] {
  const signatures = items
    .filter((item) => !item.isDrink)
    .map(({ ingredientList, completeUntil }) => ({
      ingredientKeys: uniq(ingredientList.ingredients.map(({ key }) => key)).sort(),
      hasUnrecognizedName: ingredientList.unrecognizedNames.length > 0,
      completeness: ingredientList.completeness,
      completeUntil,
    }));
  return Object.values(groupBy(signatures, (signature) => JSON.stringify(signature))).flatMap((group) =>
    group.slice(0, 1).map((signature) => ({ ...signature, dishCount: group.length })),
  );
}

/** Gives the same counts as `countDishes` on the menu that the groups came from. */
export function countDishGroups(
  groups: DishGroup[],
  profile: SensitivityProfile,
  currentDay: string,
): BucketCounts {
  const counts = { safe: 0, caution: 0, avoid: 0, unknown: 0 };
  for (const { ingredientKeys, hasUnrecognizedName, completeness, completeUntil, dishCount } of groups) {
    const ingredientList = {
      ingredients: ingredientKeys.map((key) => ({ name: key, key })),
      unrecognizedNames: hasUnrecognizedName ? [{ name: 'unrecognized' }] : [],
      completeness,
    };
    const { bucket } = rateIngredients(applyAgeLimit({ ingredientList, completeUntil }, currentDay), profile);
    counts[bucket] += dishCount;
  }
  return counts;
}

/** Without a complete list, a count of 0 safe dishes would describe our data and not the food. */
export function hasIngredientData({ dishGroups }: Pick<Chain, 'dishGroups'>): boolean {
  return dishGroups.some(({ completeness }) => completeness === 'complete');
}

/** Keeps each trigger's name once, and one harmless ingredient for each key. No rating changes. */
function condenseList({ ingredients, unrecognizedNames, completeness }: IngredientList): IngredientList {
  return {
    ingredients: uniqBy(ingredients, ({ name, key }) =>
      isHarmlessKey(key) ? key : `${key}/${name.toLowerCase()}`,
    ).map(({ name, key, role }) => ({ name, key, role })),
    unrecognizedNames: uniqBy(unrecognizedNames, ({ name }) => name.toLowerCase()).map(({ name }) => ({
      name,
    })),
    completeness,
  };
}
