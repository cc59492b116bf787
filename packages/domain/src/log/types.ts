import type { Bucket } from '../rating/types.ts';

export const MEAL_METHODS = ['text', 'voice', 'photo', 'barcode', 'menu'] as const;
export const SYMPTOMS = [
  'hives',
  'itching',
  'flushing',
  'face-swelling',
  'widespread-hives',
  'stomach-pain',
  'nausea',
  'vomiting',
  'diarrhea',
  'severe-stomach-pain',
  'repeated-vomiting',
  'runny-nose',
  'trouble-breathing',
  'throat-tightness',
  'tongue-swelling',
  'faintness',
  'confusion',
] as const;
export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const TREATMENTS = ['epinephrine', 'antihistamine', 'inhaler', 'steroid', 'emergency-care'] as const;
export const COFACTORS = ['alcohol', 'exercise', 'nsaid', 'illness', 'tick-bite'] as const;
export const EXPOSURE_KINDS = ['medication', 'procedure', 'fumes', 'tick-bite'] as const;

export type MealMethod = (typeof MEAL_METHODS)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type Severity = (typeof SEVERITIES)[number];
export type Treatment = (typeof TREATMENTS)[number];
export type Cofactor = (typeof COFACTORS)[number];
export type ExposureKind = (typeof EXPOSURE_KINDS)[number];

export type MealItem = {
  name: string;
  /** The bucket that was on screen when the item was logged. It is never rated again. */
  bucketShown: Bucket;
  /** The keys of the findings behind `bucketShown`, including those that were rated safe. */
  ingredientKeys: string[];
  barcode?: string;
  menuItemId?: string;
  restaurantName?: string;
};

export type Meal = {
  id: string;
  eatenAt: string;
  method: MealMethod;
  items: MealItem[];
  notes: string;
  symptomNote: string | null;
};

export type Reaction = {
  id: string;
  onsetAt: string;
  symptoms: Symptom[];
  /** Null in a record that the dose timer started, until the user completes it. */
  severity: Severity | null;
  treatments: Treatment[];
  /** When each epinephrine dose was marked on the emergency screen. */
  doseTimes: string[];
  cofactors: Cofactor[];
  notes: string;
};

/** A possible trigger that was not eaten. */
export type LoggedExposure = {
  id: string;
  occurredAt: string;
  kind: ExposureKind;
  /** Empty when the kind says enough, as for a tick bite. */
  name: string;
  notes: string;
};
