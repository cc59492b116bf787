import { uniq } from 'es-toolkit';

import { findIngredient } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { quoteRange } from './quote-range.ts';
import type { ClaimConflict, Term } from './types.ts';

/** A claim never lowers a verdict. Traces do not contradict one. */
export function findClaimConflicts(
  text: string,
  terms: Term[],
  ingredients: ResolvedIngredient[],
): ClaimConflict[] {
  const claims = terms.filter(({ definition }) => definition.excludedGroups);
  if (claims.length === 0) return [];

  const keys = uniq(ingredients.map(({ key }) => key)).filter((key) => !key.endsWith('-trace'));
  return claims
    .map((claim) => ({
      ...quoteRange(text, claim),
      ingredientKeys: keys.filter((key) =>
        claim.definition.excludedGroups?.includes(findIngredient(key)?.group ?? ''),
      ),
    }))
    .filter(({ ingredientKeys }) => ingredientKeys.length > 0);
}
