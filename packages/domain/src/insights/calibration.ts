import { compact, maxBy, uniqBy } from 'es-toolkit';

import { findIngredient } from '../ingredients/reference.ts';
import type { Ingredient, SensitivityLevel } from '../ingredients/types.ts';
import type { SensitivityProfile, ToleranceStatus } from '../rating/types.ts';
import { formatCount } from '../text/format-count.ts';
import {
  CALIBRATION_TOPICS,
  type CalibrationEvidence,
  type CalibrationInput,
  type CalibrationTopic,
  collectEvidence,
} from './calibration-evidence.ts';
import { describeOutcomes, getReactionShare } from './outcomes.ts';
import { MIN_SAMPLE_SIZE } from './trends.ts';

/** The share of an ingredient's meals that a reaction must follow for the log to support a stricter profile. */
const MIN_REACTION_SHARE = 0.5;
const MIN_TOLERATED_MEAL_COUNT = 5;
/** Level 2 has no lower level here: a tolerance lifts the same flags, and only on complete lists. */
const LOWER_LEVELS: Partial<Record<SensitivityLevel, SensitivityLevel>> = { 3: 2, 4: 3 };

/** A null `status` removes the ingredient's record. */
type ToleranceChange = { kind: 'tolerance'; ingredient: Ingredient; status: ToleranceStatus | null };
export type ProfileChange = { kind: 'level'; level: SensitivityLevel } | ToleranceChange;

/** `reason` is a sentence for the user. */
export type Proposal = { change: ProfileChange; isLowering: boolean; reason: string };

/** `remarks` says why a lowering that the answers point to is not proposed. */
export type Calibration = { proposals: Proposal[]; remarks: string[] };

/** A ground for flagging more. */
type Concern = { level: SensitivityLevel; ingredient?: Ingredient; isReaction: boolean; reason: string };

/** A lowering that the answers point to; it is proposed only if it has no `objection`. */
type Lowering = { change: ProfileChange; reason: string; objection: string | null };

/** Proposes either stricter or more lenient changes, never both. */
export function proposeCalibration(input: CalibrationInput): Calibration {
  const evidence = collectEvidence(input);
  const concerns = [...findAnswerConcerns(input), ...findLogConcerns(evidence)];
  const stricterProposals = [
    ...proposeHigherLevel(concerns, input.profile),
    ...proposeStricterTolerances(concerns, input.profile),
  ];
  if (stricterProposals.length > 0) return { proposals: stricterProposals, remarks: [] };

  const lowerings = [
    ...findLevelLowering(input, evidence),
    ...CALIBRATION_TOPICS.flatMap((topic) => findToleranceLowering(topic, input, evidence)),
  ];
  if (lowerings.length > 0 && evidence.loweringBlockers.length > 0)
    return { proposals: [], remarks: evidence.loweringBlockers };
  return {
    proposals: lowerings
      .filter(({ objection }) => objection === null)
      .map(({ change, reason }) => ({ change, reason, isLowering: true })),
    remarks: lowerings.flatMap(({ objection }) => objection ?? []),
  };
}

function findAnswerConcerns({ answers }: CalibrationInput): Concern[] {
  return CALIBRATION_TOPICS.filter(({ key }) => answers[key] === 'reacts' || answers[key] === 'avoids').map(
    ({ key, name, level, ingredientKey = '' }) => {
      const isReaction = answers[key] === 'reacts';
      const reason = `You said that you ${isReaction ? 'have reacted to' : 'avoid'} ${name}.`;
      return { level, ingredient: findIngredient(ingredientKey), isReaction, reason };
    },
  );
}

function findLogConcerns({ ingredients }: CalibrationEvidence): Concern[] {
  return ingredients
    .filter(
      ({ outcomes }) =>
        outcomes.length >= MIN_SAMPLE_SIZE && getReactionShare(outcomes) >= MIN_REACTION_SHARE,
    )
    .map(({ ingredient, outcomes }) => ({
      level: ingredient.minLevelFlag,
      ingredient,
      isReaction: false,
      reason: `${ingredient.name} in your log: ${describeOutcomes(outcomes)}. That doesn’t show the cause.`,
    }));
}

