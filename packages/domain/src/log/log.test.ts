import * as fc from 'fast-check';

import { buildProfile } from '../../test/builders.ts';
import { parseLabel } from '../labels/index.ts';
import {
  addEpinephrineDose,
  aggregateSamples,
  countEntriesBefore,
  createMealItem,
  createReaction,
  createTimeline,
  findOngoingReaction,
  findPrecedingEntries,
  getCheckInDate,
  getDayInterval,
  getDistinctMeals,
  getHistoryInterval,
  getMealBucket,
  getValueAxis,
  isPossibleAnaphylaxis,
  limitCompleteness,
  repeatMealItem,
  splitAtGaps,
} from './index.ts';

const HOUR_MS = 3_600_000;

function buildMeal(time, buckets = ['unknown'], name = 'Soup') {
  const items = buckets.map((bucketShown) => ({ name, bucketShown, ingredientKeys: [] }));
  return { id: time, eatenAt: new Date(time).toISOString(), items };
}

function buildRecords(mealTimes) {
  return { meals: mealTimes.map((time) => buildMeal(time)), reactions: [], exposures: [] };
}

function getIds(entries) {
  return entries.map(({ record }) => record.id);
}

afterEach(() => vi.unstubAllEnvs());

describe('days', () => {
  test.each([
    ['America/New_York', '2027-03-14T12:00', 23],
    ['America/New_York', '2026-11-01T12:00', 25],
    ['Australia/Lord_Howe', '2026-10-04T12:00', 23.5],
    // This day has no midnight; it starts at 1 AM.
    ['America/Santiago', '2026-09-06T12:00', 23],
  ])('in %s, the day of %s lasts %d hours', (timeZone, time, expectedHours) => {
    vi.stubEnv('TZ', timeZone);

    const { startTime, endTime } = getDayInterval(new Date(time), 1);

    expect((endTime - startTime) / HOUR_MS).toBe(expectedHours);
  });

  test.each(['America/New_York', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'in %s, each day ends where the next begins',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const dates = fc.date({
        min: new Date('2026-01-01'),
        max: new Date('2028-01-01'),
        noInvalidDate: true,
      });

      await fc.assert(
        fc.property(dates, (date) => {
          const { endTime } = getDayInterval(date, 1);
          return getDayInterval(new Date(endTime), 1).startTime === endTime;
        }),
        { seed: 1, numRuns: 1000 },
      );
    },
  );

  test('a day includes its first instant and not the next midnight', () => {
    const records = buildRecords(['2027-01-09T23:59:59', '2027-01-10T00:00', '2027-01-11T00:00']);

    expect(getIds(createTimeline(records, new Date('2027-01-10T12:00'), 1).entries)).toEqual([
      '2027-01-10T00:00',
    ]);
  });

  test.each([
    ['America/Los_Angeles', 9],
    ['Asia/Tokyo', 10],
  ])('in %s, a meal at 03:00 UTC on January 10 falls on day %d', (timeZone, expectedDay) => {
    vi.stubEnv('TZ', timeZone);

    const { days } = createTimeline(buildRecords(['2027-01-10T03:00Z']), new Date('2027-01-12T00:00Z'), 7);

    expect(new Date(days[0].startTime).getDate()).toBe(expectedDay);
  });

  test('both 1:30s of the night that the clocks go back fall on one day, newest first', () => {
    const records = buildRecords(['2026-11-01T01:30-04:00', '2026-11-01T01:30-05:00', '2026-10-31T23:30']);

    const { days } = createTimeline(records, new Date('2026-11-02T12:00'), 7);

    expect(days.map(({ entries }) => getIds(entries))).toEqual([
      ['2026-11-01T01:30-05:00', '2026-11-01T01:30-04:00'],
      ['2026-10-31T23:30'],
    ]);
  });

  test('the noon tick of a 23-hour day is 11 hours after its start', () => {
    const { ticks, interval } = createTimeline(buildRecords([]), new Date('2027-03-14T12:00'), 1);

    expect(ticks[2]).toEqual({ label: 'Noon', time: interval.startTime + 11 * HOUR_MS });
  });

  test('the free history is today and the 29 days before it', () => {
    const { startTime } = getHistoryInterval(new Date('2027-01-30T08:00'), false);

    expect(countEntriesBefore(buildRecords(['2026-12-31T23:59', '2027-01-01T00:00']), startTime)).toBe(1);
  });

  test('a reaction keeps its marker beside a meal at the same time', () => {
    const date = new Date('2027-01-10T12:00');
    const records = {
      ...buildRecords(['2027-01-10T12:00', '2027-01-10T12:01']),
      reactions: [createReaction('r', date)],
    };

    expect(createTimeline(records, date, 365).markers.map(({ kind }) => kind)).toEqual(['meal', 'reaction']);
  });
});

