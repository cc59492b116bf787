import { buildProfile } from '../../test/builders.ts';
import { listFindingKeys, rateLabel } from '../../test/labels.ts';
import { MAX_LABEL_LENGTH, parseLabel, rateIngredients } from '../index.ts';

describe('acceptance checks', () => {
  test('4: an item with no ingredient information stays unknown when gelatin is tolerated', () => {
    const rating = rateIngredients(parseLabel(''), buildProfile({ tolerated: ['gelatin'] }));

    expect(rating.bucket).toBe('unknown');
  });

  test('5: a gelatin tolerance lowers a gelatin item from caution to safe at level 3', () => {
    const label = parseLabel('Sugar, gelatin, citric acid');

    expect(rateIngredients(label, buildProfile({ level: 3 })).bucket).toBe('caution');
    expect(rateIngredients(label, buildProfile({ level: 3, tolerated: ['gelatin'] })).bucket).toBe('safe');
  });
});

describe('origins', () => {
  test.each([
    'vegetable glycerin',
    'mono- and diglycerides (from soybean oil)',
    'chicken breast with rib meat',
    'chicken broth',
    'microbial enzymes',
    'natural lemon flavor',
    'shortening (palm oil, TBHQ)',
    'lactic acid (not from milk)',
    'almond cream (almonds, water)',
    'mozzarella style shreds (water, tapioca, coconut oil)',
    'bacon bits (textured vegetable protein, salt)',
    'color (annatto, caramel)',
    'beans (black, kidney, pinto)',
    'vegan cheddar cheese (water, coconut oil, starch)',
  ])('"%s" is safe at every level', (text) => {
    expect(rateLabel(text, 4)).toBe('safe');
  });

  test.each([
    ['fish, gelatin', 'gelatin'],
    ['gelatin (fish or pork)', 'gelatin'],
    ['fish shaped gelatin', 'gelatin'],
    ['fish oil gelatin', 'gelatin'],
    ['salmon capsule gelatin', 'gelatin'],
    ['gelatin not from pork', 'gelatin'],
    ['kosher gelatin', 'gelatin'],
    ['gelatin (not from fish)', 'gelatin'],
    ['non-soy glycerin', 'glycerin'],
    ['garlic herb chops', 'unstated-meat'],
    ['pork gelatin', 'gelatin'],
    ['chicken and meat', 'unstated-meat'],
    ['chicken flavored broth', 'unstated-meat'],
    ['chicken, in a collagen casing', 'unstated-casing'],
    ['spices natural flavor', 'natural-flavor'],
    ['natural flavors (soy)', 'natural-flavor'],
    ['swiss style cheese (cultures, salt)', 'dairy'],
    ['goat milk', 'dairy'],
    ['milk protein', 'dairy'],
    ['vegetarian cheese', 'dairy'],
    ['non-vegan cheese', 'dairy'],
    ['vegetarian fed beef', 'beef'],
    ['beef broth', 'beef'],
    ['buffalo (water, salt)', 'mammal-meat'],
  ])('"%s" has only %s', (text, expectedKey) => {
    expect(listFindingKeys(text)).toEqual([expectedKey]);
  });

  test('a claim in brackets clears the name of a flavor', () => {
    expect(listFindingKeys('sour cream flavor (non dairy)')).toEqual(['natural-flavor']);
  });

  test('gelatin does not take the species of another ingredient', () => {
    expect(rateLabel('beef extract gelatin')).toBe('avoid');
  });
});

describe('compounds', () => {
  test.each([
    'house sauce',
    'chocolate',
    'tortilla',
    'turkey bacon',
    'vegan cheese',
    'bread (wheat, soy)',
    'chocolate (70%)',
    'sprinkles (red 40, blue 1)',
    'bread with sauce (tomatoes, salt)',
    'rice, protein (isolate, concentrate)',
  ])('"%s" has no recipe, so it is unknown', (text) => {
    expect(rateLabel(text)).toBe('unknown');
  });

  test('water and a nameless concentrate are no recipe for stock', () => {
    expect(listFindingKeys('Rice, stock (water, concentrate)')).toEqual(['unstated-meat']);
  });

  test('a percentage between a name and its sub-list does not detach the sub-list', () => {
    expect(rateLabel('Chocolate (45%) [sugar, cocoa mass]')).toBe('safe');
  });

  test.each([
    'organic',
    'water, dried, salt',
    'water, natural extract',
    'sugar, gelling agent',
    'sauce (salt, sugar, powder)',
  ])('"%s" has an item that names no substance, so it is unknown', (text) => {
    expect(rateLabel(text)).toBe('unknown');
  });
});

