import { formatIngredientName, type IngredientChange } from '@alpha-gal/domain';

export function describeIngredientChange({ addedNames, removedNames }: IngredientChange): string {
  const formatNames = (names: string[]): string => names.map(formatIngredientName).join('; ');
  return [
    addedNames.length > 0 && `Added: ${formatNames(addedNames)}.`,
    removedNames.length > 0 && `Removed: ${formatNames(removedNames)}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