function proposeHigherLevel(concerns: Concern[], profile: SensitivityProfile): Proposal[] {
  const concern = maxBy(concerns, ({ level }) => level);
  if (!concern || concern.level <= profile.sensitivityLevel) return [];
  return [{ change: { kind: 'level', level: concern.level }, isLowering: false, reason: concern.reason }];
}

/** Only the user's own answer records a reaction; the log can at most remove a tolerance. */
function proposeStricterTolerances(concerns: Concern[], profile: SensitivityProfile): Proposal[] {
  const proposals = concerns.flatMap((concern) =>
    findStricterChanges(concern, profile).map((change) => ({
      change,
      isLowering: false,
      reason: concern.reason,
    })),
  );
  return uniqBy(proposals, ({ change }) => change.ingredient.key);
}

function findStricterChanges(
  { ingredient, isReaction }: Concern,
  profile: SensitivityProfile,
): ToleranceChange[] {
  if (!ingredient) return [];
  if (isReaction)
    return getStatus(ingredient, profile) === 'reacts'
      ? []
      : [{ kind: 'tolerance', ingredient, status: 'reacts' }];
  // A tolerance of the group's head covers the ingredient too.
  return compact([ingredient, findIngredient(ingredient.group)])
    .filter((candidate) => getStatus(candidate, profile) === 'tolerated')
    .map((tolerated) => ({ kind: 'tolerance', ingredient: tolerated, status: null }));
}

function findLevelLowering(
  { answers, profile }: CalibrationInput,
  evidence: CalibrationEvidence,
): Lowering[] {
  const currentLevel = profile.sensitivityLevel;
  const level = LOWER_LEVELS[currentLevel];
  const topic = CALIBRATION_TOPICS.find((candidate) => candidate.level === currentLevel);
  if (!level || !topic || answers[topic.key] !== 'tolerates') return [];

  const suspect = [...evidence.recordedReactions, ...evidence.ingredientsWithSymptoms].find(
    ({ minLevelFlag }) => minLevelFlag >= currentLevel,
  );
  return [
    {
      change: { kind: 'level', level },
      reason: `You said that you already have ${topic.name} without symptoms, and nothing in your log says otherwise.`,
      objection: suspect
        ? `Your level stays at ${currentLevel}, because you have recorded symptoms with ${suspect.name.toLowerCase()}.`
        : null,
    },
  ];
}

function findToleranceLowering(
  { key, name, ingredientKey = '' }: CalibrationTopic,
  { answers, profile }: CalibrationInput,
  evidence: CalibrationEvidence,
): Lowering[] {
  const ingredient = findIngredient(ingredientKey);
  if (!ingredient?.isTolerable || answers[key] !== 'tolerates') return [];
  if (getStatus(ingredient, profile) === 'tolerated' || ingredient.minLevelFlag > profile.sensitivityLevel)
    return [];

  const mealCount =
    evidence.ingredients.find((group) => group.ingredient === ingredient)?.outcomes.length ?? 0;
  const cause = findToleranceObjection(ingredient, mealCount, evidence);
  return [
    {
      change: { kind: 'tolerance', ingredient, status: 'tolerated' },
      reason: `You said that you already have ${name} without symptoms, and no reaction followed the ${formatCount(mealCount, 'logged meal')} with it.`,
      objection: cause && `${ingredient.name} stays flagged, because ${cause}.`,
    },
  ];
}

function findToleranceObjection(
  { group }: Ingredient,
  mealCount: number,
  { recordedReactions, ingredientsWithSymptoms }: CalibrationEvidence,
): string | null {
  const isInGroup = (other: Ingredient): boolean => other.group === group;
  if (recordedReactions.some(isInGroup)) return 'your profile records a reaction to it';
  if (ingredientsWithSymptoms.some(isInGroup)) return 'symptoms followed a logged meal with it';
  // The missing number is not stated, since it would read as a number of meals to go and eat.
  return mealCount < MIN_TOLERATED_MEAL_COUNT ? 'your log doesn’t say enough about it' : null;
}

function getStatus({ key }: Ingredient, { tolerances }: SensitivityProfile): ToleranceStatus | undefined {
  return tolerances.find(({ ingredientKey }) => ingredientKey === key)?.status;
}
