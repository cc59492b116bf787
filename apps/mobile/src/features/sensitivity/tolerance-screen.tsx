import { findIngredient } from '@alpha-gal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IngredientPicker } from './ingredient-picker.tsx';
import { ToleranceForm } from './tolerance-form.tsx';

export function ToleranceScreen(): ReactElement {
  const { ingredientKey } = useLocalSearchParams<{ ingredientKey?: string }>();
  const ingredient = findIngredient(ingredientKey ?? '');
  if (!ingredient)
    return <IngredientPicker onSelect={({ key }) => router.setParams({ ingredientKey: key })} />;
  return <ToleranceForm ingredient={ingredient} />;
}
