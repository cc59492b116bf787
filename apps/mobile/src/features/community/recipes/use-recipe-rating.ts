import type { Recipe } from '@alpha-gal/api';
import type { Rating } from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { rateRecipe } from './rate-recipe.ts';

export function useRecipeRating(recipe: Recipe): Rating {
  const profile = useSensitivityProfile();
  return useMemo(() => rateRecipe(recipe, profile), [recipe, profile]);
}
