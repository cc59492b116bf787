import { findIngredient, isTrigger } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { findClaimConflicts } from './find-claim-conflicts.ts';
import { findCure } from './find-cure.ts';
import { findUnrecognizedRanges } from './find-unrecognized.ts';
import { isCutOff } from './is-cut-off.ts';
import { quoteRange } from './quote-range.ts';
import { readItems } from './read-items.ts';
import { type ResolvedTerm, resolveTerms } from './resolve-terms.ts';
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
  const resolvedTerms = resolveTerms(items).filter(isReported);
  const ingredients = resolvedTerms.map((resolved): ResolvedIngredient => ({
    key: resolved.key,
    ...quoteRange(text, resolved),
  }));
  const cure = findCure(terms);
  if (cure) ingredients.push({ key: 'unstated-meat', role: 'implied', ...quoteRange(text, cure) });
  const unrecognizedNames = findUnrecognizedRanges(items).map((range) => quoteRange(text, range));

  const isTextCutOff = isCutOff(text, terms);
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

/** Package text can add meat, dairy or gelatin, and nothing else. */
function isReported({ key, term }: ResolvedTerm): boolean {
  if (term.section !== 'package') return true;
  const ingredient = findIngredient(key);
  return ingredient !== undefined && isTrigger(ingredient) && ingredient.minLevelFlag <= 2;
}
