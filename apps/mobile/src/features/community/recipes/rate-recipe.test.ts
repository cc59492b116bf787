import { rateRecipe } from './rate-recipe.ts';

const profile = { sensitivityLevel: 2, tolerances: [] };

test.each([
  ['amounts and containers are ignored', ['1 can (14 oz) coconut milk', '½ tsp salt'], 'Stir.', 'safe'],
  ['a claim does not cover the next line', ['vegan', 'bacon'], 'Stir.', 'avoid'],
  ['a trigger in a step counts', ['2 potatoes'], 'Fry them in lard.', 'avoid'],
  ['an unrecognized ingredient is not safe', ['rice', '1 cup zorblat'], 'Stir.', 'unknown'],
  ['a line without an ingredient is not safe', ['rice', '2 cans'], 'Stir.', 'unknown'],
])('%s', (_name, ingredients, step, expectedBucket) => {
  expect(rateRecipe({ title: 'Dinner', ingredients, steps: [step] }, profile).bucket).toBe(expectedBucket);
});
