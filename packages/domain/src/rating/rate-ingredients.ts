import { findIngredient, isTrigger } from '../ingredients/reference.ts';
import { SOURCES } from '../ingredients/sources.ts';
import type { Ingredient, IngredientList, ResolvedIngredient } from '../ingredients/types.ts';
import { compareBuckets, getWorstBucket } from './buckets.ts';
import type { Bucket, Finding, FindingCause, Rating, SensitivityProfile } from './types.ts';

const SKIN_MIN_LEVEL_FLAG = 3;

const BUCKET_BY_CAUSE: Record<FindingCause, Bucket> = {
  reacts: 'avoid',
  likely: 'avoid',
  tolerated: 'safe',
  possible: 'caution',
  unknown: 'unknown',
  'below-level': 'safe',
};

type RatingContext = { profile: SensitivityProfile; isListComplete: boolean };

export function rateIngredients(list: IngredientList, profile: SensitivityProfile): Rating {
  const { completeness } = list;
  if (completeness === 'none' || list.ingredients.length + list.unrecognizedNames.length === 0) {
    return {
      bucket: 'unknown',
      findings: [],
      unrecognizedNames: [],
      completeness: 'none',
      isTraceOnly: false,
    };
  }

  const context = { profile, isListComplete: completeness === 'complete' };
  const findings: Finding[] = [];
  const unrecognizedNames = [...list.unrecognizedNames];
  for (const resolved of list.ingredients) {
    const ingredient = findIngredient(resolved.key);
    if (!ingredient) {
      unrecognizedNames.push(resolved);
    } else if (ingredient.mammalRisk !== 'none' || hasRecordedReaction(ingredient, profile)) {
      findings.push(createFinding(resolved, ingredient, context));
    }
  }
  findings.sort(
    (left, right) => compareBuckets(left.bucket, right.bucket) || left.minLevelFlag - right.minLevelFlag,
  );

  const isFullyKnown = context.isListComplete && unrecognizedNames.length === 0;
  return {
    bucket: getWorstBucket([isFullyKnown ? 'safe' : 'unknown', ...findings.map(({ bucket }) => bucket)]),
    findings,
    unrecognizedNames,
    completeness,
    isTraceOnly: findings.length > 0 && findings.every(({ minLevelFlag }) => minLevelFlag === 4),
  };
}

function createFinding(
  resolved: ResolvedIngredient,
  referenceEntry: Ingredient,
  context: RatingContext,
): Finding {
  const ingredient = resolved.exposure === 'skin' ? applySkinExposure(referenceEntry) : referenceEntry;
  const cause = getCause(resolved, ingredient, context);
  return {
    ...resolved,
    ingredient: referenceEntry,
    bucket: BUCKET_BY_CAUSE[cause],
    cause,
    minLevelFlag: ingredient.minLevelFlag,
    reason: ingredient.reason,
    source: SOURCES[ingredient.sourceKey],
  };
}

function getCause(
  resolved: ResolvedIngredient,
  ingredient: Ingredient,
  { profile, isListComplete }: RatingContext,
): FindingCause {
  const isSwallowed = (resolved.exposure ?? 'swallowed') === 'swallowed';
  if (hasRecordedReaction(ingredient, profile)) return 'reacts';
  if (ingredient.mammalRisk === 'likely') return 'likely';
  if (isListComplete && isSwallowed && hasRecordedTolerance(ingredient, profile)) return 'tolerated';
  if (ingredient.mammalRisk === 'unknown') return 'unknown';
  return ingredient.minLevelFlag <= profile.sensitivityLevel ? 'possible' : 'below-level';
}

function applySkinExposure(ingredient: Ingredient): Ingredient {
  if (!isTrigger(ingredient) || ingredient.minLevelFlag >= SKIN_MIN_LEVEL_FLAG) return ingredient;
  return {
    ...ingredient,
    mammalRisk: 'possible',
    minLevelFlag: SKIN_MIN_LEVEL_FLAG,
    reason: 'Can come from a mammal, and some people react to such ingredients on their skin.',
  };
}

/** A reaction to one member of a group covers the whole group. */
function hasRecordedReaction(ingredient: Ingredient, profile: SensitivityProfile): boolean {
  return profile.tolerances.some(
    ({ ingredientKey, status }) =>
      status === 'reacts' && findIngredient(ingredientKey)?.group === ingredient.group,
  );
}

/** A tolerance covers its own key, and a whole group only when it names the group's head. */
function hasRecordedTolerance(ingredient: Ingredient, profile: SensitivityProfile): boolean {
  return (
    ingredient.isTolerable &&
    profile.tolerances.some(
      ({ ingredientKey, status }) =>
        status === 'tolerated' && (ingredientKey === ingredient.key || ingredientKey === ingredient.group),
    )
  );
}
