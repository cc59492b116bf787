import type { StoreName } from '@alpha-gal/api';

export type PurchaseTables = {
  /** The primary key binds one subscription to one account. */
  subscriptions: { store: StoreName; id: string; userId: string; expiresAt: Date; checkedAt: Date };
};
