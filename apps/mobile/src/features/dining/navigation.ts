import type { RatedDish } from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';

export function openRestaurant(id: string, distanceMiles: number | null): void {
  router.push({
    pathname: '/restaurants/[id]',
    params: { id, ...(distanceMiles !== null && { distanceMiles: distanceMiles.toFixed(2) }) },
  });
}

export function openChain(chainKey: string): void {
  router.push({ pathname: '/chains/[chainKey]', params: { chainKey } });
}

export function openDish({ item }: RatedDish): void {
  router.push({ pathname: '/dishes/[id]', params: { id: item.id, chainKey: item.chainKey } });
}

export function openChefCard(): void {
  router.push('/chef-card');
}

/** Passes the bucket that is on screen, so that the log saves exactly that one. */
export function logDish({ item, rating }: RatedDish, restaurantName: string): void {
  router.push({
    pathname: '/log/meal',
    params: {
      name: item.name,
      bucket: rating.bucket,
      method: 'menu',
      menuItemId: item.id,
      restaurantName,
      ingredientKeys: uniq(rating.findings.map(({ key }) => key)).join(','),
    },
  });
}
