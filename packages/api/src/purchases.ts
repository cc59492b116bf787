import { z } from 'zod';

import { textSchema } from './text.ts';

/** The subscriptions to create in both stores. */
export const PREMIUM_PRODUCT_IDS = { yearly: 'premium_yearly', monthly: 'premium_monthly' } as const;
export type PremiumPeriod = keyof typeof PREMIUM_PRODUCT_IDS;

export function isPremiumProduct(productId: unknown): boolean {
  return Object.values<unknown>(PREMIUM_PRODUCT_IDS).includes(productId);
}

export const purchaseRequestSchema = z.strictObject({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  token: textSchema.min(1).max(20_000),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type StoreName = PurchaseRequest['store'];

export const purchaseResponseSchema = z.object({ premiumUntil: z.iso.datetime().nullable() });
