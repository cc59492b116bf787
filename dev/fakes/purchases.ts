import { addMonths } from 'date-fns/addMonths';

import type { Clock } from '../../apps/mobile/src/services/clock.ts';
import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage.ts';
import type { ActivePurchase, PurchaseOutcome, Purchases } from '../../apps/mobile/src/services/purchases.ts';
import { createListeners } from './listeners.ts';

export type FakePurchases = Purchases & {
  isAvailable: boolean;
  nextOutcome: PurchaseOutcome | 'failed';
  managementOpenCount: number;
  /** Changes what the store account owns, as an approval, a renewal or a refund does. */
  setActivePurchases(purchases: ActivePurchase[]): void;
};

/** A purchase with a token that the dev server's verifier accepts. */
export function createFakePurchase(expiresAt: Date, userId: string | null = null): ActivePurchase {
  return {
    store: 'apple',
    token: `fake:${crypto.randomUUID()}:${expiresAt.getTime()}:${userId ?? ''}`,
    expiresAt,
  };
}

export function createFakePurchases(storage: KeyValueStorage, clock: Clock): FakePurchases {
  const { subscribe, notify } = createListeners();
  let activePurchases: ActivePurchase[] | undefined;

  /** Starts out owning the app's stored entitlement, so that Premium outlasts a reload of the preview. */
  function readStoredPurchases(): ActivePurchase[] {
    const json = storage.getString('premium-until/current');
    return json ? [createFakePurchase(new Date(JSON.parse(json).value.value))] : [];
  }

  async function assertAvailable(): Promise<void> {
    if (!store.isAvailable) throw new Error('The store is unavailable');
  }

  const store: FakePurchases = {
    isAvailable: true,
    nextOutcome: 'purchased',
    managementOpenCount: 0,
    subscribe,
    restore: assertAvailable,
    setActivePurchases(purchases) {
      activePurchases = purchases;
      notify();
    },
    async getPlans() {
      await assertAvailable();
      return [
        { period: 'yearly', price: '$0.00' },
        { period: 'monthly', price: '$0.00' },
      ];
    },
    async purchase(period, userId) {
      if (store.nextOutcome === 'failed') throw new Error('The payment was declined');
      const expiresAt = addMonths(clock.getCurrentDate(), period === 'yearly' ? 12 : 1);
      if (store.nextOutcome === 'purchased') activePurchases = [createFakePurchase(expiresAt, userId)];
      return store.nextOutcome;
    },
    async getActivePurchases() {
      await assertAvailable();
      activePurchases ??= readStoredPurchases();
      return activePurchases.filter(({ expiresAt }) => expiresAt > clock.getCurrentDate());
    },
    openManagement: async () => void (store.managementOpenCount += 1),
  };
  return store;
}
