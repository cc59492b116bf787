import type { Term } from './types.ts';
import { createDefinition } from './vocabulary/create-definition.ts';

/** Marks the terms of "Contains" and "May contain" statements. */
export function markStatements(terms: Term[]): void {
  terms.forEach(({ definition: { role } }, startIndex) => {
    if (role !== 'declaration' && role !== 'precaution') return;
    const endIndex = findStatementEnd(terms, startIndex);
    if (role === 'declaration' && terms[startIndex - 1]?.text === '.') flagAllergenPair(terms[endIndex]);
    // In "dates may contain pits, milk, sugar", the list goes on after the first comma.
    const isInsideList = isOtherFood(terms[endIndex]) && isMidSentence(terms, startIndex);
    for (const term of terms.slice(startIndex, endIndex)) {
      if (isInsideList && term.text === ',') break;
      if (term.section !== 'negation') term.section = role;
    }
  });
}

/** "Contains: soy milk" after a list is usually "soy, milk", so it is treated like a misread trigger. */
function flagAllergenPair(term: Term | undefined): void {
  if (term?.definition.isAllergenPair)
    term.definition = createDefinition({ role: 'unrecognized', key: 'dairy' });
}

/** A statement also ends at the first food that is no allergen, so a missing period cannot hide a list. */
function findStatementEnd(terms: Term[], startIndex: number): number {
  let depth = 0;
  for (let index = startIndex + 1; index < terms.length; index += 1) {
    const term = terms[index];
    if (term?.text === '(') depth += 1;
    if (term?.text === ')') depth -= 1;
    if (term?.text === '.' || depth < 0 || isOtherFood(term) || isIntroduction(term)) return index;
  }
  return terms.length;
}

function isOtherFood(term: Term | undefined): boolean {
  return term?.definition.key !== undefined && !term.definition.isAllergen;
}

function isIntroduction(term: Term | undefined): boolean {
  const role = term?.definition.role;
  return role === 'declaration' || role === 'precaution' || role === 'heading' || role === 'quantifier';
}

/** Whether the term directly follows part of a list. */
function isMidSentence(terms: Term[], index: number): boolean {
  const previous = terms[index - 1];
  return (
    previous !== undefined &&
    (previous.text === ',' || previous.text === ')' || previous.definition.key !== undefined)
  );
}
