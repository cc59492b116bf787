import type { PurchaseVerifier, StoreSubscription } from '../../apps/server/src/purchase-verifier.ts';

const TOKEN_PATTERN = /^fake:([\w-]+):(\d+):([\w-]*)$/;

export type FakePurchaseVerifier = PurchaseVerifier & { subscriptions: Map<string, StoreSubscription> };

/** Trusts the fake store's tokens, `fake:<id>:<expiry in ms>:<user id>`. A test renews or refunds through `subscriptions`. */
export function createFakePurchaseVerifier(): FakePurchaseVerifier {
  const subscriptions = new Map<string, StoreSubscription>();
  return {
    subscriptions,
    findSubscription: async (id) => subscriptions.get(id) ?? null,
    async verifyPurchase(token) {
      const [, id, expiryTime, buyerUserId] = TOKEN_PATTERN.exec(token) ?? [];
      if (!id) return null;
      const subscription = subscriptions.get(id) ?? {
        id,
        expiresAt: new Date(Number(expiryTime)),
        buyerUserId: buyerUserId || null,
      };
      subscriptions.set(id, subscription);
      return subscription;
    },
  };
}
