import type { Item, Term } from './types.ts';

const MIN_RECIPE_LENGTH = 2;

/** `protein` is a recipe that starts with its meat or meat substitute. */
export type SubListKind = 'none' | 'recipe' | 'protein';

/** Brackets with one food, or with only allergens or additives, are a note and not a recipe. */
export function classifySubList({ children }: Item): SubListKind {
  if (children.length === 0) return 'none';
  const foods = children.flatMap(({ terms }) => terms.filter(isBulkFood));
  if (foods.every(({ definition }) => definition.isAllergen)) return 'none';
  if (children.reduce((count, child) => count + countFoods(child), 0) < MIN_RECIPE_LENGTH) return 'none';
  const mainFood = foods.find(({ definition }) => definition.key !== 'mineral');
  return mainFood?.definition.isProtein ? 'protein' : 'recipe';
}

/** "Salt and pepper" is two foods, and "soy lecithin" is one. */
function countFoods({ terms, children }: Item): number {
  const firstIndex = terms.findIndex(isBulkFood);
  if (firstIndex < 0) return 0;
  const joinedTerms = terms.slice(firstIndex, terms.findLastIndex(isBulkFood));
  const hasSeveral =
    children.length > 1 || joinedTerms.some(({ definition }) => definition.role === 'conjunction');
  return hasSeveral ? 2 : 1;
}

function isBulkFood({ definition: { key, role }, section }: Term): boolean {
  return section === 'list' && (key === undefined ? role === 'generic' : key !== 'synthetic');
}
