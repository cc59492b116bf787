import type { PremiumPeriod, PurchaseRequest } from '@alpha-gal/api';

/** `price` is the store's own localized text. */
export type PremiumPlan = { period: PremiumPeriod; price: string };
export type ActivePurchase = PurchaseRequest & { expiresAt: Date };
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects when the store is unavailable. */
export type Purchases = {
  getPlans(): Promise<PremiumPlan[]>;
  /** `userId` ties the purchase to an account. Rejects when the payment fails. */
  purchase(period: PremiumPeriod, userId: string | null): Promise<PurchaseOutcome>;
  getActivePurchases(): Promise<ActivePurchase[]>;
  /** Asks the store to reload this device's purchases, which may prompt for a password. */
  restore(): Promise<void>;
  openManagement(): Promise<void>;
  /** Reports purchases that complete later, such as an approved pending payment or a renewal. */
  subscribe(listener: () => void): () => void;
};
