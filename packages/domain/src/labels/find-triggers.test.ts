import { findTriggers } from '../index.ts';

test.each([
  ['Smokehouse Bacon Deluxe', ['pork']],
  ['Chicken Fried Steak', ['beef']],
  ['Chicken Bacon Club', ['pork']],
  ['Goat Cheese', ['dairy']],
  ['Corn Dog', ['unstated-meat']],
  ['Apple Butter BBQ Ribs', ['unstated-meat']],
  ['turkey and swiss', ['dairy']],
])('"%s" mentions %j', (text, expectedKeys) => {
  expect(findTriggers(text).map(({ key }) => key)).toEqual(expectedKeys);
});

test.each([
  'Turkey Bacon',
  'Veggie Burger',
  'Plant-Based Sausage',
  'Hamburger Bun',
  'Steak Fries',
  'Oat Milk',
  'Graham Crumbs',
  'Side Broccoli No Butter',
  'Original Flavor',
  'Mild Buffalo Tenders',
])('"%s" mentions no trigger', (text) => {
  expect(findTriggers(text)).toEqual([]);
});

test('a trigger has the range of its own words', () => {
  expect(findTriggers('Zesty Ham Stack')).toEqual([
    { key: 'pork', name: 'Ham', range: { start: 6, end: 9 } },
  ]);
});
