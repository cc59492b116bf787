import { MAX_QUERY_LENGTH, type MedicationRecord, MIN_QUERY_LENGTH } from '@alpha-gal/domain';
import { z } from 'zod';

import { completenessSchema, ingredientListSchema } from './ingredients.ts';
import { textSchema } from './text.ts';

const nameSchema = textSchema.trim().min(1).max(1000);
const nullableTextSchema = textSchema.max(2000).nullable();

export const medicationIdSchema = textSchema.min(1).max(200);

export const medicationRecordSchema = z.object({
  sourceId: medicationIdSchema,
  setId: nullableTextSchema,
  name: nameSchema,
  labeler: nullableTextSchema,
  productType: z.enum(['otc', 'prescription']),
  form: nullableTextSchema,
  route: nullableTextSchema,
  strength: nullableTextSchema,
  rxcui: nullableTextSchema,
  packageNdcs: z.array(z.string().regex(/^\d{4,5}-\d{3,4}-\w{1,2}$/, 'must be a hyphenated NDC')),
  barcodes: z.array(z.string().regex(/^\d{14}$/, 'must be a 14-digit GTIN')),
  activeIngredientNames: z.array(nameSchema),
  inactiveIngredientNames: z.array(nameSchema),
  ingredientCompleteness: completenessSchema,
  sourceDate: z.iso.date(),
  source: z.object({ title: nameSchema, url: z.url({ protocol: /^https?$/ }) }).optional(),
  searchNames: z.array(nameSchema).optional(),
}) satisfies z.ZodType<MedicationRecord>;

/** A product with the ingredient list that the server resolved from it. */
export const medicationSchema = z.object({
  record: medicationRecordSchema,
  ingredientList: ingredientListSchema,
});
export type Medication = z.infer<typeof medicationSchema>;

export const medicationDetailSchema = medicationSchema.extend({
  /** Every product of the same formulation, this one included. */
  equivalentProducts: z.array(
    medicationRecordSchema.pick({ sourceId: true, name: true, labeler: true, packageNdcs: true }),
  ),
});
export type MedicationDetail = z.infer<typeof medicationDetailSchema>;

export const medicationSearchRequestSchema = z.object({
  term: textSchema.trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
  offset: z.coerce.number().int().min(0).default(0),
});

export const medicationSearchResponseSchema = z.object({
  results: z.array(medicationSchema.extend({ labelerCount: z.int() })),
  nextOffset: z.int().nullable(),
  correctedTerm: z.string().nullable(),
  isStrengthIgnored: z.boolean(),
  /** The number of products that were searched, so that an empty result can state its scope. */
  catalogProductCount: z.int(),
});
export type MedicationSearchResponse = z.infer<typeof medicationSearchResponseSchema>;
export type MedicationSearchResult = MedicationSearchResponse['results'][number];
