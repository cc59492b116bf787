import type { TextRange } from '../ingredients/types.ts';
import { findQualifier, type QualifierMatch } from './find-qualifier.ts';
import type { Item, Term } from './types.ts';
import type { Qualifier } from './vocabulary/types.ts';

export const UNLISTED_KEY = 'unlisted-compound';

const KEY_BY_ORIGIN: Partial<Record<Qualifier, string>> = {
  vegetable: 'plant',
  plant: 'plant',
  microbial: 'microbial',
  poultry: 'poultry',
  seafood: 'seafood',
};
const MIN_SUB_LIST_LENGTH = 2;

/** A term with the reference key that it has in its context. */
export type ResolvedTerm = TextRange & { key: string; term: Term };

/** Gives each term its key, after qualifiers, sub-lists and statements. */
export function resolveTerms(items: Item[]): ResolvedTerm[] {
  const resolvedTerms: ResolvedTerm[] = [];
  const absorbedTerms = new Set<Term>();
  for (const item of items) {
    const subListStartIndex = findSubListOwnerStart(item);
    const subList = describeSubList(item);
    for (const [index, term] of item.terms.entries()) {
      if (term.definition.key === undefined || term.section === 'negation') continue;
      const match = findQualifier(item, index);
      if (match && isMammalOrigin(match)) {
        // "Beef broth" is reported as beef alone; "pork gelatin" and "goat milk" are not meat.
        const originTerms = term.definition.key.startsWith('unstated-') ? [term] : match.terms;
        for (const originTerm of originTerms) absorbedTerms.add(originTerm);
      }
      const key = getKey(term, term.definition.key, match, index >= subListStartIndex ? subList : 'none');
      if (key) resolvedTerms.push({ key, term, start: term.start, end: term.end });
    }
  }
  return resolvedTerms.filter(({ term }) => !absorbedTerms.has(term));
}

type SubList = 'none' | 'recipe' | 'recipe-with-protein';

function getKey(
  term: Term,
  defaultKey: string,
  match: QualifierMatch | undefined,
  subList: SubList,
): string | undefined {
  const { role } = term.definition;
  if (term.section === 'precaution') return getTraceKey(term, defaultKey);
  if (match && !isMammalOrigin(match)) {
    if (role === 'derivative') return KEY_BY_ORIGIN[match.qualifier] ?? 'plant';
    // An imitation such as "vegan cheese" is a compound like any other.
    return subList === 'none' ? UNLISTED_KEY : undefined;
  }
  const isDecidedByRecipe = role === 'compound' || (role === 'derivative' && defaultKey === UNLISTED_KEY);
  if (isDecidedByRecipe && subList !== 'none') return undefined;
  const isDecidedByProtein =
    role === 'meat-product' || (role === 'derivative' && defaultKey === 'unstated-meat');
  return isDecidedByProtein && subList === 'recipe-with-protein' ? undefined : defaultKey;
}

function getTraceKey({ definition }: Term, defaultKey: string): string | undefined {
  if (defaultKey === 'dairy') return 'dairy-trace';
  return definition.isAllergen ? undefined : defaultKey;
}

function isMammalOrigin({ qualifier }: QualifierMatch): boolean {
  return qualifier === 'mammal' || qualifier === 'dairy-animal';
}

/** In "bread with sauce (…)", the sub-list belongs to the sauce alone. */
function findSubListOwnerStart({ terms, children }: Item): number {
  if (children.length === 0) return terms.length;
  const lastNameIndex = terms.findLastIndex(({ definition }) => definition.key !== undefined);
  return terms.findLastIndex(
    ({ definition }, index) => index < lastNameIndex && definition.role === 'conjunction',
  );
}

/** Brackets with one word or with allergens only, as in "bread (contains wheat, soy)", are no recipe. */
function describeSubList({ children }: Item): SubList {
  if (children.length === 0) return 'none';
  const foods = children.flatMap(({ terms }) =>
    terms.filter(
      ({ definition, section }) =>
        section === 'list' && (definition.key !== undefined || definition.role === 'generic'),
    ),
  );
  if (foods.length < MIN_SUB_LIST_LENGTH || foods.every(({ definition }) => definition.isAllergen))
    return 'none';
  const hasProtein = foods.slice(0, 4).some(({ definition }) => definition.isProtein);
  return hasProtein ? 'recipe-with-protein' : 'recipe';
}
