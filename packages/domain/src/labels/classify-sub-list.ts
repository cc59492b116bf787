import type { Item, Term } from './types.ts';

const MIN_RECIPE_LENGTH = 2;
const CURE_BINDER_WORDS = new Set(['hydrolysed', 'hydrolyzed', 'starch']);

/** `protein` is a recipe that starts with its meat or meat substitute. */
export type SubListKind = 'none' | 'recipe' | 'protein';

/** Brackets with one food, or with only allergens, additives or minerals, are a note and not a recipe. */
export function classifySubList({ children }: Item): SubListKind {
  if (children.length === 0) return 'none';
  const foods = children.flatMap(({ terms }) => terms.filter(isBulkFood));
  if (foods.every(({ definition }) => definition.isAllergen)) return 'none';
  if (!children.some(namesSubstance)) return 'none';
  if (children.reduce((count, child) => count + countFoods(child), 0) < MIN_RECIPE_LENGTH) return 'none';
  return startsWithProtein(children, foods) ? 'protein' : 'recipe';
}

/** "Stock (water, concentrate)" does not say what the stock is made of. */
function namesSubstance({ terms, children }: Item): boolean {
  return (
    children.length > 0 ||
    terms.some((term) => isBulkFood(term) && (term.definition.key ?? 'mineral') !== 'mineral')
  );
}

/** A cure can hold soy or wheat too, but after its salt, as a starch or hydrolysate, or beside a nitrite. */
function startsWithProtein(children: Item[], foods: Term[]): boolean {
  const mainFood = foods.find(({ text }) => text !== 'water');
  if (!mainFood?.definition.isProtein) return false;
  if (mainFood.definition.key !== 'plant') return true;
  const mainTerms = children.find(({ terms }) => terms.includes(mainFood))?.terms ?? [];
  return (
    !mainTerms.some(({ text }) => CURE_BINDER_WORDS.has(text)) &&
    !foods.some(({ definition }) => definition.curing === 'agent')
  );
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
