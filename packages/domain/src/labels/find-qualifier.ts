import type { Item, Term } from './types.ts';
import type { Qualifier } from './vocabulary/types.ts';

/** Bounds the search, which keeps the time linear. */
const MAX_QUALIFIER_DISTANCE = 4;
const ORIGIN_PREPOSITIONS = new Set(['from', 'of']);
/** "Chicken flavored broth" and "fish shaped gelatin" state no origin. */
const BLOCKING_WORDS = new Set(['flavored', 'flavoured', 'style', 'type', 'shaped', 'fed', 'for']);

const IMITATION_QUALIFIERS = new Set<Qualifier>(['meat-free', 'dairy-free']);
const IMITATION_SUFFIXES = new Set(['alternative', 'substitute', 'analog', 'analogue', 'replacer']);

export type QualifierMatch = { qualifier: Qualifier; terms: Term[] };

/** Finds the words that state the origin of `item.terms[index]`: before it, after it or in brackets. */
export function findQualifier(item: Item, index: number): QualifierMatch | undefined {
  const { terms } = item;
  const { role, acceptedQualifiers } = terms[index]?.definition ?? {};
  if (!acceptedQualifiers) return undefined;
  const precedingMatch = findAdjacentQualifier(terms, index, -1, acceptedQualifiers);
  if (precedingMatch) return precedingMatch;
  if (role !== 'derivative') {
    const imitationMatch = findImitationQualifier(terms, index, acceptedQualifiers);
    if (imitationMatch || role === 'compound') return imitationMatch;
  }

  const hasPreposition = terms.slice(index + 1, index + 3).some(({ text }) => ORIGIN_PREPOSITIONS.has(text));
  if (hasPreposition) return findAdjacentQualifier(terms, index, 1, acceptedQualifiers);
  return index === terms.length - 1 ? findBracketedQualifier(item, acceptedQualifiers) : undefined;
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
    if (qualifier) {
      const isAmbiguous = hasMammalAlternative(terms, index + direction * distance, direction);
      return isAmbiguous ? undefined : { qualifier, terms: [term] };
    }
    if (!isTransparent(term)) return undefined;
  }
  return undefined;
}

/**
 * A claim reaches across a whole name, as in "vegan coconut cheddar cheese", and "alternative" follows
 * one. The wider reach is harmless, because an imitation still needs a sub-list.
 */
function findImitationQualifier(
  terms: Term[],
  index: number,
  acceptedQualifiers: Qualifier[],
): QualifierMatch | undefined {
  const claims = acceptedQualifiers.filter((qualifier) => IMITATION_QUALIFIERS.has(qualifier));
  for (const direction of [-1, 1]) {
    for (let distance = 1; distance <= MAX_QUALIFIER_DISTANCE; distance += 1) {
      const term = terms[index + direction * distance];
      if (!term) break;
      const qualifier = getQualifier(term, claims);
      if (qualifier && (direction < 0 || IMITATION_SUFFIXES.has(term.text)))
        return { qualifier, terms: [term] };
      if (!isPartOfName(term, claims)) break;
    }
  }
  return undefined;
}

function isPartOfName({ definition }: Term, claims: Qualifier[]): boolean {
  const { role, qualifiers = [], acceptedQualifiers = [] } = definition;
  return (
    role === 'modifier' ||
    qualifiers.includes('plant') ||
    claims.some((claim) => acceptedQualifiers.includes(claim))
  );
}

/** In "gelatin from fish or pork", the nearer origin does not decide. */
function hasMammalAlternative(terms: Term[], index: number, direction: 1 | -1): boolean {
  const isJoined = terms[index + direction]?.definition.role === 'conjunction';
  return isJoined && terms[index + 2 * direction]?.definition.qualifiers?.includes('mammal') === true;
}

/** The brackets must hold origins and no other food, as in "shortening (palm and soy oil, TBHQ)". */
function findBracketedQualifier(item: Item, acceptedQualifiers: Qualifier[]): QualifierMatch | undefined {
  // Any plant in brackets may be an allergen note, as in "flavoring (celery)".
  const originQualifiers = acceptedQualifiers.filter((qualifier) => qualifier !== 'plant');
  const match: QualifierMatch = { qualifier: 'mammal', terms: [] };
  for (const term of item.children.flatMap((child) => child.terms)) {
    const { key, role } = term.definition;
    const qualifier = term.section === 'list' ? getQualifier(term, originQualifiers) : undefined;
    if (qualifier) {
      if (match.terms.length === 0 || qualifier === 'mammal') match.qualifier = qualifier;
      match.terms.push(term);
    } else if (role === 'unrecognized' || (key !== undefined && key !== 'synthetic')) {
      return undefined;
    }
  }
  return match.terms.length > 0 ? match : undefined;
}

function getQualifier({ definition }: Term, acceptedQualifiers: Qualifier[]): Qualifier | undefined {
  return acceptedQualifiers.find((qualifier) => definition.qualifiers?.includes(qualifier));
}

/** Whether a qualifier reaches across the term, as across "breast" in "chicken breast meat". */
function isTransparent({ text, definition: { role } }: Term): boolean {
  if (BLOCKING_WORDS.has(text)) return false;
  return role === 'modifier' || role === 'note' || role === 'generic' || role === 'derivative';
}
