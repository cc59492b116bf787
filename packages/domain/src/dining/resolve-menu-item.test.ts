import { buildProfile } from '../../test/builders.ts';
import { buildChain, buildMenuItemRecord } from '../../test/dining-builders.ts';
import { findIngredient, rateIngredients } from '../index.ts';
import { BRANDS } from './brands.ts';
import { getCookingMethod, isDrink } from './dish-kind.ts';
import { findNameTriggers } from './dish-name.ts';
import { createMenuItem } from './menu.ts';
import { resolveMenuItem } from './resolve-menu-item.ts';

const CURRENT_DATE = new Date(2027, 0, 10);
const DISCLOSURE = { summary: 'Sample.', source: { title: 'Sample', url: null }, sourceDate: '2026-06-15' };
const TALLOW = { ...DISCLOSURE, name: 'beef tallow', origin: 'mammal' };
const CANOLA = { ...DISCLOSURE, name: 'canola oil', origin: 'plant' };
const SHARED_GRILL = { ...DISCLOSURE, cookingMethods: ['grilled'], isSharedWithMammalMeat: true };
const SEPARATE_FRYER = { ...DISCLOSURE, cookingMethods: ['fried'], isSharedWithMammalMeat: false };
const POTATOES = { ingredientText: 'potatoes, salt', ingredientCompleteness: 'complete' };

function rateDish(dish, chain = {}, profile = buildProfile()) {
  const list = resolveMenuItem(buildMenuItemRecord(dish), buildChain(chain), CURRENT_DATE);
  return rateIngredients(list, profile).bucket;
}

describe('without ingredient information', () => {
  test('a trigger in the name leaves the dish unknown', () => {
    expect(rateDish({ name: 'Bacon Salad' })).toBe('unknown');
  });

  test('the trigger is kept as a mention', () => {
    const item = createMenuItem('id', buildMenuItemRecord({ name: 'Bacon Salad' }), buildChain());

    expect(item.nameMentions).toEqual(['bacon']);
  });

  test.each(['Not available', 'N/A', 'Ingredients: not available.', ' ', 'See package'])(
    '"%s" is no statement',
    (ingredientText) => {
      const record = buildMenuItemRecord({ ingredientText, ingredientCompleteness: 'complete' });

      expect(resolveMenuItem(record, buildChain(), CURRENT_DATE).completeness).toBe('none');
    },
  );
});

describe('a partial list', () => {
  test('is unknown when no declared allergen is a trigger', () => {
    expect(rateDish({ declaredAllergens: ['soy'], ingredientCompleteness: 'partial' })).toBe('unknown');
  });

  test('counts a trigger in the name', () => {
    expect(rateDish({ name: 'Bacon Salad', declaredAllergens: ['soy'] })).toBe('avoid');
  });

  test('is not lowered by a tolerance', () => {
    expect(rateDish({ declaredAllergens: ['Milk'] }, {}, buildProfile({ tolerated: ['dairy'] }))).toBe(
      'caution',
    );
  });
});

describe('a complete statement', () => {
  test('decides without the name', () => {
    expect(rateDish({ ...POTATOES, name: 'Bacon Lover’s Potato' })).toBe('safe');
  });

  test('still counts a declared allergen', () => {
    expect(rateDish({ ...POTATOES, declaredAllergens: ['milk'] })).toBe('caution');
  });

  test.each([
    ['2025-01-10', 'safe'],
    ['2025-01-09', 'unknown'],
  ])('of %s is %s on 2027-01-10', (sourceDate, bucket) => {
    expect(rateDish({ ...POTATOES, sourceDate })).toBe(bucket);
  });

  test('is read to its end when it is longer than a label may be', () => {
    expect(rateDish({ ...POTATOES, ingredientText: `${'salt, '.repeat(4000)}lard` })).toBe('avoid');
  });
});

