import type { Term } from './types.ts';

const LIST_JOINERS = new Set([':', 'and', 'or', 'nor']);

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
