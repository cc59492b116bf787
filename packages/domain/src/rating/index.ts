export { BUCKETS_WORST_FIRST, compareBuckets, getWorstBucket } from './buckets.ts';
export { describeRating } from './describe-rating.ts';
export { rateIngredients } from './rate-ingredients.ts';
export type * from './types.ts';
