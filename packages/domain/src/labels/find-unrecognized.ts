import type { TextRange } from '../ingredients/types.ts';
import { getParentTerms } from './group-items.ts';
import type { Item } from './types.ts';
import type { Role } from './vocabulary/types.ts';

const EMPTY_ROLES = new Set<Role>(['modifier', 'number', 'conjunction']);
const FOOTNOTE_MARK_PATTERN = /[*†‡^+¹²³°]/;

/** Returns the words outside the vocabulary, and the items that name no substance ("dried extract"). */
export function findUnrecognizedRanges(text: string, items: Item[]): TextRange[] {
  const listSentenceIndexes = new Set<number>();
  for (const item of items) if (item.namesFood) listSentenceIndexes.add(item.sentenceIndex);
  const ranges: TextRange[] = [];
  for (const item of items) {
    for (const { start, end, section, definition } of item.terms) {
      if (definition.role === 'unrecognized' && section !== 'package') ranges.push({ start, end });
    }
    if (item.namesFood || isDescription(item)) continue;

    const terms = item.terms.filter(({ section }) => section === 'list');
    const roles = terms.map(({ definition }) => definition.role);
    const range = { start: terms[0]?.start ?? 0, end: terms.at(-1)?.end ?? 0 };
    const isModifiersOnly = roles.includes('modifier') && roles.every((role) => EMPTY_ROLES.has(role));
    const isProse = !listSentenceIndexes.has(item.sentenceIndex) || isFootnoteOrIntroduction(text, range);
    if (roles.includes('generic') || (isModifiersOnly && !isProse)) ranges.push(range);
  }
  return ranges;
}

/** "Lecithin (emulsifier)" describes its parent, and so does "sauce (dried)"; "sauce (salt, extract)" does not. */
function isDescription(item: Item): boolean {
  if (item.isContinuation || item.terms.some(({ section }) => section === 'precaution')) return true;
  const parentRoles = getParentTerms(item).map(({ definition }) => definition.role);
  if (parentRoles.includes('compound')) return item.parent?.children.length === 1;
  return parentRoles.includes('ingredient') || parentRoles.includes('derivative');
}

/** As in "*organic" and "made of:". */
function isFootnoteOrIntroduction(text: string, { start, end }: TextRange): boolean {
  const hasMark = FOOTNOTE_MARK_PATTERN.test(text.slice(0, start).trimEnd().slice(-1));
  return hasMark || text.slice(end).trimStart().startsWith(':');
}
