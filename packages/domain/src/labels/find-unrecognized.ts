import type { TextRange } from '../ingredients/types.ts';
import { getParentTerms } from './group-items.ts';
import type { Item, Term } from './types.ts';
import type { Role } from './vocabulary/types.ts';

const EMPTY_ROLES = new Set<Role>(['modifier', 'number', 'conjunction']);
const FOOTNOTE_MARK_PATTERN = /[*†‡^+¹²³°]/;

/** Returns the words outside the vocabulary, and the items that name no substance ("dried extract"). */
export function findUnrecognizedRanges(text: string, items: Item[]): TextRange[] {
  const namedItems = findNamedItems(items);
  const listSentenceIndexes = new Set([...namedItems].map(({ sentenceIndex }) => sentenceIndex));
  const ranges: TextRange[] = [];
  for (const item of items) {
    for (const { start, end, section, definition } of item.terms) {
      if (definition.role === 'unrecognized' && section !== 'package') ranges.push({ start, end });
    }
    if (
      namedItems.has(item) ||
      item.isContinuation ||
      item.terms.some(({ section }) => section === 'precaution')
    )
      continue;
    const terms = item.terms.filter(({ section }) => section === 'list');
    const range = { start: terms[0]?.start ?? 0, end: terms.at(-1)?.end ?? 0 };
    const isListItem =
      listSentenceIndexes.has(item.sentenceIndex) && !item.parent && !isFootnoteOrIntroduction(text, range);
    if (isUnexplainedGeneric(terms, item) || (isListItem && isModifiersOnly(terms))) ranges.push(range);
  }
  return ranges;
}

/** Returns the items that name a food, themselves or in their sub-lists. */
function findNamedItems(items: Item[]): Set<Item> {
  const namedItems = new Set<Item>();
  for (const item of [...items].reverse()) {
    if (!namedItems.has(item) && !item.terms.some(isFood)) continue;
    namedItems.add(item);
    if (item.parent) namedItems.add(item.parent);
  }
  return namedItems;
}

/** "Lecithin (emulsifier)" describes its parent; "seasoning (salt, extract)" does not. */
function isUnexplainedGeneric(terms: Term[], item: Item): boolean {
  if (!terms.some(({ definition }) => definition.role === 'generic')) return false;
  const parentRoles = getParentTerms(item).map(({ definition }) => definition.role);
  return (
    parentRoles.includes('compound') ||
    !parentRoles.some((role) => role === 'ingredient' || role === 'derivative')
  );
}

function isModifiersOnly(terms: Term[]): boolean {
  const roles = terms.map(({ definition }) => definition.role);
  return roles.includes('modifier') && roles.every((role) => EMPTY_ROLES.has(role));
}

/** As in "*organic" and "made of:". */
function isFootnoteOrIntroduction(text: string, { start, end }: TextRange): boolean {
  return FOOTNOTE_MARK_PATTERN.test(text.charAt(start - 1)) || text.charAt(end) === ':';
}

function isFood({ definition, section }: Term): boolean {
  return (
    (definition.key !== undefined || definition.role === 'unrecognized') &&
    section !== 'negation' &&
    section !== 'package'
  );
}
