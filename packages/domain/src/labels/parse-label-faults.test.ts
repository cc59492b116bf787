import { buildProfile } from '../../test/builders.ts';
import { listFindingKeys, rateLabel } from '../../test/labels.ts';
import { parseLabel, rateIngredients } from '../index.ts';

// One test for each kind of fault seen in public bug reports of other ingredient parsers.

test('a plant food with a dairy word in its name is not dairy', () => {
  expect(rateLabel('Coconut milk, cocoa butter, almond butter, cream of tartar', 4)).toBe('safe');
});

test('a trigger does not match inside a longer plant name', () => {
  expect(rateLabel('Graham flour, collard greens, butternut squash, chamomile', 4)).toBe('safe');
});

test('"2% or less" hides no ingredient', () => {
  expect(listFindingKeys('Corn, contains 2% or less of: lard, salt')).toEqual(['mammal-fat']);
});

test.each([
  ['a "May contain" statement', 'Oats, sugar. May contain other tree nuts and milk.'],
  ['a shared-facility statement', 'Rice, salt. Made in a facility that also handles soy, wheat and milk.'],
])('milk in %s is flagged only at level 4', (_kind, text) => {
  expect([rateLabel(text, 3), rateLabel(text, 4)]).toEqual(['safe', 'caution']);
});

test('milk in a "Contains" statement is an ingredient', () => {
  expect(listFindingKeys('Sugar, palm oil, natural flavor. Contains: milk and soy.')).toContain('dairy');
});

test('a free-from claim adds no ingredient', () => {
  const text = 'Sugar, pectin, citric acid. Gelatin-free. Suitable for people with milk allergy.';

  expect(rateLabel(text, 4)).toBe('safe');
});

test('lactose-free milk is dairy', () => {
  expect(listFindingKeys('Lactose-free skim milk, lactase')).toEqual(['dairy']);
});

test('a nested ingredient keeps its parents', () => {
  const { ingredients } = parseLabel('Filling (sauce [water, base {salt, beef fat}], onion), flour');

  expect(ingredients.find(({ key }) => key === 'mammal-fat')).toMatchObject({
    name: 'beef fat',
    parentNames: ['Filling', 'sauce', 'base'],
  });
});

test('an unclosed bracket keeps its ingredients and makes the list partial', () => {
  const label = parseLabel('Coating (sugar, cocoa, salt, crisp rice, gelatin');

  expect(rateIngredients(label, buildProfile())).toMatchObject({
    completeness: 'partial',
    findings: [{ key: 'gelatin' }],
  });
});

test('a colon before a bracket keeps the group together', () => {
  const { ingredients } = parseLabel('Seasoning: (salt, whey, onion), potatoes');

  expect(ingredients.find(({ key }) => key === 'dairy')?.parentNames).toEqual(['Seasoning']);
});

test('a word hyphenated at a line break is joined', () => {
  expect(listFindingKeys('Sugar, corn syrup, gela-\ntin, citric acid')).toEqual(['gelatin']);
});

test('a line break wraps a name in a list with commas', () => {
  expect(rateLabel('Sugar, cocoa\nbutter, vanilla', 4)).toBe('safe');
});

test('a line break separates items in a list without commas', () => {
  expect(listFindingKeys('Sugar\ncocoa\nbutter')).toEqual(['dairy']);
});

test('bullets, middle dots and dashes separate items', () => {
  const { ingredients } = parseLabel('Wheat flour • lard · salt - yeast');

  expect(ingredients.map(({ name }) => name)).toEqual(['Wheat flour', 'lard', 'salt', 'yeast']);
});

test('a stated source other than a mammal clears its item', () => {
  expect(rateLabel('Water, gelatin (from fish), glycerin (vegetable), non-animal rennet', 4)).toBe('safe');
});

test('an unrecognized word is reported with its range', () => {
  expect(parseLabel('Water, xqzlorp, salt').unrecognizedNames).toEqual([
    { name: 'xqzlorp', range: { start: 7, end: 14 } },
  ]);
});

test('modifiers do not hide a trigger', () => {
  expect(listFindingKeys('Cultured pasteurized grade A nonfat milk, pectin')).toEqual(['dairy']);
});

test('E and INS numbers resolve to their substances', () => {
  expect(listFindingKeys('Sugar, glazing agent (E966), emulsifier (INS 471)')).toEqual([
    'dairy',
    'glycerides',
  ]);
});

test('a hanging hyphen does not split a name', () => {
  const { ingredients } = parseLabel('Flour, mono - and diglycerides, salt');

  expect(ingredients.map(({ name }) => name)).toEqual(['Flour', 'mono - and diglycerides', 'salt']);
});

test('footnotes and their marks are not ingredients', () => {
  expect(parseLabel('Oats*, butter¹, salt (1). *Organic. ¹Fair trade.')).toMatchObject({
    ingredients: [{ name: 'Oats' }, { name: 'butter', key: 'dairy' }, { name: 'salt' }],
    unrecognizedNames: [],
  });
});

test('a marketing claim does not remove an ingredient', () => {
  const text = 'Chicken raised without antibiotics, sea salt, stuffed in a natural pork casing';

  expect(listFindingKeys(text)).toEqual(['pork']);
});

test('a claim that an ingredient contradicts is reported, and lowers nothing', () => {
  const text = 'Non-dairy creamer (corn syrup solids, sodium caseinate). Vegan.';

  expect(rateLabel(text)).toBe('caution');
  expect(parseLabel(text).claimConflicts).toMatchObject([
    { name: 'Non-dairy', ingredientKeys: ['dairy'] },
    { name: 'Vegan', ingredientKeys: ['dairy'] },
  ]);
});

test('a sub-list overrides the usual recipe', () => {
  expect(rateLabel('Sausage (chicken, water, salt, sage)', 4)).toBe('safe');
});

test('a nutrition panel before the list is not read as ingredients', () => {
  const text =
    'Nutrition Facts Serving size 1 cup With 1/2 cup skim milk 150. INGREDIENTS: Corn, sugar, salt.';

  expect(parseLabel(text)).toMatchObject({
    ingredients: [{ name: 'Corn' }, { name: 'sugar' }, { name: 'salt' }],
    unrecognizedNames: [],
    completeness: 'complete',
  });
});

test('a record that ends mid-list is cut off', () => {
  expect(parseLabel('Sugar, corn syrup, filling (water, modified corn starch, gel')).toMatchObject({
    isCutOff: true,
    completeness: 'partial',
  });
});
