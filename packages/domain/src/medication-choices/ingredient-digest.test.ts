import * as fc from 'fast-check';

import { INGREDIENTS } from '../ingredients/index.ts';
import { rateIngredients } from '../rating/index.ts';
import { createDigest, rateDigest } from './ingredient-digest.ts';

const keyArbitrary = fc.constantFrom('key-of-a-newer-version', ...INGREDIENTS.map(({ key }) => key));

const listArbitrary = fc.record({
  ingredients: fc.array(
    fc.record({
      key: keyArbitrary,
      name: fc.string(),
      exposure: fc.constantFrom(undefined, 'swallowed', 'injected', 'mucosal', 'skin'),
    }),
    { maxLength: 4 },
  ),
  unrecognizedNames: fc.array(fc.record({ name: fc.string() }), { maxLength: 1 }),
  completeness: fc.constantFrom('complete', 'partial', 'none'),
});

const profileArbitrary = fc.record({
  sensitivityLevel: fc.constantFrom(1, 2, 3, 4),
  tolerances: fc.array(
    fc.record({ ingredientKey: keyArbitrary, status: fc.constantFrom('tolerated', 'reacts') }),
  ),
});

test('a digest has the bucket of its full list for every profile', async () => {
  await fc.assert(
    fc.property(listArbitrary, profileArbitrary, (list, profile) => {
      expect(rateDigest(createDigest(list), profile).bucket).toBe(rateIngredients(list, profile).bucket);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
