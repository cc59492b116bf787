import { type ClaimConflict, rateIngredients, type Rating, resolveProduct } from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useSensitivityProfile } from '../sensitivity/index.ts';
import type { FoodCheck } from './records.ts';

export function useRatedCheck({ text, product }: FoodCheck): {
  rating: Rating;
  claimConflicts: ClaimConflict[];
} {
  const profile = useSensitivityProfile();
  return useMemo(() => {
    const label = resolveProduct({ name: null, category: null, ...product, ingredientText: text });
    return { rating: rateIngredients(label, profile), claimConflicts: label.claimConflicts };
  }, [text, product, profile]);
}