describe('the hours before a reaction', () => {
  const onsetTime = Date.parse('2027-01-10T02:00');

  test('reach back exactly 12 hours, across midnight', () => {
    const records = buildRecords([
      '2027-01-09T13:59',
      '2027-01-09T14:00',
      '2027-01-10T02:00',
      '2027-01-10T02:01',
    ]);

    const entries = findPrecedingEntries(records, onsetTime).map(({ entry }) => entry);

    expect(getIds(entries)).toEqual(['2027-01-10T02:00', '2027-01-09T14:00']);
  });

  test.each([
    ['2027-01-10T00:01', false],
    ['2027-01-10T00:00', true],
    ['2027-01-09T18:00', true],
    ['2027-01-09T17:59', false],
  ])('a meal at %s is emphasized: %s', (time, expected) => {
    expect(findPrecedingEntries(buildRecords([time]), onsetTime)[0].isTypicalDelay).toBe(expected);
  });

  test('are elapsed hours when the clocks go forward', () => {
    const [{ delayMs }] = findPrecedingEntries(
      buildRecords(['2027-03-13T22:00']),
      Date.parse('2027-03-14T04:00'),
    );

    expect(delayMs).toBe(5 * HOUR_MS);
  });
});

describe('reactions', () => {
  test.each([
    ['one severe symptom', ['throat-tightness'], null, true],
    ['mild symptoms in two body systems', ['itching', 'nausea'], 'mild', true],
    ['a reaction called severe', ['hives'], 'severe', true],
    ['mild symptoms in one body system', ['hives', 'itching'], 'moderate', false],
    ['no symptom', [], null, false],
  ])('possible anaphylaxis: %s', (_title, symptoms, severity, expected) => {
    expect(isPossibleAnaphylaxis({ symptoms, severity })).toBe(expected);
  });

  test('a reaction is ongoing while its last dose is recent', () => {
    const reaction = addEpinephrineDose(
      createReaction('r', new Date('2027-01-10T01:00')),
      new Date('2027-01-10T04:30'),
    );

    expect(findOngoingReaction([reaction], new Date('2027-01-10T06:00'))).toBe(reaction);
  });

  test("yesterday's reaction is not ongoing", () => {
    const reaction = createReaction('r', new Date('2027-01-09T06:00'));

    expect(findOngoingReaction([reaction], new Date('2027-01-10T06:00'))).toBeUndefined();
  });
});

describe('meals', () => {
  const profile = buildProfile({ level: 2 });
  const rateText = (text, isComplete, itemProfile = profile) =>
    createMealItem(text, limitCompleteness(parseLabel(text), isComplete), itemProfile);

  test.each([
    ['Rice', false, 'unknown'],
    ['Rice', true, 'safe'],
    ['Grandma’s casserole', true, 'unknown'],
    ['Bacon sandwich', false, 'avoid'],
    ['Cheeseburger', false, 'avoid'],
    ['Mac and cheese', false, 'caution'],
    ['Coffee with milk', true, 'caution'],
  ])('"%s", confirmed complete: %s, is %s', (text, isComplete, expectedBucket) => {
    expect(rateText(text, isComplete).bucketShown).toBe(expectedBucket);
  });

  test('an item keeps the keys of findings below the level', () => {
    const item = rateText('Gelatin', true, buildProfile({ level: 1 }));

    expect(item).toMatchObject({ bucketShown: 'safe', ingredientKeys: ['gelatin'] });
  });

  test('a meal takes the worst bucket of its items', () => {
    expect(getMealBucket(buildMeal('2027-01-10T12:00', ['safe', 'caution', 'unknown']))).toBe('caution');
  });

  test('a repeated Safe item becomes Caution at a stricter level', () => {
    const item = rateText('Gelatin', true, buildProfile({ level: 1 }));

    expect(repeatMealItem(item, profile).bucketShown).toBe('caution');
  });

  test('a repeated item does not improve at a more lenient level', () => {
    const item = rateText('Gelatin', true);

    expect(repeatMealItem(item, buildProfile({ level: 1 })).bucketShown).toBe('caution');
  });

  test('recent meals list a repeated meal once', () => {
    const meals = ['Soup', 'soup', 'Toast'].map((name) => buildMeal('2027-01-10T12:00', ['safe'], name));

    expect(getDistinctMeals(meals, 2)).toEqual([meals[0], meals[2]]);
  });

  test.each([
    ['avoid', '2027-01-10T12:00', new Date('2027-01-10T16:00')],
    ['safe', '2027-01-10T12:00', null],
    ['unknown', '2027-01-10T08:00', null],
  ])('at 1 PM, the check-in of a meal rated %s at %s is %s', (bucket, time, expected) => {
    expect(getCheckInDate(buildMeal(time, [bucket]), new Date('2027-01-10T13:00'))).toEqual(expected);
  });
});

describe('vitals', () => {
  const query = { ...getDayInterval(new Date('2026-11-03T12:00'), 4), step: { unit: 'day', count: 1 } };
  const aggregates = aggregateSamples(
    [
      ['2026-10-31T10:00', 50],
      ['2026-11-01T00:00', 60],
      ['2026-11-01T23:30', 80],
      ['2026-11-03T10:00', 95],
    ].map(([time, value]) => ({ time: Date.parse(time), value })),
    query,
  );

  test('a daily aggregate covers all 25 hours of its day', () => {
    expect(aggregates[1]).toMatchObject({ average: 70, min: 60, max: 80 });
  });

  test('a day without samples breaks the line, and is not a zero', () => {
    expect(splitAtGaps(aggregates).map((segment) => segment.map(({ average }) => average))).toEqual([
      [50, 70],
      [95],
    ]);
  });

  test('the axis of a constant value has a height', () => {
    expect(getValueAxis([{ average: 60 }])).toEqual({ min: 60, max: 80 });
  });
});
