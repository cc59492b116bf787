import {
  describeOutcomes,
  formatCount,
  formatDayInterval,
  getReactionShare,
  hasReaction,
  type LogEntry,
  type MealOutcome,
  type ReactionContext,
  type Trends,
} from '@alpha-gal/domain';
import { partition, uniq, upperFirst } from 'es-toolkit';

import { COFACTOR_LABELS } from '../../log/index.ts';

export type EntryGroup = { label: string; entries: LogEntry[] };

/** A count on the trends screen, with the entries behind it. */
export type TrendCount = {
  /** Identifies the count in the route of its entries. */
  id: string;
  title: string;
  description: string;
  /** From 0 to 1. */
  share: number;
  /** Each is newest first, and none is empty. */
  groups: EntryGroup[];
};

export type TrendCounts = Record<'weeks' | 'ingredients' | 'delays' | 'cofactors', TrendCount[]>;

export function createTrendCounts(trends: Trends): TrendCounts {
  const totalCount = trends.reactions.length;
  const ingredientCounts = trends.ingredients.map(({ ingredient, outcomes }) =>
    createMealCount(`ingredient-${ingredient.key}`, ingredient.name, outcomes),
  );
  return {
    weeks: trends.weeks
      .filter(({ reactions }) => reactions.length > 0)
      .reverse()
      .map(({ interval, reactions }) => ({
        ...createReactionCount(
          `week-${interval.startTime}`,
          formatDayInterval(interval),
          reactions,
          totalCount,
        ),
        description: formatCount(reactions.length, 'reaction'),
      })),
    ingredients:
      ingredientCounts.length > 0
        ? [...ingredientCounts, createMealCount('all-meals', 'All meals, for comparison', trends.outcomes)]
        : [],
    delays: (trends.delays ?? []).map(({ label, reactions }, index) =>
      createReactionCount(`delay-${index}`, label, reactions, totalCount),
    ),
    cofactors: (trends.cofactors ?? []).map(({ cofactor, reactions }) =>
      createReactionCount(`cofactor-${cofactor}`, COFACTOR_LABELS[cofactor], reactions, totalCount),
    ),
  };
}

function createReactionCount(
  id: string,
  title: string,
  reactions: ReactionContext[],
  totalCount: number,
): TrendCount {
  return {
    id,
    title,
    description: `${reactions.length} of ${formatCount(totalCount, 'reaction')}`,
    share: reactions.length / totalCount,
    groups:
      reactions.length > 0 ? [{ label: 'Reactions', entries: reactions.map(({ entry }) => entry) }] : [],
  };
}

function createMealCount(id: string, title: string, outcomes: MealOutcome[]): TrendCount {
  const [followedOutcomes, otherOutcomes] = partition(outcomes, hasReaction);
  const mealsAndReactions = uniq(
    followedOutcomes.flatMap(({ entry, followingReactions }) => [...followingReactions, entry]),
  ).sort((left, right) => right.time - left.time);
  return {
    id,
    title,
    description: upperFirst(describeOutcomes(outcomes)),
    share: getReactionShare(outcomes),
    groups: [
      { label: `Reaction (${followedOutcomes.length})`, entries: mealsAndReactions },
      { label: `No reaction (${otherOutcomes.length})`, entries: otherOutcomes.map(({ entry }) => entry) },
    ].filter(({ entries }) => entries.length > 0),
  };
}
