import { millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit';

import { findIngredient, isTrigger } from '../ingredients/reference.ts';
import type { Ingredient } from '../ingredients/types.ts';
import { getLogEntries, type LogEntry, type LogRecords } from '../log/entries.ts';
import { isTimeInInterval, type TimeInterval } from '../log/history.ts';
import { LOOKBACK_HOURS } from '../log/preceding-entries.ts';
import type { Meal } from '../log/types.ts';
import { formatCount } from '../text/format-count.ts';

const LOOKBACK_MS = LOOKBACK_HOURS * millisecondsInHour;

export type MealEntry = Extract<LogEntry, { kind: 'meal' }>;
export type ReactionEntry = Extract<LogEntry, { kind: 'reaction' }>;

/** `precedingEntries` holds the meals and exposures of the lookback period, newest first. */
export type ReactionContext = { entry: ReactionEntry; precedingEntries: LogEntry[] };
export type MealOutcome = { entry: MealEntry; followingReactions: ReactionEntry[] };

export type LinkedLog = {
  entries: LogEntry[];
  reactions: ReactionContext[];
  /** Omits a meal without a reaction while its lookback period is still running. */
  outcomes: MealOutcome[];
};

export type IngredientOutcomes = { ingredient: Ingredient; outcomes: MealOutcome[] };

/** Links the entries of `interval` by time, newest first. A link can reach an entry outside `interval`. */
export function linkLogEntries(records: LogRecords, interval: TimeInterval, currentDate: Date): LinkedLog {
  const nearbyEntries = getLogEntries(records, {
    startTime: interval.startTime - LOOKBACK_MS,
    endTime: interval.endTime + LOOKBACK_MS,
  });
  const nearbyReactions = linkPrecedingEntries(nearbyEntries);
  const reactionsByEntry = indexFollowingReactions(nearbyReactions);

  const entries = nearbyEntries.filter(({ time }) => isTimeInInterval(time, interval));
  const reactions = nearbyReactions.filter(({ entry }) => isTimeInInterval(entry.time, interval));
  const outcomes = entries
    .filter((entry) => entry.kind === 'meal')
    .map((entry) => ({ entry, followingReactions: reactionsByEntry.get(entry) ?? [] }))
    .filter((outcome) => hasReaction(outcome) || outcome.entry.time + LOOKBACK_MS <= currentDate.getTime());
  return { entries, reactions, outcomes };
}

/** `entries` is sorted newest first, so one window slides over it. */
function linkPrecedingEntries(entries: LogEntry[]): ReactionContext[] {
  const otherEntries = entries.filter(({ kind }) => kind !== 'reaction');
  const getTime = (index: number): number => otherEntries[index]?.time ?? -Infinity;
  let startIndex = 0;
  let endIndex = 0;
  return entries
    .filter((entry) => entry.kind === 'reaction')
    .map((entry) => {
      while (getTime(startIndex) > entry.time) startIndex += 1;
      while (getTime(endIndex) >= entry.time - LOOKBACK_MS) endIndex += 1;
      return { entry, precedingEntries: otherEntries.slice(startIndex, endIndex) };
    });
}

function indexFollowingReactions(reactions: ReactionContext[]): Map<LogEntry, ReactionEntry[]> {
  const reactionsByEntry = new Map<LogEntry, ReactionEntry[]>();
  for (const { entry, precedingEntries } of reactions) {
    for (const preceding of precedingEntries)
      reactionsByEntry.set(preceding, [...(reactionsByEntry.get(preceding) ?? []), entry]);
  }
  return reactionsByEntry;
}

export function hasReaction({ followingReactions }: MealOutcome): boolean {
  return followingReactions.length > 0;
}

export function countReactionOutcomes(outcomes: MealOutcome[]): number {
  return outcomes.filter(hasReaction).length;
}

/** "followed by a reaction 4 of 6 times". */
export function describeOutcomes(outcomes: MealOutcome[]): string {
  return `followed by a reaction ${countReactionOutcomes(outcomes)} of ${formatCount(outcomes.length, 'time')}`;
}

export function getTriggers({ items }: Pick<Meal, 'items'>): Ingredient[] {
  return uniq(items.flatMap(({ ingredientKeys }) => ingredientKeys))
    .flatMap((key) => findIngredient(key) ?? [])
    .filter(isTrigger);
}

/** Sorted by the share of meals that a reaction followed, then by the number of meals. */
export function groupOutcomesByIngredient(outcomes: MealOutcome[]): IngredientOutcomes[] {
  const groupsByKey = new Map<string, IngredientOutcomes>();
  for (const outcome of outcomes) {
    for (const ingredient of getTriggers(outcome.entry.record)) {
      const group = groupsByKey.get(ingredient.key) ?? { ingredient, outcomes: [] };
      group.outcomes.push(outcome);
      groupsByKey.set(ingredient.key, group);
    }
  }
  return [...groupsByKey.values()].sort(
    (left, right) =>
      getReactionShare(right.outcomes) - getReactionShare(left.outcomes) ||
      right.outcomes.length - left.outcomes.length,
  );
}

/** From 0 to 1; 0 when `outcomes` is empty. */
export function getReactionShare(outcomes: MealOutcome[]): number {
  return countReactionOutcomes(outcomes) / Math.max(outcomes.length, 1);
}
