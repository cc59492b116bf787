import { findIngredient, isTrigger } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { quoteRange } from './quote-range.ts';
import { readItems } from './read-items.ts';
import { resolveTerms } from './resolve-terms.ts';

/**
 * Returns the triggers that free text mentions, such as a product name, a dish name or a typed meal.
 * Unrecognized words are ignored, so an empty result never means that the food is safe.
 */
export function findTriggers(text: string): ResolvedIngredient[] {
  return resolveTerms(readItems(text).items)
    .filter(({ key, term }) => {
      const ingredient = findIngredient(key);
      // In a name, "flavor" describes the taste and is no ingredient.
      const isTaste = key === 'natural-flavor' && term.text !== 'natural';
      return ingredient !== undefined && isTrigger(ingredient) && !isTaste;
    })
    .map(({ key, term }) => ({ key, ...quoteRange(text, term) }));
}
