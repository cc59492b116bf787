import { splitWords } from '../text/split-words.ts';
import { getDishWords } from './dish-name.ts';
import type { CookingMethod, MenuItemRecord } from './types.ts';

const FRIED_PATTERN =
  /\b(fries|tots|onion rings?|mozzarella (sticks?|twists?)|cheese (sticks?|curds)|hush pupp(y|ies)|bloomin|corn dog\w*|egg rolls?|calamari|tempura|battered|breaded|(mc)?crispy (\w+ )?(chicken|fish|shrimp|tenders?)|mccrispy|mcchicken|filet o fish|popcorn (chicken|shrimp)|(?<!(stir|pan|air) )fried(?! (rice|eggs?)))\b/;
/** Fried unless the name gives another method. */
const USUALLY_FRIED_PATTERN =
  /\b(wings?|boneless|tenders?|(mc)?nuggets?|chicken (strips?|fingers?|dippers?))\b/;
const UNFRIED_PATTERN = /\b(grilled|blackened|roasted|baked|smoked|ribeye|steak|pork|ribs?)\b/;
const GRILLED_PATTERN =
  /\b(\w*grilled|\w*broiled|blackened|seared|griddled?|\w*burgers?|whopper|patty|fajitas?|fried (rice|eggs?))\b/;
/** "Wing Sauce" and "Hamburger Bun" are not cooked like the dish that they are named for. */
const ACCOMPANIMENT_PATTERN =
  /\b(wings?|\w*burger|fries|nuggets?|tenders?) (sauces?|seasoning|rub|dip|buns?)\b/g;
/** "Chili, for Fries" is a topping. */
const PURPOSE_PATTERN = /, for .*/i;
/** Often fried or griddled, which is too uncertain to add the fat and enough to withhold Safe. */
const POSSIBLY_COOKED_NAME_PATTERN =
  /\b(chips|nachos|hash ?browns?|donuts?|doughnuts?|fritters?|churros?|crullers?|munchkins|falafel|salmon|fish|shrimp|chicken|hotcakes|pancakes?|french toast)\b/;
const POSSIBLY_COOKED_TEXT_PATTERN =
  /\b(fried|frying|fryer|breading|breaded|battered|salmon|(cooked|prepared) in)\b/i;

const DRINK_CATEGORY_PATTERN =
  /\b(beverages?|drinks?|coffee|teas?|lattes?|espressos?|americano|cappuccino|macchiato|mocha|matcha|cortado|flat white|brew|frappuccino|refreshers?|lemonades?|limeade|sodas?|smoothies?|slush|coolatta|cocktails?|margaritas?|mixers|wines?|beer|steamers|hot chocolate|frozen chocolate|punch|(milk)?shakes)\b/;
const FOOD_CATEGORY_PATTERN = /\b(desserts?|sides)\b/;
const DRINK_NAME_PATTERN =
  /\b(coffee|tea|latte|espresso|americano|cappuccino|macchiato|mocha|matcha|cortado|flat white|frappe|frappuccino|refresher|lemonade|limeade|soda|cola|coke|pepsi|sprite|fanta|dr pepper|punch|hi c|juice|water|milk|(milk)?shake|smoothie|slush|coolatta|hot chocolate|margarita|drink|beverage|beer)\b/;
const FOOD_NAME_PATTERN =
  /\b(cake|cookies?|muffin|donut|roll|loaf|bar|cheese|battered|sauce|dressing|chicken|steak|sirloin|ribeye|filet|soup|chili|salad|sandwich|burger|ice cream|sundae|oatmeal|beans|rice|fries|bun|bread|pie|shrimp|salmon|lobster|chestnuts|blizzard|rib|dip|salsa)\b/;

/** Returns undefined when neither the record nor the name tells. */
export function getCookingMethod(record: MenuItemRecord): CookingMethod | undefined {
  if (record.cookingMethod) return record.cookingMethod;
  const name = getDishWords(record.name.replace(PURPOSE_PATTERN, ''))
    .join(' ')
    .replaceAll(ACCOMPANIMENT_PATTERN, '');
  if (FRIED_PATTERN.test(name)) return 'fried';
  if (USUALLY_FRIED_PATTERN.test(name) && !UNFRIED_PATTERN.test(name)) return 'fried';
  return GRILLED_PATTERN.test(name) ? 'grilled' : undefined;
}

export function mayUseFryerOrGrill(record: MenuItemRecord): boolean {
  return (
    POSSIBLY_COOKED_NAME_PATTERN.test(getDishWords(`${record.category ?? ''}, ${record.name}`).join(' ')) ||
    POSSIBLY_COOKED_TEXT_PATTERN.test(record.ingredientText ?? '')
  );
}

export function isDrink({ name, category }: Pick<MenuItemRecord, 'name' | 'category'>): boolean {
  const categoryText = splitWords(category ?? '').join(' ');
  const nameText = splitWords(name).join(' ');
  const hasDrinkCategory =
    DRINK_CATEGORY_PATTERN.test(categoryText) && !FOOD_CATEGORY_PATTERN.test(categoryText);
  const hasDrinkName = DRINK_NAME_PATTERN.test(nameText);
  // With a food word in the name, as in "Coffee Cake", the name and the category must agree.
  return FOOD_NAME_PATTERN.test(nameText)
    ? hasDrinkName && hasDrinkCategory
    : hasDrinkName || hasDrinkCategory;
}
