import { findClaimConflicts } from './find-claim-conflicts.ts';
import { findCure } from './find-cure.ts';
import { findUnrecognizedRanges } from './find-unrecognized.ts';
import { isCutOff } from './is-cut-off.ts';
import { listIngredients } from './list-ingredients.ts';
import { quoteRange } from './quote-range.ts';
import { readItems } from './read-items.ts';
import { resolveTerms } from './resolve-terms.ts';
import type { ParsedLabel } from './types.ts';

export const MAX_LABEL_LENGTH = 20_000;

/**
 * Reads an ingredient list. Each `range` indexes `text`, and each `name` is the text in that range.
 * @throws RangeError if `text` is longer than `MAX_LABEL_LENGTH`.
 */
export function parseLabel(text: string): ParsedLabel {
  if (text.length > MAX_LABEL_LENGTH) {
    throw new RangeError(`text must have at most ${MAX_LABEL_LENGTH} characters, received ${text.length}`);
  }
  const { terms, items } = readItems(text);
  const resolvedTerms = resolveTerms(items);
  const ingredients = listIngredients(text, resolvedTerms);
  const cure = findCure(terms, items);
  if (cure) ingredients.push({ key: 'unstated-meat', role: 'implied', ...quoteRange(text, cure) });
  const unrecognizedNames = findUnrecognizedRanges(text, items).map((range) => quoteRange(text, range));

  const isTextCutOff = isCutOff(text, terms);
  // A "Contains" statement alone is not the list.
  const hasList = resolvedTerms.some(({ term }) => term.section === 'list') || unrecognizedNames.length > 0;
  const isEmpty = ingredients.length + unrecognizedNames.length === 0;
  return {
    ingredients,
    unrecognizedNames,
    completeness: isEmpty ? 'none' : hasList && !isTextCutOff ? 'complete' : 'partial',
    isCutOff: isTextCutOff,
    claimConflicts: findClaimConflicts(text, terms, ingredients),
  };
}
