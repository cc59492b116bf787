import type { Term } from './types.ts';

const OPEN_ENDING_PATTERN = /(?:[,;:&…-]|\.\.\.)$/;

/** Whether the text appears to start or stop in the middle of its list. */
export function isCutOff(text: string, terms: Term[]): boolean {
  const listTerms = terms.filter(({ section }) => section !== 'package');
  if (!hasBalancedBrackets(listTerms) || startsWithMinorIngredients(listTerms)) return true;

  const lastTerm = terms.at(-1);
  if (!lastTerm || lastTerm.section === 'package') return false;
  const { role } = lastTerm.definition;
  const isIntroduction = ['conjunction', 'quantifier', 'declaration', 'precaution', 'heading'].includes(role);
  return isIntroduction || OPEN_ENDING_PATTERN.test(text.trimEnd().slice(-3));
}

function hasBalancedBrackets(terms: Term[]): boolean {
  let depth = 0;
  for (const { text } of terms) {
    if (text === '(') depth += 1;
    else if (text === ')') depth -= 1;
  }
  return depth === 0;
}

/** A milk label may give only "contains less than 1% of: vitamin D3", and leave the milk to its title. */
function startsWithMinorIngredients(terms: Term[]): boolean {
  const firstTerm = terms.find(({ definition }) => definition.key !== undefined || definition.isUpperBound);
  return firstTerm?.definition.isUpperBound === true;
}
