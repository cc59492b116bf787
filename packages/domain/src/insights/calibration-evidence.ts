import { findIngredient } from '../ingredients/reference.ts';
import type { Ingredient, SensitivityLevel } from '../ingredients/types.ts';
import type { LogEntry, LogRecords } from '../log/entries.ts';
import { getDayInterval, PREMIUM_HISTORY_DAYS } from '../log/history.ts';
import { isSevereReaction } from '../log/reactions.ts';
import type { SensitivityProfile } from '../rating/types.ts';
import {
  getTriggers,
  groupOutcomesByIngredient,
  hasReaction,
  type IngredientOutcomes,
  linkLogEntries,
} from './outcomes.ts';

/** A reaction or a tick bite within this many days blocks every lowering. */
export const RECENT_DAY_COUNT = 90;

export type CalibrationTopicKey = 'dairy' | 'gelatin' | 'additives' | 'traces';
export type CalibrationAnswer = 'reacts' | 'avoids' | 'tolerates' | 'unsure';

export type CalibrationTopic = {
  key: CalibrationTopicKey;
  /** Lower case, for use inside a sentence. */
  name: string;
  level: SensitivityLevel;
  /** Absent when the topic is a class, since an answer then identifies no ingredient. */
  ingredientKey?: string;
};

export const CALIBRATION_TOPICS: CalibrationTopic[] = [
  { key: 'dairy', name: 'dairy', level: 2, ingredientKey: 'dairy' },
  { key: 'gelatin', name: 'gelatin', level: 2, ingredientKey: 'gelatin' },
  { key: 'additives', name: 'hidden additives', level: 3 },
  { key: 'traces', name: 'trace ingredients', level: 4 },
];

export type CalibrationInput = {
  /** A missing answer counts as `unsure`. */
  answers: Partial<Record<CalibrationTopicKey, CalibrationAnswer>>;
  /** True for "not sure" too. */
  mayHaveTickBite: boolean;
  /** True for "not sure" too. */
  mayHaveHadAnaphylaxis: boolean;
  profile: SensitivityProfile;
  records: LogRecords;
  currentDate: Date;
};

export type CalibrationEvidence = {
  ingredients: IngredientOutcomes[];
  /** Each ingredient of a meal that a reaction followed or that has a symptom note. */
  ingredientsWithSymptoms: Ingredient[];
  /** Each ingredient that the profile records a reaction to. */
  recordedReactions: Ingredient[];
  /** Sentences for the user. Any one of them blocks every lowering. */
  loweringBlockers: string[];
};

export function collectEvidence(input: CalibrationInput): CalibrationEvidence {
  const { records, currentDate, profile } = input;
  const interval = getDayInterval(currentDate, PREMIUM_HISTORY_DAYS);
  const { entries, outcomes } = linkLogEntries(records, interval, currentDate);
  const mealsWithSymptoms = [
    ...outcomes.filter(hasReaction).map(({ entry }) => entry.record),
    ...records.meals.filter(({ symptomNote }) => symptomNote?.trim()),
  ];
  return {
    ingredients: groupOutcomesByIngredient(outcomes),
    ingredientsWithSymptoms: getTriggers({ items: mealsWithSymptoms.flatMap(({ items }) => items) }),
    recordedReactions: profile.tolerances
      .filter(({ status }) => status === 'reacts')
      .flatMap(({ ingredientKey }) => findIngredient(ingredientKey) ?? []),
    loweringBlockers: findLoweringBlockers(input, entries),
  };
}

function findLoweringBlockers(input: CalibrationInput, entries: LogEntry[]): string[] {
  const { startTime } = getDayInterval(input.currentDate, RECENT_DAY_COUNT);
  const recentEntries = entries.filter(({ time }) => time >= startTime);
  const hasSevereReaction = input.records.reactions.some(isSevereReaction);
  const hasLoggedTickBite = recentEntries.some(
    ({ kind, record }) => kind === 'exposure' && record.kind === 'tick-bite',
  );

  const blockers: string[] = [];
  if (input.mayHaveHadAnaphylaxis || hasSevereReaction)
    blockers.push('Your profile or your log shows that you may have had anaphylaxis.');
  if (recentEntries.some(({ kind }) => kind === 'reaction'))
    blockers.push(`You logged a reaction in the last ${RECENT_DAY_COUNT} days.`);
  if (input.mayHaveTickBite || hasLoggedTickBite)
    blockers.push('You may have had a recent tick bite, which can make the allergy worse.');
  return blockers;
}
