import { findIngredient } from '../ingredients/reference.ts';
import { isHarmlessKey } from './is-harmless-key.ts';
import type { Term } from './types.ts';

/** A list this short may be a brine even without salt. */
const MAX_UNSALTED_BRINE_LENGTH = 5;

/** Ham and bacon often list only their cure. Returns the term that shows this, if no term names the meat. */
export function findCure(terms: Term[]): Term | undefined {
  if (!terms.some(({ definition: { curing } }) => curing && curing !== 'seasoning')) return undefined;
  const foods = terms.filter(({ definition, section }) => definition.key !== undefined && section === 'list');
  if (foods.some(isSpecies)) return undefined;

  const findFood = (curing: string): Term | undefined =>
    foods.find(({ definition }) => definition.curing === curing);
  return (
    findIntroduction(terms, foods[0]) ??
    findFood('agent') ??
    (isBrine(foods) ? findFood('additive') : undefined)
  );
}

/** In "cured cucumbers" the word describes the food, and introduces nothing. */
function findIntroduction(terms: Term[], firstFood: Term | undefined): Term | undefined {
  const leadingTerms = firstFood ? terms.slice(0, terms.indexOf(firstFood)) : terms;
  const hasPreposition = leadingTerms.some(({ definition }) => definition.role === 'conjunction');
  if (firstFood && isMainFood(firstFood) && !hasPreposition) return undefined;
  return leadingTerms.find(({ definition }) => definition.curing === 'introduction');
}

/** A brine has water, salt, sugar, additives and seasonings, and starts with no seasoning or cheese. */
function isBrine(foods: Term[]): boolean {
  const first = foods[0]?.definition;
  if (first?.curing === 'seasoning' || first?.key === 'dairy' || foods.some(isMainFood)) return false;
  const harmlessFoods = foods.filter(({ definition }) => isHarmlessKey(definition.key));
  return harmlessFoods.length <= MAX_UNSALTED_BRINE_LENGTH || foods.some(({ text }) => text === 'salt');
}

/** Anchovies do not count, since a glaze can have them. */
function isSpecies({ text, definition: { key = '', qualifiers = [] } }: Term): boolean {
  if (findIngredient(key)?.mammalRisk === 'likely') return true;
  return qualifiers.includes('poultry') || (qualifiers.includes('seafood') && text !== 'anchovy');
}

function isMainFood({ definition: { qualifiers = [], curing } }: Term): boolean {
  return curing === undefined && (qualifiers.includes('plant') || qualifiers.includes('seafood'));
}