describe('statements', () => {
  test.each([
    'Oil (may contain one or more of: canola, lard)',
    'Sugar, may contain 2% or less of: milk, salt',
    'Dates may contain pits, milk, sugar',
    'Almonds (may contain shell), milk',
    'Oats. May contain nuts Ingredients: milk',
    'Oats. May contain nuts. Contains milk.',
    'Oats. May contain nuts, milk chocolate',
    'Free from gluten, milk, sugar',
    'Oats free from gluten, milk.',
    'No sugar added milk',
    'Sugar, milk, free range eggs',
    'Milk and gluten free oats',
    'Milk, egg and nut free.',
    'Oats. Milk, gluten free.',
  ])('the statement in "%s" does not reach the trigger', (text) => {
    expect(['caution', 'avoid']).toContain(rateLabel(text));
  });

  test.each([
    'Oats. Free from gluten, milk and eggs.',
    'Oats. Contains no milk or gelatin.',
    'Oats. Dairy & gluten free.',
    'Oats. Milk, egg and nut free.',
  ])('the claim in "%s" covers its whole list', (text) => {
    expect(rateLabel(text, 4)).toBe('safe');
  });

  test('a "Contains" statement that lost the comma of "soy, milk" is dairy', () => {
    expect(listFindingKeys('Sugar, salt. Contains: wheat, soy milk.')).toEqual(['dairy']);
  });

  test.each(['Oats. Made in a facility that handles food which contains milk.', 'Oats (sugar, milk traces)'])(
    'the milk in "%s" is a trace',
    (text) => {
      expect(listFindingKeys(text)).toEqual(['dairy-trace']);
    },
  );

  test('a "Contains" statement alone is a partial list', () => {
    expect(parseLabel('Contains: milk').completeness).toBe('partial');
  });
});

describe('package text', () => {
  test('an address after the list is ignored', () => {
    expect(rateLabel('Sugar, salt. Distributed by Acme Inc., Austin, TX')).toBe('safe');
  });

  test.each(['Pork crackers. Ingredients: flour, salt', 'Flour, salt. Distributed by Acme, lard'])(
    'the trigger in "%s" counts',
    (text) => {
      expect(rateLabel(text)).toBe('avoid');
    },
  );

  test('advice that names milk is no ingredient', () => {
    expect(rateLabel('Water, almonds. Not suitable as a complete milk food.')).toBe('safe');
  });

  test('a list of minor ingredients alone is partial', () => {
    expect(parseLabel('Contains less than 1% of: lactase, vitamin D3').completeness).toBe('partial');
  });

  test('a list after storage advice is still read', () => {
    expect(rateLabel('Apples. Keep refrigerated. Dip: sugar, xqzlorp')).toBe('unknown');
  });

  test('a list before a second heading is still read', () => {
    expect(rateLabel('Water, xqzlorp. Ingredients: sugar')).toBe('unknown');
  });

  test.each(['Sugar, salt,', 'Sugar, salt and', 'Sugar, salt...', 'salt), sugar', 'Sugar. Contains:'])(
    '"%s" is cut off',
    (text) => {
      expect(parseLabel(text).isCutOff).toBe(true);
    },
  );
});

describe('spelling', () => {
  test.each([
    ['YOGHURT', 'dairy'],
    ['crème fraîche', 'dairy'],
    ['cre\u0300me frai\u0302che', 'dairy'],
    ['natural flavourings', 'natural-flavor'],
    ['ge1atin', 'gelatin'],
    ['skimmilk', 'dairy'],
    ['emulsifiers (322, 471)', 'glycerides'],
  ])('"%s" is %s', (text, expectedKey) => {
    expect(listFindingKeys(text)).toEqual([expectedKey]);
  });

  test.each(['prok, salt', 'sugar, slat', 'sucre, eau, sel', 'rice, 牛奶', 'sugar, color (E1999)'])(
    '"%s" is not corrected to a harmless word',
    (text) => {
      expect(rateLabel(text)).toBe('unknown');
    },
  );

  test.each(['jus de citron', 'lait de coco', 'beurre de cacao'])('"%s" is unknown, not flagged', (text) => {
    expect(rateLabel(text)).toBe('unknown');
  });

  test('recipe lines with quantities are read', () => {
    expect(rateLabel('2 cups flour, sifted\n1½ tsp baking soda\n3 large eggs, beaten', 4)).toBe('safe');
  });

  test('a name does not run on into the next line of a recipe', () => {
    expect(listFindingKeys('1 onion, diced\n2 cups rice\nmilk, warm')).toEqual(['dairy']);
  });
});

describe('limits', () => {
  test('text over the limit is refused', () => {
    expect(() => parseLabel('a'.repeat(MAX_LABEL_LENGTH + 1))).toThrow(RangeError);
  });

  test('a trigger under thousands of brackets is found', () => {
    const depth = 3000;

    expect(rateLabel(`${'mix ('.repeat(depth)}lard${')'.repeat(depth)}`)).toBe('avoid');
  });
});
