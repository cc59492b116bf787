import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { buildProfile } from '../../test/builders.ts';
import {
  buildExposure,
  buildMeal,
  buildReaction,
  buildRecords,
  CURRENT_DATE,
} from '../../test/insight-builders.ts';
import { INGREDIENTS } from '../ingredients/index.ts';
import { proposeCalibration } from './index.ts';

const OLD_DATE = subDays(CURRENT_DATE, 200);

function buildOldMeals(count, key) {
  return range(count).map((index) => buildMeal(subDays(OLD_DATE, index), [key]));
}

function buildFollowingReactions(meals) {
  return meals.map(({ eatenAt }) => buildReaction(addHours(eatenAt, 4)));
}

function runCalibration({ profile, records, ...overrides }) {
  return proposeCalibration({
    answers: {},
    mayHaveTickBite: false,
    mayHaveHadAnaphylaxis: false,
    currentDate: CURRENT_DATE,
    profile: buildProfile(profile),
    records: buildRecords(records),
    ...overrides,
  });
}

function getChanges(options) {
  return runCalibration(options).proposals.map(({ change }) =>
    change.kind === 'level' ? change.level : [change.ingredient.key, change.status],
  );
}

describe('stricter proposals', () => {
  test('unsure answers and an empty log propose nothing', () => {
    expect(runCalibration({ answers: { dairy: 'unsure' } })).toEqual({ proposals: [], remarks: [] });
  });

  test('symptoms from dairy propose level 2 and a recorded reaction', () => {
    expect(getChanges({ profile: { level: 1 }, answers: { dairy: 'reacts' } })).toEqual([
      2,
      ['dairy', 'reacts'],
    ]);
  });

  test('a reaction that is already recorded is not proposed again', () => {
    expect(getChanges({ profile: { reacts: ['dairy'] }, answers: { dairy: 'reacts' } })).toEqual([]);
  });

  test('the highest topic that the user avoids sets the level', () => {
    expect(getChanges({ answers: { additives: 'reacts', traces: 'avoids' } })).toEqual([4]);
  });

  test('the log raises the level against the answer, and gives its count', () => {
    const meals = buildOldMeals(4, 'carrageenan');
    const records = { meals, reactions: buildFollowingReactions(meals.slice(1)) };

    expect(runCalibration({ records, answers: { additives: 'tolerates' } }).proposals).toEqual([
      {
        change: { kind: 'level', level: 3 },
        isLowering: false,
        reason: expect.stringContaining('3 of 4 times'),
      },
    ]);
  });

  test('two meals in the log raise nothing', () => {
    const meals = buildOldMeals(2, 'carrageenan');

    expect(getChanges({ records: { meals, reactions: buildFollowingReactions(meals) } })).toEqual([]);
  });

  test.each(['dairy', 'dairy-trace'])('reactions after %s remove a dairy tolerance', (key) => {
    const meals = buildOldMeals(3, key);
    const records = { meals, reactions: buildFollowingReactions(meals) };

    expect(getChanges({ records, profile: { level: 4, tolerated: ['dairy'] } })).toEqual([['dairy', null]]);
  });
});

describe('lowering', () => {
  const meals = buildOldMeals(5, 'dairy');
  const supportedCase = { answers: { dairy: 'tolerates' }, records: { meals } };

  test('the answer and five meals without symptoms propose a tolerance', () => {
    expect(getChanges(supportedCase)).toEqual([['dairy', 'tolerated']]);
  });

  test('the log alone proposes no tolerance', () => {
    expect(getChanges({ records: { meals } })).toEqual([]);
  });

  test.each([
    ['four meals', { records: { meals: meals.slice(1) } }, /doesn’t say enough/],
    [
      'a reaction after one meal',
      { records: { meals, reactions: buildFollowingReactions([meals[0]]) } },
      /symptoms followed/,
    ],
    [
      'a symptom note',
      { records: { meals: [...meals, buildMeal(CURRENT_DATE, ['dairy'], { symptomNote: 'Itchy' })] } },
      /symptoms followed/,
    ],
    ['a recorded reaction in the group', { profile: { reacts: ['lactose'] } }, /records a reaction/],
    ['a history of anaphylaxis', { mayHaveHadAnaphylaxis: true }, /anaphylaxis/],
    [
      'an epinephrine dose years ago',
      { records: { meals, reactions: [buildReaction('2020-01-01', { treatments: ['epinephrine'] })] } },
      /anaphylaxis/,
    ],
    [
      'a recent reaction',
      { records: { meals, reactions: [buildReaction(subDays(CURRENT_DATE, 89))] } },
      /last 90 days/,
    ],
    ['a reported tick bite', { mayHaveTickBite: true }, /tick bite/],
    [
      'a logged tick bite',
      { records: { meals, exposures: [buildExposure(CURRENT_DATE, { kind: 'tick-bite' })] } },
      /tick bite/,
    ],
  ])('with %s, a remark replaces the tolerance', (_name, overrides, expectedRemark) => {
    expect(runCalibration({ ...supportedCase, ...overrides })).toEqual({
      proposals: [],
      remarks: [expect.stringMatching(expectedRemark)],
    });
  });

  test('the level drops by one step', () => {
    expect(
      getChanges({ profile: { level: 4 }, answers: { additives: 'tolerates', traces: 'tolerates' } }),
    ).toEqual([3]);
  });

  test('a recorded reaction to a trace ingredient keeps level 4', () => {
    expect(
      getChanges({ profile: { level: 4, reacts: ['stearate'] }, answers: { traces: 'tolerates' } }),
    ).toEqual([]);
  });
});

describe('any input', async () => {
  const keyArbitrary = fc.oneof(
    fc.constantFrom('dairy', 'gelatin'),
    fc.constantFrom(...INGREDIENTS.map(({ key }) => key)),
  );
  const answerArbitrary = fc.constantFrom(
    'reacts',
    'avoids',
    'tolerates',
    'tolerates',
    'tolerates',
    'unsure',
  );
  const inputs = await fc.sample(
    fc.record({
      answers: fc.record({
        dairy: answerArbitrary,
        gelatin: answerArbitrary,
        additives: answerArbitrary,
        traces: answerArbitrary,
      }),
      profile: fc.record({
        level: fc.constantFrom(1, 2, 3, 4),
        tolerated: fc.array(keyArbitrary, { maxLength: 1 }),
      }),
      records: fc.tuple(keyArbitrary, fc.nat(8), fc.nat(2)).map(([key, mealCount, reactionCount]) => {
        const meals = buildOldMeals(mealCount, key);
        return { meals, reactions: buildFollowingReactions(meals.slice(0, reactionCount)) };
      }),
    }),
    { seed: 1, numRuns: 600 },
  );
  const calibrations = inputs.map(runCalibration);
  const proposals = calibrations.flatMap((calibration) => calibration.proposals);

  test('only swallowed dairy and gelatin are ever proposed as tolerated', () => {
    const keys = proposals
      .filter(({ change }) => change.status === 'tolerated')
      .map(({ change }) => change.ingredient.key);

    expect(new Set(keys)).toEqual(new Set(['dairy', 'gelatin']));
  });

  test('level 1 is never proposed', () => {
    expect(new Set(proposals.flatMap(({ change }) => change.level ?? []))).toEqual(new Set([2, 3, 4]));
  });

  test('a review never mixes stricter and more lenient proposals', () => {
    for (const calibration of calibrations)
      expect(new Set(calibration.proposals.map(({ isLowering }) => isLowering)).size).toBeLessThan(2);
  });
});
