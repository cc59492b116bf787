import { uniqBy } from 'es-toolkit';

import { findIngredient } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { findTriggers, type ParsedLabel, parseLabel } from '../labels/index.ts';
import type { ProductRecord } from './types.ts';

const CATEGORY_SEPARATOR_PATTERN = /[,&/]| and /i;
const NON_MAMMAL_ANIMAL_KEYS = ['poultry', 'seafood'];

/** Parses a product's label. Its name and category can add a trigger, and never remove one. */
export function resolveProduct({
  name,
  category,
  ingredientText,
}: Pick<ProductRecord, 'name' | 'category' | 'ingredientText'>): ParsedLabel {
  const text = ingredientText ?? '';
  const label = parseLabel(text);
  const listedKeys = new Set(label.ingredients.map(({ key }) => key));
  const triggers = [...findTriggers(name ?? ''), ...findCategoryTriggers(category ?? '', label.ingredients)];
  const impliedIngredients = uniqBy(triggers, ({ key }) => key)
    .filter(({ key }) => !listedKeys.has(key))
    .map(({ key, name }): ResolvedIngredient => ({ key, name, role: 'implied' }));

  return {
    ...label,
    ingredients: [...joinAdjacentIngredients(text, label.ingredients), ...impliedIngredients],
    completeness:
      label.completeness === 'none' && impliedIngredients.length > 0 ? 'partial' : label.completeness,
  };
}

/** The parser matches "parmesan" and "cheese" separately, and a reader sees one ingredient. */
function joinAdjacentIngredients(text: string, ingredients: ResolvedIngredient[]): ResolvedIngredient[] {
  const joined: ResolvedIngredient[] = [];
  for (const ingredient of ingredients) {
    const previous = joined.at(-1);
    if (
      previous?.key === ingredient.key &&
      previous.range &&
      ingredient.range &&
      /^\s+$/.test(text.slice(previous.range.end, ingredient.range.start))
    ) {
      const range = { start: previous.range.start, end: ingredient.range.end };
      joined[joined.length - 1] = { ...previous, name: text.slice(range.start, range.end), range };
    } else {
      joined.push(ingredient);
    }
  }
  return joined;
}

/**
 * A category such as "Ketchup, Mustard, BBQ & Cheese Sauce" does not say which of these a product is.
 * Such a category still implies meat, because meat labels often list only what was added to the meat.
 */
function findCategoryTriggers(category: string, listed: ResolvedIngredient[]): ResolvedIngredient[] {
  const triggers = findTriggers(category);
  const isSpecific = !CATEGORY_SEPARATOR_PATTERN.test(category);
  const impliesMeat = triggers.some(({ key }) => findIngredient(key)?.group === 'mammal-meat');
  return [
    ...(isSpecific ? triggers.filter(({ key }) => key !== 'unstated-meat') : []),
    ...(impliesMeat && !isSpeciesListed(listed) ? [{ key: 'unstated-meat', name: 'meat' }] : []),
  ];
}

/** Poultry or fish explains a meat category only as the main ingredient, which comes first. */
function isSpeciesListed(listed: ResolvedIngredient[]): boolean {
  return (
    NON_MAMMAL_ANIMAL_KEYS.includes(listed[0]?.key ?? '') ||
    listed.some(({ key }) => findIngredient(key)?.mammalRisk === 'likely')
  );
}
