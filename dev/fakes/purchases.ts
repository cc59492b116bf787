import type { Purchases } from '../../apps/mobile/src/services/purchases.ts';

export type FakePurchases = Purchases;

export function createFakePurchases(): FakePurchases {
  return {};
}
