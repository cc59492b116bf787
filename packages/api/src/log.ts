import {
  BUCKETS_WORST_FIRST,
  COFACTORS,
  EXPOSURE_KINDS,
  type LoggedExposure,
  type Meal,
  MEAL_METHODS,
  type Reaction,
  SEVERITIES,
  SYMPTOMS,
  TREATMENTS,
} from '@alpha-gal/domain';
import { z } from 'zod';

export const MAX_MEAL_ITEM_COUNT = 50;
export const MAX_ITEM_NAME_LENGTH = 200;
export const MAX_LOG_NOTE_LENGTH = 2000;
export const MAX_DOSE_COUNT = 20;
const MAX_INGREDIENT_KEY_COUNT = 200;

// The phone validates years of these records at start-up, so they have no refinements or transforms.
const idSchema = z.string().min(1).max(200);
const nameSchema = z.string().max(MAX_ITEM_NAME_LENGTH);
const noteSchema = z.string().max(MAX_LOG_NOTE_LENGTH);

export const mealItemSchema = z.object({
  name: nameSchema.min(1),
  bucketShown: z.enum(BUCKETS_WORST_FIRST),
  ingredientKeys: z.array(idSchema).max(MAX_INGREDIENT_KEY_COUNT),
  barcode: idSchema.optional(),
  menuItemId: idSchema.optional(),
  restaurantName: nameSchema.optional(),
});

export const mealSchema = z.object({
  id: idSchema,
  eatenAt: z.iso.datetime(),
  method: z.enum(MEAL_METHODS),
  items: z.array(mealItemSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
  notes: noteSchema,
  symptomNote: noteSchema.nullable(),
}) satisfies z.ZodType<Meal>;

export const reactionSchema = z.object({
  id: idSchema,
  onsetAt: z.iso.datetime(),
  symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length),
  severity: z.enum(SEVERITIES).nullable(),
  treatments: z.array(z.enum(TREATMENTS)).max(TREATMENTS.length),
  doseTimes: z.array(z.iso.datetime()).max(MAX_DOSE_COUNT),
  cofactors: z.array(z.enum(COFACTORS)).max(COFACTORS.length),
  notes: noteSchema,
}) satisfies z.ZodType<Reaction>;

export const exposureSchema = z.object({
  id: idSchema,
  occurredAt: z.iso.datetime(),
  kind: z.enum(EXPOSURE_KINDS),
  name: nameSchema,
  notes: noteSchema,
}) satisfies z.ZodType<LoggedExposure>;
