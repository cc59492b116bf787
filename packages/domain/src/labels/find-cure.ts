import type { Term } from './types.ts';

const MAX_INTRODUCTION_INDEX = 12;

/**
 * Ham and bacon often list only their cure. Returns the term that shows it, if no term names the meat.
 */
export function findCure(terms: Term[]): Term | undefined {
  const listTerms = terms.filter(({ section }) => section === 'list' || section === 'declaration');
  const foods = listTerms.filter(({ definition }) => definition.key !== undefined);
  if (foods.some(isSpecies)) return undefined;

  const firstFoodStart = foods[0]?.start ?? Infinity;
  const isBrine = foods[0]?.definition.key === 'mineral';
  const introduction = listTerms
    .slice(0, MAX_INTRODUCTION_INDEX)
    .find(({ definition, start }) => definition.curing === 'introduction' && start < firstFoodStart);
  return (
    introduction ??
    foods.find(({ definition: { curing } }) => curing === 'agent' || (curing === 'brine-additive' && isBrine))
  );
}

function isSpecies({ definition: { qualifiers = [] } }: Term): boolean {
  return qualifiers.includes('mammal') || qualifiers.includes('poultry') || qualifiers.includes('seafood');
}
