import { isHarmlessKey } from '../ingredients/reference.ts';
import { classifySubList, type SubListKind } from './classify-sub-list.ts';
import { findQualifier, isNameOfFlavor, type QualifierMatch } from './find-qualifier.ts';
import { getParentTerms } from './group-items.ts';
import type { Item, Term } from './types.ts';
import type { Qualifier } from './vocabulary/types.ts';

const UNLISTED_KEY = 'unlisted-compound';
const MAMMAL_QUALIFIERS = new Set<Qualifier>(['mammal', 'dairy-animal', 'dairy']);
const KEY_BY_ORIGIN: Partial<Record<Qualifier, string>> = {
  microbial: 'microbial',
  poultry: 'poultry',
  seafood: 'seafood',
};

/** A term with the reference key that it has in its context. */
export type ResolvedTerm = { key: string; isHarmless: boolean; term: Term; item: Item };

/** Gives each term its key, after qualifiers, sub-lists and statements. */
export function resolveTerms(items: Item[]): ResolvedTerm[] {
  const resolvedTerms: ResolvedTerm[] = [];
  const absorbedTerms = new Set<Term>();
  for (const item of items) {
    const subListOwnerIndex = findSubListOwnerIndex(item);
    const subListKind = item.terms.some(dependsOnSubList) ? classifySubList(item) : 'none';
    item.terms.forEach((term, index) => {
      if (term.definition.key === undefined || term.section === 'negation') return;
      let match = findQualifier(item, index);
      if (match && MAMMAL_QUALIFIERS.has(match.qualifier)) {
        for (const absorbedTerm of getAbsorbedTerms(term, item.terms[index - 1], match))
          absorbedTerms.add(absorbedTerm);
        match = undefined;
      }
      const ownSubListKind = index >= subListOwnerIndex ? subListKind : 'none';
      if (ownSubListKind !== 'none' && isNameOfStyle(item, index)) return;
      const key = getKey(term, item, match?.qualifier, ownSubListKind);
      if (key === undefined || (key === UNLISTED_KEY && isNameOfFlavor(item, index))) return;
      resolvedTerms.push({ key, isHarmless: isHarmlessKey(key), term, item });
    });
  }
  return absorbedTerms.size > 0
    ? resolvedTerms.filter(({ term }) => !absorbedTerms.has(term))
    : resolvedTerms;
}

function dependsOnSubList({ definition: { replacedBy, acceptedQualifiers, key } }: Term): boolean {
  return replacedBy !== undefined || acceptedQualifiers !== undefined || key === 'dairy';
}

/** Returns undefined for a term that its sub-list replaces. */
function getKey(
  term: Term,
  item: Item,
  qualifier: Qualifier | undefined,
  subListKind: SubListKind,
): string | undefined {
  const { key, role, replacedBy, plantParents } = term.definition;
  if (term.section === 'precaution' && key === 'dairy') return 'dairy-trace';
  if (term.section === 'precaution' && key === UNLISTED_KEY) return undefined;
  // The list is the recipe of the product that the package names.
  if (term.section === 'package' && replacedBy === 'recipe') return undefined;
  if (plantParents && getParentTerms(item).some(({ text }) => plantParents.includes(text))) return 'plant';
  if (qualifier && role === 'derivative') return KEY_BY_ORIGIN[qualifier] ?? 'plant';
  // An imitation such as "vegan cheese" is a compound like any other.
  if (qualifier) return subListKind === 'none' ? UNLISTED_KEY : undefined;
  const isReplaced = replacedBy === subListKind || (replacedBy === 'recipe' && subListKind === 'protein');
  return isReplaced ? undefined : key;
}

/** "Beef broth" is reported as beef alone, while "pork gelatin" and "goat milk" are not meat. */
function getAbsorbedTerms(term: Term, previousTerm: Term | undefined, match: QualifierMatch): Term[] {
  const { key } = term.definition;
  if (key !== 'gelatin' && key !== 'dairy') return [term];
  // In "beef extract gelatin", the species belongs to the word between.
  return match.terms.filter((species) => species === previousTerm || species.start > term.start);
}

/** "Mozzarella style shreds (water, starch)" are what their sub-list says. */
function isNameOfStyle({ terms }: Item, index: number): boolean {
  return terms[index]?.definition.key === 'dairy' && terms[index + 1]?.text === 'style';
}

/** In "bread with sauce (…)", the sub-list belongs to the sauce alone. */
function findSubListOwnerIndex({ terms, children }: Item): number {
  if (children.length === 0) return terms.length;
  const lastNameIndex = terms.findLastIndex(({ definition }) => definition.key !== undefined);
  return terms.findLastIndex(
    ({ definition }, index) => index < lastNameIndex && definition.role === 'conjunction',
  );
}
