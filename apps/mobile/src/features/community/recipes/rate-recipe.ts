import type { Recipe } from '@alpha-gal/api';
import {
  findTriggers,
  parseLabel,
  rateIngredients,
  type Rating,
  type SensitivityProfile,
} from '@alpha-gal/domain';

/** As in "1 can (14 oz)" or "2 jars of", which labels never say. */
const CONTAINER_PATTERN =
  /^[\d\s/.½¼¾]+(cans?|jars?|packages?|packets?|bags?|bottles?|boxes|box)\b( \([\d. ]+(oz|g|ml)\))?( of\b)?/i;

/**
 * Each ingredient line is read on its own, so that one line's "no" or "vegan" cannot cover the next.
 * The title and the steps can add a trigger, as "fry in lard" does, and never remove one.
 */
export function rateRecipe({ title, ingredients, steps }: Recipe, profile: SensitivityProfile): Rating {
  const labels = ingredients.map((line) => parseLabel(line.replace(CONTAINER_PATTERN, '')));
  const listedIngredients = labels.flatMap((label) => label.ingredients);
  const mentionedIngredients = [title, ...steps]
    .flatMap((text) => findTriggers(text))
    .filter(({ key }) => !listedIngredients.some((listed) => listed.key === key));
  return rateIngredients(
    {
      ingredients: [...listedIngredients, ...mentionedIngredients],
      unrecognizedNames: labels.flatMap((label) => label.unrecognizedNames),
      completeness: labels.every((label) => label.completeness === 'complete') ? 'complete' : 'partial',
    },
    profile,
  );
}
