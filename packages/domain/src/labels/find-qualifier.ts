import type { Item, Term } from './types.ts';
import type { Qualifier } from './vocabulary/types.ts';

/** Bounds the search, which keeps the time linear. */
const MAX_QUALIFIER_DISTANCE = 4;
const ORIGIN_PREPOSITIONS = new Set(['from', 'of']);
/** "Chicken flavored broth", "fish shaped gelatin" and "fish oil capsule gelatin" state no origin. */
const BLOCKING_WORDS = new Set(
  'capsule fed flavor flavored flavour flavoured for shaped style type'.split(' '),
);
const CLAIM_QUALIFIERS = new Set<Qualifier>(['meat-free', 'dairy-free']);

export type QualifierMatch = { qualifier: Qualifier; terms: Term[] };

type Search = { direction: 1 | -1; accepted: Qualifier[]; canSkip: (term: Term) => boolean };

/** Finds the words that state the origin of `item.terms[index]`: before it, after it or in brackets. */
export function findQualifier(item: Item, index: number): QualifierMatch | undefined {
  const { terms } = item;
  const { role, acceptedQualifiers: accepted } = terms[index]?.definition ?? {};
  if (!accepted) return undefined;
  const match =
    findAdjacentQualifier(terms, index, { direction: -1, accepted, canSkip: isTransparent }) ??
    (role === 'derivative' ? undefined : findImitationClaim(terms, index, accepted));
  if (match || role === 'compound') return match;

  const hasPreposition = terms.slice(index + 1, index + 3).some(({ text }) => ORIGIN_PREPOSITIONS.has(text));
  if (hasPreposition)
    return findAdjacentQualifier(terms, index, { direction: 1, accepted, canSkip: isTransparent });
  const endsName = index === terms.length - 1 || isNameOfFlavor(item, index);
  return endsName ? findBracketedQualifier(item, accepted) : undefined;
}

/** "Caramel flavor" is a flavor and no caramel. */
export function isNameOfFlavor({ terms }: Item, index: number): boolean {
  return index === terms.length - 2 && terms[index + 1]?.definition.key === 'natural-flavor';
}

function findAdjacentQualifier(
  terms: Term[],
  index: number,
  { direction, accepted, canSkip }: Search,
): QualifierMatch | undefined {
  for (let distance = 1; distance <= MAX_QUALIFIER_DISTANCE; distance += 1) {
    const termIndex = index + direction * distance;
    const term = terms[termIndex];
    if (!term || term.section === 'negation' || terms[termIndex - 1]?.definition.isDenial) return undefined;
    const qualifier = getQualifier(term, accepted);
    if (qualifier)
      return hasMammalAlternative(terms, termIndex, direction) ? undefined : { qualifier, terms: [term] };
    if (!canSkip(term)) return undefined;
  }
  return undefined;
}

/**
 * A claim reaches across a whole name, as in "vegan coconut cheddar cheese", and "alternative" follows
 * one. The wider reach cannot give a wrong Safe, because an imitation still needs a sub-list.
 */
function findImitationClaim(
  terms: Term[],
  index: number,
  acceptedQualifiers: Qualifier[],
): QualifierMatch | undefined {
  const accepted = acceptedQualifiers.filter((qualifier) => CLAIM_QUALIFIERS.has(qualifier));
  const canSkip = ({ definition }: Term): boolean =>
    definition.role === 'modifier' ||
    definition.qualifiers?.includes('plant') === true ||
    accepted.some((claim) => definition.acceptedQualifiers?.includes(claim));
  const followingMatch = findAdjacentQualifier(terms, index, { direction: 1, accepted, canSkip });
  // Only a noun counts after the name: in "milk vegan", a separator was lost.
  if (followingMatch?.terms[0]?.definition.role === 'generic') return followingMatch;
  return findAdjacentQualifier(terms, index, { direction: -1, accepted, canSkip });
}

/** The brackets must hold origins and no other food, as in "shortening (palm and soy oil, TBHQ)". */
function findBracketedQualifier(item: Item, acceptedQualifiers: Qualifier[]): QualifierMatch | undefined {
  // Any plant in brackets may be an allergen note, as in "flavoring (celery)".
  const accepted = acceptedQualifiers.filter((qualifier) => qualifier !== 'plant');
  const match: QualifierMatch = { qualifier: 'mammal', terms: [] };
  for (const term of item.children.flatMap((child) => child.terms)) {
    const { key, role, isDenial } = term.definition;
    const qualifier = term.section === 'list' ? getQualifier(term, accepted) : undefined;
    if (qualifier) {
      if (match.terms.length === 0 || qualifier === 'mammal') match.qualifier = qualifier;
      match.terms.push(term);
    } else if (isDenial || role === 'unrecognized' || (key !== undefined && key !== 'synthetic')) {
      return undefined;
    }
  }
  return match.terms.length > 0 ? match : undefined;
}

/** In "gelatin from fish or pork", the nearer origin does not decide. */
function hasMammalAlternative(terms: Term[], index: number, direction: 1 | -1): boolean {
  const isJoined = terms[index + direction]?.definition.role === 'conjunction';
  return isJoined && terms[index + 2 * direction]?.definition.qualifiers?.includes('mammal') === true;
}

function getQualifier({ definition }: Term, accepted: Qualifier[]): Qualifier | undefined {
  return accepted.find((qualifier) => definition.qualifiers?.includes(qualifier));
}

/** Whether a qualifier reaches across the term, as across "breast" in "chicken breast meat". */
function isTransparent({ text, definition: { role } }: Term): boolean {
  if (BLOCKING_WORDS.has(text)) return false;
  return role === 'modifier' || role === 'note' || role === 'generic' || role === 'derivative';
}
