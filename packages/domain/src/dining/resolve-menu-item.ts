import { uniqBy } from 'es-toolkit';

import type { IngredientList, ResolvedIngredient } from '../ingredients/types.ts';
import { MAX_LABEL_LENGTH, parseLabel } from '../labels/index.ts';
import { toLocalDay } from '../text/local-day.ts';
import { splitWords } from '../text/split-words.ts';
import { applyAgeLimit, getLastValidDay } from './age-limit.ts';
import { getCookingMethod, isDrink, mayUseFryerOrGrill } from './dish-kind.ts';
import { findNameTriggers, getDishWords } from './dish-name.ts';
import type { ChainRecord, CookingMethod, DatedIngredientList, MenuItemRecord } from './types.ts';

const PLACEHOLDER_PATTERN =
  /^(ingredients? )?(information )?((is |are )?(currently )?(not (available|provided|listed|applicable)|unavailable)|n a|na|none|null|unknown|tbd|coming soon|varies.*|(please )?(see|ask|contact) .*|no (ingredients?|information|data).*)?$/;
const EMPTY_LIST: IngredientList = { ingredients: [], unrecognizedNames: [], completeness: 'none' };

const KEY_BY_ALLERGEN = new Map([
  ...['milk', 'dairy', 'lactose'].map((name) => [name, 'dairy'] as const),
  ...['egg', 'eggs'].map((name) => [name, 'poultry'] as const),
  ...['fish', 'shellfish'].map((name) => [name, 'seafood'] as const),
  ...['gluten', 'wheat', 'soy', 'sesame', 'peanut', 'tree nut', 'mustard', 'celery'].map(
    (name) => [name, 'plant'] as const,
  ),
  ['sulfites', 'synthetic'],
]);

export function resolveMenuItem(
  record: MenuItemRecord,
  chain: ChainRecord,
  currentDate: Date,
): IngredientList {
  return applyAgeLimit(resolveDatedList(record, chain), toLocalDay(currentDate));
}

/** The part of `resolveMenuItem` that does not depend on the date, and so can be stored. */
export function resolveDatedList(record: MenuItemRecord, chain: ChainRecord): DatedIngredientList {
  const statement = parseStatement(record.ingredientText);
  const allergens = record.declaredAllergens.map(parseAllergen);
  const cookingMethod = getCookingMethod(record);
  const isStatementComplete =
    record.ingredientCompleteness === 'complete' && statement.completeness === 'complete';

  const ingredients = [
    ...statement.ingredients,
    ...listMissingIngredients(
      [
        ...allergens.flatMap((list) => list.ingredients),
        ...listDisclosedIngredients(record, chain, cookingMethod),
      ],
      statement.ingredients,
    ),
  ];
  const unrecognizedNames = [statement, ...allergens].flatMap((list) => list.unrecognizedNames);
  if (ingredients.length + unrecognizedNames.length === 0) {
    return { ingredientList: EMPTY_LIST, completeUntil: null };
  }
  if (!isStatementComplete) {
    ingredients.push(...listMissingIngredients(findNameTriggers(record.name), ingredients));
  }

  const kitchenDates = getSupportingDates(record, chain, cookingMethod);
  const [oldestDate] = isStatementComplete && kitchenDates ? [record.sourceDate, ...kitchenDates].sort() : [];
  return {
    ingredientList: { ingredients, unrecognizedNames, completeness: oldestDate ? 'complete' : 'partial' },
    completeUntil: oldestDate ? getLastValidDay(oldestDate) : null,
  };
}

export function isStatement(text: string | null): text is string {
  return text !== null && !PLACEHOLDER_PATTERN.test(splitWords(text).join(' '));
}

function parseStatement(text: string | null): IngredientList {
  if (!isStatement(text)) return EMPTY_LIST;
  if (text.length <= MAX_LABEL_LENGTH) return parseLabel(text);

  // The cut can separate an ingredient from its qualifier, so the result is never complete.
  const cutIndex = text.lastIndexOf(',', MAX_LABEL_LENGTH - 1) + 1 || MAX_LABEL_LENGTH;
  const lists = [text.slice(0, cutIndex), text.slice(cutIndex)].map(parseStatement);
  return {
    ingredients: lists.flatMap((list) => list.ingredients),
    unrecognizedNames: lists.flatMap((list) => list.unrecognizedNames),
    completeness: 'partial',
  };
}

function parseAllergen(allergen: string): IngredientList {
  const name = splitWords(allergen).join(' ');
  const key = KEY_BY_ALLERGEN.get(name);
  return key ? { ...EMPTY_LIST, ingredients: [{ name, key }] } : parseStatement(allergen);
}

function listMissingIngredients(
  additions: ResolvedIngredient[],
  listed: ResolvedIngredient[],
): ResolvedIngredient[] {
  return uniqBy(additions, ({ key }) => key)
    .filter((addition) => !listed.some(({ key }) => key === addition.key))
    .map(({ name, key }) => ({ name, key, role: 'implied' }));
}

function listDisclosedIngredients(
  record: MenuItemRecord,
  { fryingFat, crossContacts = [], dishDisclosures = [] }: ChainRecord,
  cookingMethod: CookingMethod | undefined,
): ResolvedIngredient[] {
  const name = ` ${getDishWords(record.name).join(' ')} `;
  const ingredients: ResolvedIngredient[] = dishDisclosures
    .filter(({ dishPhrases }) =>
      dishPhrases.some((phrase) => name.includes(` ${splitWords(phrase).join(' ')} `)),
    )
    .map(({ ingredient }) => ingredient);

  if (cookingMethod === 'fried' && fryingFat) {
    ingredients.push({ name: fryingFat.name, key: fryingFat.origin === 'mammal' ? 'mammal-fat' : 'plant' });
  }
  const isShared = crossContacts.some(
    (contact) =>
      contact.isSharedWithMammalMeat && contact.cookingMethods.some((method) => method === cookingMethod),
  );
  if (isShared) {
    ingredients.push({
      name: cookingMethod === 'fried' ? 'shared fryer' : 'shared grill',
      key: 'shared-equipment',
    });
  }
  return ingredients;
}

/** The dates of the disclosures that account for a dish's cooking; null when they leave a gap. */
function getSupportingDates(
  record: MenuItemRecord,
  { fryingFat, crossContacts = [] }: ChainRecord,
  cookingMethod: CookingMethod | undefined,
): string[] | null {
  if (cookingMethod === 'other') return [];
  if (cookingMethod === undefined) {
    if (isDrink(record)) return [];
    return fryingFat?.origin === 'mammal' || mayUseFryerOrGrill(record) ? null : [];
  }

  const contacts = crossContacts.filter(({ cookingMethods }) => cookingMethods.includes(cookingMethod));
  const isSeparate =
    contacts.length > 0 && contacts.every((contact) => contact.isSharedWithMammalMeat === false);
  if (!isSeparate || !fryingFat) return null;
  const dates = [fryingFat, ...contacts].map(({ sourceDate }) => sourceDate);
  return dates.every((date) => date !== null) ? dates : null;
}
