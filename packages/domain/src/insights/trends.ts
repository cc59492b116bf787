import { addWeeks } from 'date-fns/addWeeks';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { millisecondsInHour } from 'date-fns/constants';
import { partition } from 'es-toolkit';

import type { Ingredient } from '../ingredients/types.ts';
import type { LogRecords } from '../log/entries.ts';
import { isTimeInInterval, type TimeInterval } from '../log/history.ts';
import { LOOKBACK_HOURS } from '../log/preceding-entries.ts';
import { type Cofactor, COFACTORS } from '../log/types.ts';
import {
  groupOutcomesByIngredient,
  type IngredientOutcomes,
  type LinkedLog,
  linkLogEntries,
  type ReactionContext,
} from './outcomes.ts';

/** The fewest meals for an ingredient's count, and the fewest reactions for a delay or cofactor count. */
export const MIN_SAMPLE_SIZE = 3;

/** Each `maxHours` is exclusive; the lookback period limits the last bin. */
const DELAY_BINS = [
  { label: 'Under 2 hours', maxHours: 2 },
  { label: '2 to 4 hours', maxHours: 4 },
  { label: '4 to 6 hours', maxHours: 6 },
  { label: '6 to 8 hours', maxHours: 8 },
  { label: `8 to ${LOOKBACK_HOURS} hours`, maxHours: Infinity },
];
const NO_MEAL_LABEL = 'No meal logged';

/** A week with no entry of any kind is missing data, and not a week without reactions. */
export type WeekCount = { interval: TimeInterval; hasEntries: boolean; reactions: ReactionContext[] };
export type DelayCount = { label: string; reactions: ReactionContext[] };
export type CofactorCount = { cofactor: Cofactor; reactions: ReactionContext[] };

export type Trends = LinkedLog & {
  weeks: WeekCount[];
  /** Null below `MIN_SAMPLE_SIZE`. */
  delays: DelayCount[] | null;
  /** Null below `MIN_SAMPLE_SIZE`. Most frequent first, without those that never occur. */
  cofactors: CofactorCount[] | null;
  ingredients: IngredientOutcomes[];
  /** Logged in fewer than `MIN_SAMPLE_SIZE` meals. */
  uncountedIngredients: Ingredient[];
};

export function createTrends(records: LogRecords, interval: TimeInterval, currentDate: Date): Trends {
  const log = linkLogEntries(records, interval, currentDate);
  const hasSample = log.reactions.length >= MIN_SAMPLE_SIZE;
  const [ingredients, rareIngredients] = partition(
    groupOutcomesByIngredient(log.outcomes),
    ({ outcomes }) => outcomes.length >= MIN_SAMPLE_SIZE,
  );
  return {
    ...log,
    weeks: countByWeek(log, interval),
    delays: hasSample ? countByDelay(log.reactions) : null,
    cofactors: hasSample ? countByCofactor(log.reactions) : null,
    ingredients,
    uncountedIngredients: rareIngredients.map(({ ingredient }) => ingredient),
  };
}

/** Local calendar weeks from Sunday, oldest first. The first and the last are clipped to the interval. */
function countByWeek({ entries, reactions }: LinkedLog, { startTime, endTime }: TimeInterval): WeekCount[] {
  return eachWeekOfInterval({ start: startTime, end: endTime - 1 }).map((weekStart) => {
    const interval = {
      startTime: Math.max(weekStart.getTime(), startTime),
      endTime: Math.min(addWeeks(weekStart, 1).getTime(), endTime),
    };
    return {
      interval,
      hasEntries: entries.some(({ time }) => isTimeInInterval(time, interval)),
      reactions: reactions.filter(({ entry }) => isTimeInInterval(entry.time, interval)),
    };
  });
}

function countByDelay(reactions: ReactionContext[]): DelayCount[] {
  return [...DELAY_BINS.map(({ label }) => label), NO_MEAL_LABEL].map((label) => ({
    label,
    reactions: reactions.filter((reaction) => getDelayLabel(reaction) === label),
  }));
}

function getDelayLabel({ entry, precedingEntries }: ReactionContext): string | undefined {
  const lastMeal = precedingEntries.find(({ kind }) => kind === 'meal');
  if (!lastMeal) return NO_MEAL_LABEL;
  const delayHours = (entry.time - lastMeal.time) / millisecondsInHour;
  return DELAY_BINS.find(({ maxHours }) => delayHours < maxHours)?.label;
}

function countByCofactor(reactions: ReactionContext[]): CofactorCount[] {
  return COFACTORS.map((cofactor) => ({
    cofactor,
    reactions: reactions.filter(({ entry }) => entry.record.cofactors.includes(cofactor)),
  }))
    .filter((count) => count.reactions.length > 0)
    .sort((left, right) => right.reactions.length - left.reactions.length);
}
