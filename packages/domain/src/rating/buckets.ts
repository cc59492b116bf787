import type { Bucket } from './types.ts';

export const BUCKETS_WORST_FIRST = ['avoid', 'caution', 'unknown', 'safe'] as const;

/** Sorts worse buckets first. */
export function compareBuckets(left: Bucket, right: Bucket): number {
  return BUCKETS_WORST_FIRST.indexOf(left) - BUCKETS_WORST_FIRST.indexOf(right);
}

/** Returns `unknown` for an empty array, since no information never means safe. */
export function getWorstBucket(buckets: Bucket[]): Bucket {
  return BUCKETS_WORST_FIRST.find((bucket) => buckets.includes(bucket)) ?? 'unknown';
}
