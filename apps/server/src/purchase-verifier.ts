import type { StoreName } from '@alpha-gal/api';

/** A Premium subscription as its store reports it now. */
export type StoreSubscription = {
  /** The same across renewals. */
  id: string;
  /** Null when it gives no access: pending, refunded, paused or on hold. */
  expiresAt: Date | null;
  /** The account that was signed in when it was bought; null for a guest. */
  buyerUserId: string | null;
  /** The subscription that this one replaces after a change of plan. */
  replacedId?: string;
};

/** Both methods resolve to null for what the store does not vouch for, and reject when it is unreachable. */
export type PurchaseVerifier = {
  verifyPurchase(token: string): Promise<StoreSubscription | null>;
  findSubscription(id: string): Promise<StoreSubscription | null>;
};

/** A store without a verifier is refused. */
export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier>>;
