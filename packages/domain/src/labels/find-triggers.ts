import { findIngredient, isTrigger } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { quoteRange } from './quote-range.ts';
import { readItems } from './read-items.ts';
import { resolveTerms } from './resolve-terms.ts';

const TASTE_PATTERN = /^(?:flavou?r(?:ing)?s?|aromas?|buffalo)$/i;

/**
 * Returns the triggers that free text mentions, such as a product name, a dish name or a typed meal.
 * Unrecognized words are ignored, so an empty result never means that the food is safe.
 */
export function findTriggers(text: string): ResolvedIngredient[] {
  return resolveTerms(readItems(text).items)
    .filter(({ key, term }) => {
      const ingredient = findIngredient(key);
      // In a name, "flavor" and "Buffalo" alone describe the taste and are no ingredients.
      const isTaste = TASTE_PATTERN.test(text.slice(term.start, term.end));
      return ingredient !== undefined && isTrigger(ingredient) && !isTaste;
    })
    .map(({ key, term }) => ({ key, ...quoteRange(text, term) }));
}
