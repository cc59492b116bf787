import { findIngredient, isHarmlessKey } from '../ingredients/reference.ts';
import type { Item, Term } from './types.ts';
import type { Definition } from './vocabulary/types.ts';

/** A list this short may be a brine even without salt. */
const MAX_UNSALTED_BRINE_LENGTH = 5;

/**
 * Meat often lists only its cure, brine or rub. Returns the term that shows this, if no term names the meat.
 */
export function findCure(terms: Term[], items: Item[]): Term | undefined {
  const foods = terms.filter(isListedFood);
  const topItems = items.filter((item) => !item.parent && !isHeading(item));
  const cure =
    findIntroduction(terms) ??
    findByCuring(foods, 'agent') ??
    findCuringAdditive(foods) ??
    findBarePreparation(topItems) ??
    findPlainBrine(topItems);
  return cure && !foods.some(isSpecies) ? cure : undefined;
}

/** In "cured cucumbers" the word describes the food, and introduces nothing. */
function findIntroduction(terms: Term[]): Term | undefined {
  // In "a flavoring solution of", the flavoring is part of the introduction.
  const firstFood = terms.find((term) => isListedFood(term) && term.definition.key !== 'natural-flavor');
  const leadingTerms = firstFood ? terms.slice(0, terms.indexOf(firstFood)) : terms;
  const hasPreposition = leadingTerms.some(({ definition }) => definition.role === 'conjunction');
  if (firstFood && isMainFood(firstFood) && !hasPreposition) return undefined;
  return findByCuring(leadingTerms, 'introduction');
}

function findCuringAdditive(foods: Term[]): Term | undefined {
  const additive = findByCuring(foods, 'additive');
  return additive && isBrine(foods) ? additive : undefined;
}

/** A brine has water, salt, sugar, additives and seasonings, and starts with no seasoning or cheese. */
function isBrine(foods: Term[]): boolean {
  const first = foods[0]?.definition;
  if (first?.curing === 'seasoning' || first?.key === 'dairy' || foods.some(isMainFood)) return false;
  const harmlessFoods = foods.filter(({ definition }) => isHarmlessKey(definition.key));
  return harmlessFoods.length <= MAX_UNSALTED_BRINE_LENGTH || foods.some(({ text }) => text === 'salt');
}

/** A jar of spices lists them directly, and a meat label lists them as its "Rub: salt, sugar". */
function findBarePreparation(topItems: Item[]): Term | undefined {
  const [item, ...otherItems] = topItems;
  if (!item || item.children.length === 0 || otherItems.some(hasFood)) return undefined;
  const foods = item.terms.filter(isListedFood);
  return foods.length === 1 ? findByCuring(foods, 'preparation') : undefined;
}

/** Plain water, then salt or a seasoning, and no main food. After a seasoning, an additive is enough. */
function findPlainBrine([firstItem, secondItem, ...otherItems]: Item[]): Term | undefined {
  const isPlainWater = firstItem?.terms.length === 1 && firstItem.terms[0]?.text === 'water';
  if (!isPlainWater || !secondItem) return undefined;
  const secondFoods = secondItem.terms.filter(isListedFood);
  const otherFoods = otherItems.flatMap(({ terms }) => terms.filter(isListedFood));
  const seasoning = findByCuring(secondFoods, 'preparation');
  if (seasoning && findByCuring(otherFoods, 'additive')) return seasoning;
  if (otherFoods.length + secondItem.children.length === 0 || otherFoods.some(isMainFood)) return undefined;
  return seasoning ?? (secondFoods[0]?.text === 'salt' ? secondFoods[0] : undefined);
}

function isHeading({ terms }: Item): boolean {
  return terms.length === 1 && terms[0]?.definition.role === 'heading';
}

function hasFood({ terms }: Item): boolean {
  return terms.some(isListedFood);
}

function findByCuring(terms: Term[], curing: Definition['curing']): Term | undefined {
  return terms.find(({ definition }) => definition.curing === curing);
}

function isListedFood({ definition, section }: Term): boolean {
  return definition.key !== undefined && section === 'list';
}

/** Anchovies do not count, since a glaze can have them. */
function isSpecies({ text, definition: { key = '', qualifiers = [] } }: Term): boolean {
  if (findIngredient(key)?.mammalRisk === 'likely') return true;
  return qualifiers.includes('poultry') || (qualifiers.includes('seafood') && text !== 'anchovy');
}

function isMainFood({ definition: { qualifiers = [], curing } }: Term): boolean {
  return curing === undefined && (qualifiers.includes('plant') || qualifiers.includes('seafood'));
}
