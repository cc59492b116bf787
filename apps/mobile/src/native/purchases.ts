import type { Purchases } from '../services/purchases.ts';

export function createPurchases(): Purchases {
  return {};
}
