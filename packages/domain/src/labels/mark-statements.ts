import type { Term } from './types.ts';

const LIST_JOINERS = new Set([',', ':', 'and', 'or', 'nor']);

/** Marks the terms of "Contains" and "May contain" statements. */
export function markStatements(terms: Term[]): void {
  terms.forEach(({ definition: { role } }, startIndex) => {
    if (role !== 'declaration' && role !== 'precaution') return;
    const endIndex = findStatementEnd(terms, startIndex);
    // In "dates may contain pits, milk, sugar", the list goes on after the first comma.
    const isInsideList = isOtherFood(terms[endIndex]) && isMidSentence(terms, startIndex);
    for (const term of terms.slice(startIndex, endIndex)) {
      if (isInsideList && term.text === ',') break;
      if (term.section !== 'negation') term.section = role;
    }
  });
}

/** Marks the terms that "no", "free from" and "-free" negate. */
export function markNegations(terms: Term[]): void {
  terms.forEach(({ definition: { role } }, index) => {
    if (role === 'negation-suffix') negateTerm(terms[index - 1]);
    if (role === 'negation-prefix' || role === 'negation-list') {
      let targetIndex = index + 1;
      while (negateTerm(terms[targetIndex]) && terms[targetIndex + 1]?.text === 'or') targetIndex += 2;
    }
    if (role === 'negation-list' && (index === 0 || terms[index - 1]?.text === '.'))
      negateAllergenList(terms, index + 1);
  });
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

/** Only a sentence of nothing but allergens is a claim: "Free from gluten, milk, sugar" may be a list. */
function negateAllergenList(terms: Term[], startIndex: number): void {
  let endIndex = startIndex;
  while (terms[endIndex]?.definition.isAllergen ?? LIST_JOINERS.has(terms[endIndex]?.text ?? ''))
    endIndex += 1;
  if (endIndex === terms.length || terms[endIndex]?.text === '.')
    terms.slice(startIndex, endIndex).forEach(negateTerm);
}

function negateTerm(term: Term | undefined): boolean {
  const isNegatable = term?.definition.key !== undefined || term?.definition.role === 'generic';
  if (isNegatable) term.section = 'negation';
  return isNegatable;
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
