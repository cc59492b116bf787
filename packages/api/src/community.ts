import { z } from 'zod';

import { diningIdSchema } from './dining.ts';
import { textSchema } from './text.ts';

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_VIDEO_MEGABYTES = 100;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_BODY_LENGTH = 2000;
const MAX_TITLE_LENGTH = 100;
const MAX_LINE_COUNT = 50;
const MAX_INGREDIENT_LENGTH = 200;
const MAX_STEP_LENGTH = 1000;

// The messages of the request schemas are shown to users.
function createTextSchema(maxLength: number, unit = 'characters'): z.ZodString {
  return textSchema.trim().max(maxLength, `Use at most ${maxLength} ${unit}.`);
}

function createLinesSchema(maxLength: number, emptyMessage: string): z.ZodArray<z.ZodString> {
  return z
    .array(createTextSchema(maxLength, 'characters on each line').min(1))
    .min(1, emptyMessage)
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines.`);
}

const bodySchema = createTextSchema(MAX_BODY_LENGTH);

export const postKindSchema = z.enum(['text', 'photo', 'video', 'recipe', 'review']);
export type PostKind = z.infer<typeof postKindSchema>;

export const recipeSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give the recipe a name.'),
  ingredients: createLinesSchema(MAX_INGREDIENT_LENGTH, 'List at least one ingredient.'),
  steps: createLinesSchema(MAX_STEP_LENGTH, 'Describe at least one step.'),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** A client that sends the same `id` again, after a lost response, gets the post that it already made. */
const newPostSchema = z.object({ id: z.uuid().optional() });

export const createPostRequestSchema = z.discriminatedUnion('kind', [
  newPostSchema.extend({ kind: z.literal('text'), body: bodySchema.min(1, 'Write something first.') }),
  newPostSchema.extend({ kind: z.enum(['photo', 'video']), body: bodySchema.default(''), mediaId: z.uuid() }),
  newPostSchema.extend({ kind: z.literal('recipe'), recipe: recipeSchema, mediaId: z.uuid().optional() }),
]);
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

const reviewFactsSchema = z.object({
  restaurantId: diningIdSchema,
  stars: z.int('Choose from 1 to 5 stars.').min(1).max(5),
  dish: createTextSchema(MAX_TITLE_LENGTH).min(1).nullable().default(null),
  /** Null unless the reviewer chose to share it. */
  sensitivityLevel: z.literal([1, 2, 3, 4]).nullable().default(null),
  /** Null when the reviewer did not say. */
  hadReaction: z.boolean().nullable().default(null),
});

export const saveReviewRequestSchema = reviewFactsSchema.extend({ body: bodySchema.default('') });
export type SaveReviewRequest = z.infer<typeof saveReviewRequestSchema>;

const reviewSchema = reviewFactsSchema.extend({
  restaurantName: z.string(),
  restaurantAddress: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

export const mediaSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['photo', 'video']),
  /** Relative to the API's address. It serves the file only while a visible post uses it. */
  url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Media = z.infer<typeof mediaSchema>;

const memberSchema = z.object({ id: z.uuid(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;
export const memberListSchema = z.object({ members: z.array(memberSchema) });

export const memberProfileSchema = memberSchema.extend({
  createdAt: z.iso.datetime(),
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  isFollowed: z.boolean(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const postSchema = z.object({
  id: z.uuid(),
  kind: postKindSchema,
  author: memberSchema,
  body: z.string(),
  media: mediaSchema.nullable(),
  recipe: recipeSchema.nullable(),
  review: reviewSchema.nullable(),
  createdAt: z.iso.datetime(),
  likeCount: z.int(),
  isLiked: z.boolean(),
  /** Reports hid it. Only its author still receives it. */
  isHidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = z.object({ posts: z.array(postSchema), nextCursor: z.string().nullable() });
export type PostPage = z.infer<typeof postPageSchema>;

const cursorSchema = z.string().regex(/^\d{1,18}$/, 'must be the nextCursor of an earlier page');

export const postListRequestSchema = z.object({
  feed: z.enum(['latest', 'following']).default('latest'),
  kind: postKindSchema.optional(),
  authorId: z.uuid().optional(),
  cursor: cursorSchema.optional(),
});
export type PostListRequest = z.infer<typeof postListRequestSchema>;

export const reviewListRequestSchema = z.object({
  restaurantId: diningIdSchema,
  /** `chain` lists the chain's other locations, and `own` the signed-in user's review. */
  scope: z.enum(['location', 'chain', 'own']).default('location'),
  cursor: cursorSchema.optional(),
});
export type ReviewListRequest = z.infer<typeof reviewListRequestSchema>;

export const reportRequestSchema = z.object({
  reason: z.enum(['unsafe-advice', 'harassment', 'offensive', 'spam', 'other']),
});
export type ReportReason = z.infer<typeof reportRequestSchema>['reason'];

/** `email` is null until the operator sets CONTACT_EMAIL. */
export const contactSchema = z.object({ email: z.string().nullable() });
export type Contact = z.infer<typeof contactSchema>;
