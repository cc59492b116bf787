import type { Item, Term } from './types.ts';
import type { Qualifier } from './vocabulary/types.ts';

/** Bounds the search, which keeps the time linear. */
const MAX_QUALIFIER_DISTANCE = 4;
const ORIGIN_PREPOSITIONS = new Set(['from', 'of']);

export type QualifierMatch = { qualifier: Qualifier; terms: Term[] };

/** Finds the words that state the origin of `item.terms[index]`: before it, after it or in brackets. */
export function findQualifier(item: Item, index: number): QualifierMatch | undefined {
  const { role, acceptedQualifiers } = item.terms[index]?.definition ?? {};
  if (!acceptedQualifiers) return undefined;
  const precedingMatch = findAdjacentQualifier(item.terms, index, -1, acceptedQualifiers);
  if (precedingMatch || role === 'compound' || role === 'meat-product') return precedingMatch;

  const hasPreposition = item.terms
    .slice(index + 1, index + 3)
    .some(({ text }) => ORIGIN_PREPOSITIONS.has(text));
  if (hasPreposition) return findAdjacentQualifier(item.terms, index, 1, acceptedQualifiers);
  return index === item.terms.length - 1 ? findBracketedQualifier(item, acceptedQualifiers) : undefined;
}

function findAdjacentQualifier(
  terms: Term[],
  index: number,
  direction: 1 | -1,
  acceptedQualifiers: Qualifier[],
): QualifierMatch | undefined {
  for (let distance = 1; distance <= MAX_QUALIFIER_DISTANCE; distance += 1) {
    const term = terms[index + direction * distance];
    if (!term || term.section === 'negation') return undefined;
    const qualifier = getQualifier(term, acceptedQualifiers);
    if (qualifier)
      return hasAlternative(terms, index + direction * distance, direction)
        ? undefined
        : { qualifier, terms: [term] };
    // "Natural" starts a name of its own, as in "lemon natural flavor".
    if (!isTransparent(term) || term.text === 'natural') return undefined;
  }
  return undefined;
}

/** In "gelatin from fish or pork", the nearer origin does not decide. */
function hasAlternative(terms: Term[], index: number, direction: 1 | -1): boolean {
  const isJoined = terms[index + direction]?.definition.role === 'conjunction';
  return isJoined && terms[index + 2 * direction]?.definition.qualifiers?.includes('mammal') === true;
}

/** The brackets must hold origins and nothing else, as in "glycerin (palm and soy oil)". */
function findBracketedQualifier(item: Item, acceptedQualifiers: Qualifier[]): QualifierMatch | undefined {
  const terms = item.children
    .flatMap((child) => child.terms)
    .filter(
      (term) =>
        getQualifier(term, acceptedQualifiers) ??
        (term.definition.key !== undefined || term.definition.role === 'unrecognized'),
    );
  const qualifiers = terms.map((term) =>
    term.section === 'list' ? getQualifier(term, acceptedQualifiers) : undefined,
  );
  const qualifier = qualifiers.includes('mammal') ? 'mammal' : qualifiers[0];
  return qualifier && !qualifiers.includes(undefined) ? { qualifier, terms } : undefined;
}

function getQualifier({ definition }: Term, acceptedQualifiers: Qualifier[]): Qualifier | undefined {
  return acceptedQualifiers.find((qualifier) => definition.qualifiers?.includes(qualifier));
}

/** Whether a qualifier reaches across the term, as across "breast" in "chicken breast meat". */
function isTransparent({ definition: { role } }: Term): boolean {
  return role === 'modifier' || role === 'note' || role === 'generic' || role === 'derivative';
}
