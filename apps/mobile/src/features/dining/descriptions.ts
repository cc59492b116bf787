import {
  type Bucket,
  type BucketCounts,
  type Chain,
  describeRating,
  formatCount,
  formatDistance,
  hasIngredientData,
  type RatedDish,
  type Restaurant,
} from '@alpha-gal/domain';
import { uniq, upperFirst } from 'es-toolkit';

export const BUCKETS_BEST_FIRST: Bucket[] = ['safe', 'caution', 'avoid', 'unknown'];
export const CHECK_WITH_RESTAURANT = 'Unknown – check with the restaurant';

const MAX_REASON_COUNT = 2;

export function joinFacts(facts: (string | null | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function describeRestaurant(restaurant: Restaurant, distanceMiles: number | null): string {
  const { cuisine, rating, reviewCount } = restaurant;
  return joinFacts([
    cuisine,
    distanceMiles !== null && formatDistance(distanceMiles),
    rating !== null && `★ ${rating.toFixed(1)} (${formatCount(reviewCount, 'review')})`,
  ]);
}

export function formatAddress({ address, city, state }: Restaurant): string {
  return [address, city, state].filter(Boolean).join(', ');
}

export function describeCounts(counts: BucketCounts): string {
  return joinFacts(BUCKETS_BEST_FIRST.map((bucket) => `${counts[bucket]} ${bucket}`));
}

/** The line under a dish's name, which says why it has its bucket. */
export function describeDish({ rating }: RatedDish): string {
  if (rating.completeness === 'none') return CHECK_WITH_RESTAURANT;
  const isPartial = rating.completeness === 'partial';
  if (rating.bucket === 'unknown') {
    return `${isPartial ? 'Incomplete list' : 'Unclear ingredients'} – check with the restaurant`;
  }
  if (rating.bucket === 'safe') {
    return describeRating(rating).join(' ') || 'All ingredients are known';
  }
  const names = rating.findings
    .filter(({ bucket }) => bucket === rating.bucket)
    .map(({ name }) => name.toLowerCase());
  return upperFirst(
    joinFacts([uniq(names).slice(0, MAX_REASON_COUNT).join(', '), isPartial && 'incomplete list']),
  );
}

export function describeNameMentions({ item }: RatedDish): string | null {
  return item.nameMentions.length > 0 ? `The name mentions ${item.nameMentions.join(' and ')}` : null;
}

export function describeSafeCount(chain: Chain & { counts: BucketCounts }): string {
  if (chain.dishGroups.length === 0) return 'No menu yet';
  if (!hasIngredientData(chain)) return 'No full ingredient lists';
  return formatCount(chain.counts.safe, 'safe dish', 'safe dishes');
}
