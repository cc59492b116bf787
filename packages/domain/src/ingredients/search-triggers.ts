import { splitWords } from '../text/split-words.ts';
import { INGREDIENTS, isTrigger } from './reference.ts';
import type { Ingredient } from './types.ts';

/** Returns the triggers whose names have a word that starts with each word of `term`. */
export function searchTriggers(term: string): Ingredient[] {
  const prefixes = splitWords(term);
  return INGREDIENTS.filter(isTrigger).filter(({ name, otherNames }) => {
    const words = [name, ...otherNames].flatMap(splitWords);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