describe('cooking', () => {
  test('a fried dish includes the chain’s mammal fat', () => {
    expect(rateDish({ name: 'Onion Rings' }, { fryingFat: TALLOW })).toBe('avoid');
  });

  test('where the fat is mammal, a dish of unknown method is not safe', () => {
    expect(rateDish(POTATOES, { fryingFat: TALLOW })).toBe('unknown');
  });

  test('the curated method wins over the name', () => {
    expect(rateDish({ ...POTATOES, name: 'Oven Fries', cookingMethod: 'other' }, { fryingFat: TALLOW })).toBe(
      'safe',
    );
  });

  test('a grilled dish includes the shared grill', () => {
    expect(rateDish({ name: 'Impossible Whopper' }, { crossContacts: [SHARED_GRILL] })).toBe('caution');
  });

  test.each([
    ['unknown', 'nothing is disclosed', {}],
    ['unknown', 'only the fat is disclosed', { fryingFat: CANOLA }],
    ['unknown', 'only the fryer is disclosed', { crossContacts: [SEPARATE_FRYER] }],
    ['safe', 'both are disclosed', { fryingFat: CANOLA, crossContacts: [SEPARATE_FRYER] }],
    [
      'unknown',
      'the fat is undated',
      { fryingFat: { ...CANOLA, sourceDate: null }, crossContacts: [SEPARATE_FRYER] },
    ],
    [
      'unknown',
      'the fat is outdated',
      { fryingFat: { ...CANOLA, sourceDate: '2016-11-01' }, crossContacts: [SEPARATE_FRYER] },
    ],
  ])('fries are %s when %s', (bucket, _condition, chain) => {
    expect(rateDish({ ...POTATOES, name: 'Fries' }, chain)).toBe(bucket);
  });

  test.each([
    ['Buffalo Chicken Tots', 'fried'],
    ['Bone-In Wings', 'fried'],
    ['Grilled Nuggets', 'grilled'],
    ['Fried Rice', 'grilled'],
    ['Buzz Wing Sauce', undefined],
    ['Refried Beans', undefined],
    ['Chicken Wrap without Side Fries', undefined],
    ['Chili, for Fries', undefined],
  ])('the name %s shows the method %s', (name, cookingMethod) => {
    expect(getCookingMethod(buildMenuItemRecord({ name }))).toBe(cookingMethod);
  });
});

describe('dish names', () => {
  test.each([
    'Turkey Bacon (2)',
    'Turkey Burger',
    'Impossible Whopper',
    'Beyond Taco (Soft)',
    'Plant-Based Sausage',
    'Whopper-No Meat',
    'Side Broccoli No Butter',
    'Hamburger Bun',
    'Hot Dog Bun',
    'Mug Root Beer',
    'Steak Fries',
    'Steak Sauce',
    'Graham Crumbs',
    'Hush Puppy',
    'Liquid Butter',
    'Butterfly Drink',
    'Orange Cream Soda',
    'Oat Milk',
    'Red Bull',
    'Horsey Sauce®',
    'Bone-In Wings',
    'Valley Salad',
    'Big Salad',
    'Hidden Gem Valley Wrap',
  ])('%s mentions no trigger', (name) => {
    expect(findNameTriggers(name)).toEqual([]);
  });

  test.each([
    ['Turkey Bacon Club, Medium', ['pork']],
    ['Chicken Sausage', ['unstated-casing']],
    ['Beyond Chili Cheeseburger without Side Fries', ['unstated-meat', 'dairy']],
    ['Chicken Fried Steak', ['beef']],
    ['Chicken Cheesesteak', ['dairy']],
    ['Cheese Champ', ['beef', 'dairy']],
    ['Shamrock Farms Lowfat Chocolate Milk', ['dairy']],
    ['Corn Dog', ['unstated-meat']],
    ['Half Rack Apple Butter BBQ Ribs (Add-On)', ['mammal-meat']],
    ['Coconut Cream Pie', ['dairy']],
    ['Goat Cheese', ['dairy']],
    ['Baconator', ['pork']],
    ['BIG MAC®', ['beef', 'dairy']],
    ['Jumbo Jack', ['beef']],
    ['6" Cold Cut Combo', ['unstated-meat']],
    ['Au Jus', ['unstated-meat']],
    ['Refried Beans', ['unstated-meat']],
    ['Salad No Cheese, with Bacon', ['pork']],
    ['Hidden Valley Wrap', ['dairy']],
  ])('%s mentions %j', (name, keys) => {
    expect(findNameTriggers(name).map(({ key }) => key)).toEqual(keys);
  });

  test('every brand’s ingredients are in the reference', () => {
    expect(
      BRANDS.flatMap(({ ingredientKeys }) => ingredientKeys).filter((key) => !findIngredient(key)),
    ).toEqual([]);
  });
});

test.each([
  ['Coffee (Small)', 'McCafé', true],
  ['Dragon Drink', 'Trending', true],
  ['Island Green', 'Smoothies', true],
  ['Cinnamon Coffee Cake', 'Loaves', false],
  ['Beer-Battered Onion Rings', 'Sides', false],
  ['Vanilla Cone', 'Desserts & Shakes', false],
])('%s in %s is a drink: %s', (name, category, expected) => {
  expect(isDrink({ name, category })).toBe(expected);
});
