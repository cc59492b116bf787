import { findIngredient } from '../ingredients/reference.ts';
import type { Term } from './types.ts';

/** How many foods into a list that starts "cured with" the species may still come. */
const MAX_SPECIES_INDEX = 3;

/** Ham and bacon often list only their cure. Returns the term that shows this, if no term names the meat. */
export function findCure(terms: Term[]): Term | undefined {
  if (!terms.some(({ definition: { curing } }) => curing && curing !== 'seasoning')) return undefined;
  const foods = terms.filter(({ definition, section }) => definition.key !== undefined && section === 'list');
  if (foods.some(isMammalMeat)) return undefined;

  const introduction = findIntroduction(terms, foods[0]);
  if (introduction && !foods.slice(0, MAX_SPECIES_INDEX).some(isOtherSpecies)) return introduction;
  if (foods.some(isOtherSpecies)) return undefined;
  const isBrine =
    foods.every((food) => !isMainPlant(food)) && foods[0]?.definition.qualifiers?.includes('plant') !== true;
  return foods.find(({ definition: { curing } }) => curing === 'agent' || (curing === 'additive' && isBrine));
}

/** In "cured cucumbers" the word describes the food, and introduces nothing. */
function findIntroduction(terms: Term[], firstFood: Term | undefined): Term | undefined {
  const leadingTerms = firstFood ? terms.slice(0, terms.indexOf(firstFood)) : terms;
  const introduction = leadingTerms.find(({ definition }) => definition.curing === 'introduction');
  const describesFood =
    firstFood &&
    isMainPlant(firstFood) &&
    leadingTerms.every(({ definition }) => definition.role !== 'conjunction');
  return describesFood ? undefined : introduction;
}

function isMammalMeat({ definition: { key = '' } }: Term): boolean {
  return findIngredient(key)?.mammalRisk === 'likely';
}

function isOtherSpecies({ definition: { qualifiers = [] } }: Term): boolean {
  return qualifiers.includes('poultry') || qualifiers.includes('seafood');
}

function isMainPlant({ definition: { qualifiers = [], curing } }: Term): boolean {
  return qualifiers.includes('plant') && curing === undefined;
}
