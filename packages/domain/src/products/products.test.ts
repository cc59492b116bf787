import * as fc from 'fast-check';

import { parseLabel } from '../labels/index.ts';
import { compareBuckets, rateIngredients } from '../rating/index.ts';
import { describeProduct, isProductOutdated, resolveProduct, segmentLabel } from './index.ts';

const PROFILE = { sensitivityLevel: 2, tolerances: [] };
const EMPTY_PRODUCT = { name: null, brand: null, category: null, ingredientText: null };

function rateProduct(facts) {
  return rateIngredients(resolveProduct({ ...EMPTY_PRODUCT, ...facts }), PROFILE);
}

describe('resolveProduct', () => {
  test('a name adds the meat that the list omits', () => {
    expect(rateProduct({ name: 'PORK LOIN', ingredientText: 'WATER, SALT' }).bucket).toBe('avoid');
  });

  test('a name flags a product that has no list', () => {
    expect(rateProduct({ name: 'BEEF JERKY' })).toMatchObject({ bucket: 'avoid', completeness: 'partial' });
  });

  test('a harmless name leaves a product without a list unknown', () => {
    expect(rateProduct({ name: 'APPLE JUICE' }).bucket).toBe('unknown');
  });

  test('a trigger in both the name and the list is one finding', () => {
    expect(rateProduct({ name: 'BEEF', ingredientText: 'BEEF, SALT' }).findings).toHaveLength(1);
  });

  test('adjacent words of one trigger are one finding', () => {
    const { findings } = rateProduct({ ingredientText: 'parmesan cheese, whey' });

    expect(findings.map(({ name }) => name)).toEqual(['parmesan cheese', 'whey']);
  });

  test.each([
    ['Cheese', 'SALT, WATER', 'caution'],
    ['Meat/Poultry/Other Animals', 'WATER, SALT', 'caution'],
    ['Pepperoni, Salami & Cold Cuts', 'WATER, SALT, EGG', 'caution'],
    ['Pepperoni, Salami & Cold Cuts', 'TURKEY, WATER, SALT', 'safe'],
    ['Ketchup, Mustard, BBQ & Cheese Sauce', 'TOMATOES, SALT', 'safe'],
  ])('the category "%s" with the list "%s" is %s', (category, ingredientText, bucket) => {
    expect(rateProduct({ category, ingredientText }).bucket).toBe(bucket);
  });

  test('a name or category never improves a verdict', async () => {
    const titleArbitrary = fc.constantFrom(
      'VEGAN',
      'DAIRY FREE',
      'TURKEY',
      'PLANT BASED',
      'Fish & Seafood',
      'HAM',
    );
    const textArbitrary = fc.constantFrom('MILK, SALT', 'SAUSAGE', 'GELATIN', 'LARD', 'XQZWORD', '');
    await fc.assert(
      fc.property(titleArbitrary, titleArbitrary, textArbitrary, (name, category, ingredientText) => {
        const { bucket } = rateProduct({ name, category, ingredientText });
        expect(compareBuckets(bucket, rateProduct({ ingredientText }).bucket)).toBeLessThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });
});

describe('describeProduct', () => {
  test.each([
    ['its name', { name: 'OAT MILK', brand: 'SAMPLE', category: 'Milk' }, 'Oat Milk', 'Sample'],
    ['brand and category', { brand: 'Sample Foods, Inc.', category: 'Candy' }, 'Sample Foods', 'Candy'],
    ['a general title', {}, 'Packaged food', null],
  ])('a product is described by %s', (_kind, facts, title, subtitle) => {
    expect(describeProduct({ ...EMPTY_PRODUCT, ...facts })).toEqual({ title, subtitle });
  });
});

test.each([
  ['2025-01-11', false],
  ['2025-01-09', true],
])('on 2027-01-10, a record of %s is outdated: %s', (sourceDate, expected) => {
  expect(isProductOutdated({ sourceDate }, new Date(2027, 0, 10, 12))).toBe(expected);
});

describe('segmentLabel', () => {
  const text = 'Water, lard, xqzword, salt.';
  const segments = segmentLabel(text, rateIngredients(parseLabel(text), PROFILE));

  test('the segments join into the text', () => {
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });

  test('findings and unrecognized words are marked', () => {
    expect(segments.filter(({ mark }) => mark)).toMatchObject([
      { text: 'lard', mark: { bucket: 'avoid' } },
      { text: 'xqzword', mark: 'unrecognized' },
    ]);
  });

  test('the worse of two overlapping findings marks their text', () => {
    const ingredients = ['dairy', 'beef'].map((key) => ({ key, name: 'x', range: { start: 0, end: 1 } }));
    const rating = rateIngredients({ ingredients, unrecognizedNames: [], completeness: 'complete' }, PROFILE);

    expect(segmentLabel('x', rating)).toMatchObject([{ mark: { key: 'beef' } }]);
  });
});
