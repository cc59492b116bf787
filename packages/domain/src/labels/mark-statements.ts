import type { Term } from './types.ts';
import { createDefinition } from './vocabulary/create-definition.ts';

const LIST_JOINERS = new Set([':', 'and', 'or', 'nor']);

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

/** Marks the terms that "no", "free from" and "-free" negate. */
export function markNegations(terms: Term[]): void {
  terms.forEach(({ definition: { role } }, index) => {
    if (role === 'negation-suffix') {
      negateTerm(terms[index - 1]);
      negatePrecedingAllergens(terms, index);
    }
    if (role === 'negation-prefix' || role === 'negation-list') {
      let targetIndex = index + 1;
      while (negateTerm(terms[targetIndex]) && terms[targetIndex + 1]?.text === 'or') targetIndex += 2;
    }
    if (role === 'negation-list') negateAllergenList(terms, index);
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

/**
 * Only allergens up to the end of the sentence make a claim. "Free from gluten, milk, sugar" and
 * "oats free from gluten, milk" may go on with ingredients.
 */
function negateAllergenList(terms: Term[], markerIndex: number): void {
  const startsSentence = markerIndex === 0 || terms[markerIndex - 1]?.text === '.';
  const isMember = ({ text, definition }: Term): boolean =>
    definition.isAllergen ?? (text === ',' ? startsSentence : LIST_JOINERS.has(text));
  const members: Term[] = [];
  let term = terms[markerIndex + 1];
  for (; term && isMember(term); term = terms[markerIndex + 1 + members.length]) members.push(term);
  if (!term || term.text === '.') members.forEach(negateTerm);
}

/** "Dairy, gluten and soy free" is a claim only as a whole sentence after the list. */
function negatePrecedingAllergens(terms: Term[], markerIndex: number): void {
  const endsSentence = (terms[markerIndex + 1]?.text ?? '.') === '.';
  if (!endsSentence || terms[markerIndex - 2]?.text !== 'and') return;
  const isMember = (term: Term | undefined): boolean =>
    term?.definition.isAllergen ?? (term?.text === ',' || term?.text === 'and');
  let startIndex = markerIndex;
  while (isMember(terms[startIndex - 1])) startIndex -= 1;
  if (terms[startIndex - 1]?.text === '.') terms.slice(startIndex, markerIndex).forEach(negateTerm);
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
