import {
  type Alternative,
  type CodeLookup,
  isEmergencyProduct,
  MAX_DRUG_CODE_LENGTH,
  MAX_MATCH_COUNT,
  MAX_QUERY_LENGTH,
  type MedicationDetail,
  type MedicationMatchList,
  type MedicationRecord,
  type MedicationSearchPage,
  MIN_QUERY_LENGTH,
} from '@alpha-gal/domain';
import { z } from 'zod';

import { completenessSchema, ingredientListSchema } from './ingredients.ts';
import { textSchema } from './text.ts';

const nameSchema = textSchema.trim().min(1).max(1000);
const nullableTextSchema = textSchema.trim().max(2000).nullable();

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
  isDiscontinued: z.boolean().optional(),
  uniiByIngredientName: z.record(nameSchema, nameSchema).optional(),
}) satisfies z.ZodType<MedicationRecord>;

/** A product with the ingredient list that the server resolved from it. */
export const medicationSchema = z.object({
  record: medicationRecordSchema,
  ingredientList: ingredientListSchema,
});

export const medicationDetailSchema = medicationSchema.extend({
  equivalentProducts: z.array(
    medicationRecordSchema.pick({ sourceId: true, name: true, labeler: true, packageNdcs: true }),
  ),
}) satisfies z.ZodType<MedicationDetail>;

export const medicationTermSchema = textSchema.trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH);
export const medicationCodeSchema = textSchema.min(1).max(MAX_DRUG_CODE_LENGTH);

export const medicationSearchRequestSchema = z.object({
  term: medicationTermSchema,
  offset: z.coerce.number().int().min(0).max(MAX_MATCH_COUNT).default(0),
});

export const medicationSearchResponseSchema = z.object({
  results: z.array(medicationSchema.extend({ labelerCount: z.int() })),
  nextOffset: z.int().nullable(),
  correctedTerm: z.string().nullable(),
  isStrengthIgnored: z.boolean(),
  catalogProductCount: z.int(),
}) satisfies z.ZodType<MedicationSearchPage>;

const keysSchema = z.array(z.string()).optional();
const labelSchema = z.object({ labeler: z.string().nullable(), productNdc: z.string().nullable() });

const summarySchema = labelSchema.extend({
  sourceId: z.string(),
  name: z.string(),
  form: z.string().nullable(),
  strength: z.string().nullable(),
  isEmergency: z.boolean(),
  digest: z.object({
    // Strict, so that an exposure that only a newer server knows cannot drop a trigger.
    keysByExposure: z.strictObject({
      swallowed: keysSchema,
      injected: keysSchema,
      mucosal: keysSchema,
      skin: keysSchema,
    }),
    hasUnrecognizedName: z.boolean(),
    completeness: completenessSchema,
  }),
});
const formulationSummarySchema = summarySchema.extend({ labelerCount: z.int() });

export const medicationMatchListSchema = z.object({
  matches: z.array(formulationSummarySchema),
  isOverLimit: z.boolean(),
}) satisfies z.ZodType<MedicationMatchList>;

export const medicationAlternativesSchema = z.array(
  formulationSummarySchema.extend({ labels: z.array(labelSchema) }),
) satisfies z.ZodType<Alternative[]>;

export const medicationCodeLookupSchema = z.object({
  products: z.array(summarySchema),
  isExact: z.boolean(),
}) satisfies z.ZodType<CodeLookup>;

/** The records that ship in the app. A copy without a usable emergency list is invalid. */
export const bundledMedicationsSchema = z.object({
  emergency: z
    .array(medicationRecordSchema.refine(isEmergencyProduct, 'must be an epinephrine product'))
    .min(1),
  highRisk: z.array(medicationRecordSchema),
});
export type BundledMedications = z.infer<typeof bundledMedicationsSchema>;
