import { z } from 'zod';

import { exposureSchema, mealSchema, reactionSchema } from './log.ts';

export const MAX_TOLERANCE_NOTE_LENGTH = 500;
export const MAX_PUSH_SIZE = 200;
export const MAX_PULL_SIZE = 500;

export const healthProfileSchema = z.object({
  sensitivityLevel: z.literal([1, 2, 3, 4]),
  anaphylaxisHistory: z.enum(['yes', 'no', 'unsure']),
  disclaimerAcceptedAt: z.iso.datetime(),
});
export type HealthProfile = z.infer<typeof healthProfileSchema>;

export const toleranceSchema = z.object({
  /** The ingredient's key, so that one ingredient never has two entries. */
  id: z.string(),
  status: z.enum(['tolerated', 'reacts']),
  note: z.string().max(MAX_TOLERANCE_NOTE_LENGTH),
  observedOn: z.iso.date(),
});

/** The fields of each synced collection. Its name is the same on the phone and in the API's path. */
export const SYNCED_SCHEMAS = {
  'health-profile': z.object({ value: healthProfileSchema }),
  tolerances: toleranceSchema,
  meals: mealSchema,
  reactions: reactionSchema,
  exposures: exposureSchema,
};

/** Identifies one state of a record. The fixed precision makes `updatedAt` sort as text. */
const recordVersionSchema = z.object({
  id: z.string().regex(/^[\w .:-]{1,200}$/, 'must be 1-200 ASCII letters, digits, spaces or _.:-'),
  updatedAt: z.iso.datetime({ precision: 3 }),
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** Saved records, each with the fields of its collection, and deletion records. */
export type ChangeSet = { records: RecordVersion[]; deletions: RecordVersion[] };
export type ChangePage = ChangeSet & { cursor: number; hasMore: boolean };

export const pullRequestSchema = z.object({
  cursor: z.coerce.number().pipe(z.int32().min(0)).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_SIZE).default(MAX_PULL_SIZE),
});

type SyncSchemas = {
  pushRequest: z.ZodType<ChangeSet>;
  pushResponse: z.ZodType<ChangeSet>;
  pullResponse: z.ZodType<ChangePage>;
};

export function createSyncSchemas(fieldsSchema: z.ZodObject): SyncSchemas {
  const recordSchema = z.object({ ...fieldsSchema.shape, ...recordVersionSchema.shape });
  const changeSetSchema = z.object({
    records: z.array(recordSchema),
    deletions: z.array(recordVersionSchema),
  });
  return {
    pushRequest: z
      .strictObject({
        records: createBatchSchema(recordSchema),
        deletions: createBatchSchema(recordVersionSchema),
      })
      .refine(hasUniqueIds, 'must name each id at most once'),
    pushResponse: changeSetSchema,
    pullResponse: changeSetSchema.extend({ cursor: z.int(), hasMore: z.boolean() }),
  };
}

/** Truncates an oversized list, so that it is refused without validating all of its items. */
function createBatchSchema(itemSchema: z.ZodType<RecordVersion>): z.ZodType<RecordVersion[]> {
  return z
    .preprocess(
      (items) => (Array.isArray(items) ? items.slice(0, MAX_PUSH_SIZE + 1) : items),
      z.array(itemSchema).max(MAX_PUSH_SIZE),
    )
    .default([]);
}

function hasUniqueIds({ records, deletions }: ChangeSet): boolean {
  return new Set([...records, ...deletions].map(({ id }) => id)).size === records.length + deletions.length;
}
