import { mediaSchema, saveReviewRequestSchema } from '@alpha-gal/api';
import { z } from 'zod';

import {
  type Collection,
  defineCollection,
  type StoredRecord,
  storedRecordSchema,
} from '../../../store/index.ts';

const attachmentSchema = z.object({
  kind: mediaSchema.shape.kind,
  uri: z.string(),
  mimeType: z.string(),
  width: z.number(),
  height: z.number(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const postDraftSchema = z.object({
  /** The id of the post to create, which makes a retry idempotent. */
  postId: z.string().optional(),
  mode: z.enum(['post', 'recipe', 'review']),
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  recipe: z.object({ title: z.string(), ingredients: z.string(), steps: z.string() }),
  recipePhoto: attachmentSchema.nullable(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

const reviewDraftSchema = saveReviewRequestSchema
  .pick({ hadReaction: true, sensitivityLevel: true })
  .extend({ stars: z.number().nullable(), body: z.string(), dish: z.string() });
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export type DraftCollection<Draft> = Collection<StoredRecord & { draft: Draft }>;

export const postDrafts: DraftCollection<PostDraft> = defineCollection({
  name: 'post-drafts',
  label: 'your post drafts',
  schema: storedRecordSchema.extend({ draft: postDraftSchema }),
  isAccountBound: true,
});

export const reviewDrafts: DraftCollection<ReviewDraft> = defineCollection({
  name: 'review-drafts',
  label: 'your review drafts',
  schema: storedRecordSchema.extend({ draft: reviewDraftSchema }),
  isAccountBound: true,
});

export const communityCollections = [postDrafts, reviewDrafts];
