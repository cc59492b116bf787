import type { TextRange } from '../ingredients/types.ts';
import type { Item, Term } from './types.ts';

/** Returns the words outside the vocabulary, and the items that name no substance ("dried extract"). */
export function findUnrecognizedRanges(items: Item[]): TextRange[] {
  const namedItems = findNamedItems(items);
  const listSentenceIndexes = new Set([...namedItems].map(({ sentenceIndex }) => sentenceIndex));
  const ranges: TextRange[] = [];
  for (const item of items) {
    const terms = item.terms.filter(({ section }) => section !== 'package');
    const unrecognizedTerms = terms.filter(({ definition }) => definition.role === 'unrecognized');
    if (unrecognizedTerms.length > 0) {
      for (const { start, end } of unrecognizedTerms) ranges.push({ start, end });
    } else if (!namedItems.has(item) && needsName(item, listSentenceIndexes.has(item.sentenceIndex))) {
      ranges.push({ start: terms[0]?.start ?? 0, end: terms.at(-1)?.end ?? 0 });
    }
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

/** False for an item that only describes another, and for a footnote or statement. */
function needsName({ terms, parent, isContinuation }: Item, isInListSentence: boolean): boolean {
  const roles = terms.filter(({ section }) => section === 'list').map(({ definition }) => definition.role);
  if (isContinuation) return false;
  if (roles.includes('generic')) {
    // "Lecithin (emulsifier)" describes its parent; "seasoning (salt, extract)" does not.
    return !parent?.terms.some(({ definition: { role } }) => role === 'ingredient' || role === 'derivative');
  }
  const isModifiersOnly =
    roles.includes('modifier') &&
    roles.every((role) => role === 'modifier' || role === 'number' || role === 'conjunction');
  return isModifiersOnly && isInListSentence && !parent;
}

function isFood({ definition, section }: Term): boolean {
  return (definition.key !== undefined || definition.role === 'unrecognized') && section === 'list';
}
