import { rateLabel } from '../../test/labels.ts';

test.each([
  'Cured with water, salt, sugar',
  'Rubbed with: black pepper, salt',
  'Solution ingredients: water, salt',
  'Containing up to 12% of a solution of water and salt',
  'Water, salt, sodium nitrite',
  'Water, sea salt, turbinado sugar, celery powder',
  'Water, potassium lactate, salt, whey',
  'Contains up to 12% of a flavoring solution of water, salt',
  'Tenderized with papain',
  'Rub: salt, sugar, spices',
  'Ingredients: dry rub (salt, sugar, paprika)',
  'Water, salt, sugar, spices',
  'Water, seasoning (corn starch, salt, onion powder)',
  'Water, seasoning (sugar, spices), potassium lactate, pineapple juice',
])('"%s" implies meat of an unnamed animal', (text) => {
  expect(rateLabel(text, 1)).toBe('caution');
});

test.each([
  'Turkey, water, salt, sodium nitrite',
  'Cured cucumbers, sugar, vinegar',
  'Water, tomatoes, salt, celery powder',
  'Salt, sugar, spices, garlic',
  'Carbonated water, salt, sodium citrate',
  'Water, salt, carrots, leeks',
  'Mango and lime seasoning (spices, salt)',
])('"%s" implies no meat', (text) => {
  expect(rateLabel(text, 4)).toBe('safe');
});

test.each([
  'bacon (water, salt, sugar, soy protein)',
  'bacon (water, salt, hydrolyzed soy protein)',
  'ham (water, wheat starch, salt)',
  'ham (water, soy protein, salt, sodium nitrite)',
])('the sub-list of "%s" is a cure, and does not clear the pork', (item) => {
  expect(rateLabel(`Chicken, ${item}`)).toBe('avoid');
});

test('a cut of pork in the title counts', () => {
  expect(rateLabel('Smoked Boston Butt. Ingredients: salt, spices')).toBe('avoid');
});
