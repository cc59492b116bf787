import {
  buildExposure,
  buildMeal,
  buildReaction,
  buildRecords,
  CURRENT_DATE,
} from '../../test/insight-builders.ts';
import { findPrecedingEntries, getDayInterval } from '../log/index.ts';
import { createTrends, describeOutcomes } from './index.ts';

function getTrends(records, dayCount = 30) {
  return createTrends(buildRecords(records), getDayInterval(CURRENT_DATE, dayCount), CURRENT_DATE);
}

function buildLunches(days, ingredientKeys) {
  return days.map((day) => buildMeal(`2027-01-0${day}T12:00`, ingredientKeys));
}

function buildEveningReactions(days, fields) {
  return days.map((day) => buildReaction(`2027-01-0${day}T17:00`, fields));
}

describe('ingredients', () => {
  test('an ingredient counts the meals that a reaction followed', () => {
    const trends = getTrends({
      meals: buildLunches([1, 2, 3, 4, 5, 6], ['dairy']),
      reactions: buildEveningReactions([1, 2, 3, 4]),
    });

    expect(describeOutcomes(trends.ingredients[0].outcomes)).toBe('followed by a reaction 4 of 6 times');
  });

  test('an ingredient in two meals is named and not counted', () => {
    const trends = getTrends({
      meals: buildLunches([1, 2], ['beef']),
      reactions: buildEveningReactions([1, 2]),
    });

    expect(trends).toMatchObject({ ingredients: [], uncountedIngredients: [{ key: 'beef' }] });
  });

  test('an ingredient in two items of a meal counts once', () => {
    const meals = buildLunches([1, 2, 3], ['dairy']).map((meal) => ({
      ...meal,
      items: [...meal.items, ...meal.items],
    }));

    expect(getTrends({ meals }).ingredients[0].outcomes).toHaveLength(3);
  });

  test('the ingredient with the higher share comes first', () => {
    const trends = getTrends({
      meals: [...buildLunches([4, 5, 6, 7], ['dairy']), ...buildLunches([1, 2, 3], ['gelatin'])],
      reactions: buildEveningReactions([1, 4]),
    });

    expect(trends.ingredients.map(({ ingredient }) => ingredient.key)).toEqual(['gelatin', 'dairy']);
  });

  test.each(['unlisted-compound', 'key-of-a-newer-version'])('%s is not counted', (key) => {
    expect(getTrends({ meals: buildLunches([1, 2, 3], [key]) }).ingredients).toEqual([]);
  });
});

describe('links between entries', () => {
  test.each([
    ['2027-01-05T11:59', 0],
    ['2027-01-05T12:00', 1],
    ['2027-01-06T00:00', 1],
    ['2027-01-06T00:01', 0],
  ])('a noon meal and a reaction at %s have %d links, as on the reaction screen', (onset, expectedCount) => {
    const records = buildRecords({ meals: buildLunches([5]), reactions: [buildReaction(onset)] });

    expect(getTrends(records).outcomes[0].followingReactions).toHaveLength(expectedCount);
    expect(findPrecedingEntries(records, Date.parse(onset))).toHaveLength(expectedCount);
  });

  test('a meal of the last 12 hours does not count as free of a reaction', () => {
    expect(getTrends({ meals: [buildMeal('2027-01-10T12:00')] }).outcomes).toEqual([]);
  });

  test('a reaction on the first day lists the dinner of the day before', () => {
    const trends = getTrends(
      { meals: [buildMeal('2027-01-09T21:00')], reactions: [buildReaction('2027-01-10T02:00')] },
      1,
    );

    expect(trends.reactions[0].precedingEntries).toHaveLength(1);
  });

  test('a dinner on the last day counts the reaction of the day after', () => {
    const records = buildRecords({
      meals: [buildMeal('2027-01-05T21:00')],
      reactions: [buildReaction('2027-01-06T02:00')],
    });

    const trends = createTrends(records, getDayInterval(new Date('2027-01-05T12:00'), 1), CURRENT_DATE);

    expect(trends.outcomes[0].followingReactions).toHaveLength(1);
  });
});

describe('reactions', () => {
  test('two reactions give no delay or cofactor count', () => {
    expect(getTrends({ reactions: buildEveningReactions([1, 2]) })).toMatchObject({
      delays: null,
      cofactors: null,
    });
  });

  test('the delay runs from the last meal, and not from an exposure', () => {
    const { delays } = getTrends({
      meals: [buildMeal('2027-01-01T08:00'), ...buildLunches([1, 2])],
      exposures: [buildExposure('2027-01-01T16:30'), buildExposure('2027-01-03T16:30')],
      reactions: buildEveningReactions([1, 2, 3]),
    });

    expect(delays.filter(({ reactions }) => reactions.length > 0)).toMatchObject([
      { label: '4 to 6 hours', reactions: { length: 2 } },
      { label: 'No meal logged', reactions: { length: 1 } },
    ]);
  });

  test('cofactors are listed most frequent first', () => {
    const { cofactors } = getTrends({
      reactions: [
        ...buildEveningReactions([1], { cofactors: ['alcohol', 'nsaid'] }),
        ...buildEveningReactions([2, 3], { cofactors: ['nsaid'] }),
      ],
    });

    expect(cofactors.map(({ cofactor, reactions }) => [cofactor, reactions.length])).toEqual([
      ['nsaid', 3],
      ['alcohol', 1],
    ]);
  });

  test('a week starts at local midnight on Sunday after a daylight saving change', () => {
    const { weeks } = getTrends(
      { reactions: [buildReaction('2026-11-07T23:59'), buildReaction('2026-11-08T00:00')] },
      90,
    );

    expect(weeks.map(({ reactions }) => reactions.length).slice(2, 6)).toEqual([0, 1, 1, 0]);
  });

  test('a week without entries differs from a week without reactions', () => {
    const { weeks } = getTrends({ meals: buildLunches([5]) }, 14);

    expect(weeks.map(({ hasEntries }) => hasEntries)).toEqual([false, true, false]);
  });
});
