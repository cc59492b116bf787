import * as fc from 'fast-check';

import { buildProfile } from '../../test/builders.ts';
import { INGREDIENTS } from '../ingredients/index.ts';
import { compareBuckets, describeRating, rateIngredients } from './index.ts';

function buildList(keys, { completeness = 'complete', exposure, unrecognizedNames = [] } = {}) {
  return {
    ingredients: keys.map((key) => ({ name: key, key, exposure })),
    unrecognizedNames: unrecognizedNames.map((name) => ({ name })),
    completeness,
  };
}

function getBucket(list, profileOptions) {
  return rateIngredients(list, buildProfile(profileOptions)).bucket;
}

describe('an incomplete list', () => {
  test('no ingredient information is unknown, whatever the tolerances', () => {
    expect(getBucket(buildList([], { completeness: 'none' }), { tolerated: ['gelatin'] })).toBe('unknown');
  });

  test('an empty list that claims to be complete is unknown', () => {
    expect(getBucket(buildList([]))).toBe('unknown');
  });

  test('a partial list of harmless ingredients is unknown', () => {
    expect(getBucket(buildList(['plant'], { completeness: 'partial' }))).toBe('unknown');
  });

  test('a partial list still flags its triggers', () => {
    expect(getBucket(buildList(['pork'], { completeness: 'partial' }))).toBe('avoid');
  });

  test('an unrecognized name prevents safe', () => {
    expect(getBucket(buildList(['plant'], { unrecognizedNames: ['xqzlorp'] }))).toBe('unknown');
  });

  test('a key from a newer server prevents safe', () => {
    expect(getBucket(buildList(['plant', 'future-key']))).toBe('unknown');
  });

  test('caution outranks unknown', () => {
    expect(getBucket(buildList(['dairy'], { unrecognizedNames: ['xqzlorp'] }))).toBe('caution');
  });
});

describe('levels', () => {
  test('findings of one bucket are listed from the lowest level up', () => {
    const { findings } = rateIngredients(buildList(['glycerin', 'gelatin']), buildProfile({ level: 4 }));

    expect(findings.map(({ key }) => key)).toEqual(['gelatin', 'glycerin']);
  });

  test.each([
    ['dairy', 2],
    ['gelatin', 2],
    ['carrageenan', 3],
    ['stearate', 4],
  ])('%s is flagged from level %i', (key, level) => {
    const buckets = [level - 1, level].map((testedLevel) =>
      getBucket(buildList([key]), { level: testedLevel }),
    );

    expect(buckets).toEqual(['safe', 'caution']);
  });

  test('a likely ingredient is avoid at level 1', () => {
    expect(getBucket(buildList(['beef']), { level: 1 })).toBe('avoid');
  });

  test('tallow on intact skin is flagged from level 3', () => {
    const list = buildList(['mammal-fat'], { exposure: 'skin' });

    expect([2, 3].map((level) => getBucket(list, { level }))).toEqual(['safe', 'caution']);
  });
});

describe('a tolerance', () => {
  test('lowers its ingredient in a complete list', () => {
    expect(getBucket(buildList(['gelatin']), { level: 3, tolerated: ['gelatin'] })).toBe('safe');
  });

  test('does not lower its ingredient in a partial list', () => {
    expect(getBucket(buildList(['gelatin'], { completeness: 'partial' }), { tolerated: ['gelatin'] })).toBe(
      'caution',
    );
  });

  test('of dairy covers lactose in a tablet', () => {
    expect(getBucket(buildList(['lactose']), { level: 4, tolerated: ['dairy'] })).toBe('safe');
  });

  test('of lactose does not cover dairy', () => {
    expect(getBucket(buildList(['dairy']), { tolerated: ['lactose'] })).toBe('caution');
  });

  test('does not cover an injection', () => {
    expect(
      getBucket(buildList(['lactose'], { exposure: 'injected' }), { level: 4, tolerated: ['dairy'] }),
    ).toBe('caution');
  });

  test.each([
    ['gelatin-injected', 'avoid'],
    ['pork', 'avoid'],
    ['unstated-meat', 'caution'],
    ['unlisted-compound', 'unknown'],
  ])('never lowers %s', (key, expectedBucket) => {
    expect(getBucket(buildList([key]), { tolerated: [key, 'gelatin', 'mammal-meat'] })).toBe(expectedBucket);
  });
});

describe('a recorded reaction', () => {
  test('is avoid below the ingredient’s level', () => {
    expect(getBucket(buildList(['carrageenan']), { level: 1, reacts: ['carrageenan'] })).toBe('avoid');
  });

  test('to dairy covers lactose in a tablet', () => {
    expect(getBucket(buildList(['lactose']), { level: 1, reacts: ['dairy'] })).toBe('avoid');
  });

  test('covers every route', () => {
    expect(getBucket(buildList(['gelatin'], { exposure: 'skin' }), { level: 1, reacts: ['gelatin'] })).toBe(
      'avoid',
    );
  });

  test('wins over a tolerance in the same group', () => {
    expect(getBucket(buildList(['dairy']), { tolerated: ['dairy'], reacts: ['lactose'] })).toBe('avoid');
  });
});

describe('the sentences of a verdict', () => {
  function describeList(list) {
    return describeRating(rateIngredients(list, buildProfile({ level: 1 })));
  }

  test('a safe verdict counts the ingredients below the level', () => {
    expect(describeList(buildList(['dairy', 'stearate', 'plant']))).toEqual([
      'At your level. 2 ingredients may come from mammals.',
    ]);
  });

  test('level 4 findings alone add "Trace ingredients only"', () => {
    expect(describeList(buildList(['stearate']))).toContain('Trace ingredients only.');
  });

  test('a flagged partial list says that it is incomplete', () => {
    expect(describeList(buildList(['pork'], { completeness: 'partial' }))).toEqual([
      'The ingredient list is incomplete.',
    ]);
  });
});

describe('for any list and profile', () => {
  const PARAMETERS = { seed: 1, numRuns: 300 };
  const keyArbitrary = fc.constantFrom(...INGREDIENTS.map(({ key }) => key));
  const keysArbitrary = fc.array(keyArbitrary, { minLength: 1, maxLength: 4 });
  const profileArbitrary = fc.record({
    level: fc.constantFrom(1, 2, 3),
    tolerated: keysArbitrary,
    reacts: fc.array(keyArbitrary, { maxLength: 1 }),
  });

  test('raising the level never improves the verdict', async () => {
    await fc.assert(
      fc.property(keysArbitrary, profileArbitrary, (keys, profile) => {
        const raisedBucket = getBucket(buildList(keys), { ...profile, level: profile.level + 1 });
        expect(compareBuckets(raisedBucket, getBucket(buildList(keys), profile))).toBeLessThanOrEqual(0);
      }),
      PARAMETERS,
    );
  });

  test('a partial list is never safe', async () => {
    await fc.assert(
      fc.property(keysArbitrary, profileArbitrary, (keys, profile) => {
        expect(getBucket(buildList(keys, { completeness: 'partial' }), profile)).not.toBe('safe');
      }),
      PARAMETERS,
    );
  });
});
