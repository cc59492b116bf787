import type { Section, Term } from './types.ts';
import type { Role } from './vocabulary/types.ts';

const SECTION_BY_ROLE: Partial<Record<Role, Section>> = {
  declaration: 'declaration',
  precaution: 'precaution',
  'negation-list': 'negation',
};

/**
 * Marks "Contains", "May contain" and "Free from" statements. A statement ends with its sentence or
 * bracket, and at the first food that is not an allergen, so a missing period cannot hide a list.
 */
export function markStatements(terms: Term[]): void {
  let section: Section | undefined;
  let depth = 0;
  for (const [index, term] of terms.entries()) {
    const { role, key, isAllergen } = term.definition;
    if (term.text === '(') depth += 1;
    if (term.text === ')') depth -= 1;
    const isOtherFood = key !== undefined && !isAllergen;
    if (term.text === '.' || depth < 0 || isOtherFood || role === 'heading' || role === 'quantifier') {
      section = undefined;
    }
    // In the middle of a list, "free from gluten, milk" may go on with ingredients.
    const isMidListNegation = role === 'negation-list' && !isSentenceStart(terms, index);
    if (SECTION_BY_ROLE[role]) {
      section = isMidListNegation ? undefined : SECTION_BY_ROLE[role];
      depth = 0;
    }
    if (section && term.section !== 'negation') term.section = section;
  }
}

/** Marks the term that "no", "without" or "-free" negates, and no other. */
export function markNegations(terms: Term[]): void {
  for (const [index, { definition }] of terms.entries()) {
    if (definition.role === 'negation-suffix') negateTerm(terms[index - 1]);
    if (definition.role === 'negation-prefix' || definition.role === 'negation-list') {
      let targetIndex = index + 1;
      while (negateTerm(terms[targetIndex]) && terms[targetIndex + 1]?.text === 'or') targetIndex += 2;
    }
  }
}

function negateTerm(term: Term | undefined): boolean {
  const isNegatable = term?.definition.key !== undefined || term?.definition.role === 'generic';
  if (isNegatable) term.section = 'negation';
  return isNegatable;
}

function isSentenceStart(terms: Term[], index: number): boolean {
  return index === 0 || terms[index - 1]?.text === '.';
}
