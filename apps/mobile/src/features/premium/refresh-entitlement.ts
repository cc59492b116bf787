import { purchaseResponseSchema, type User } from '@alpha-gal/api';
import type { AxiosInstance } from 'axios';
import { max } from 'date-fns/max';

import { toRequestError } from '../../services/index.ts';
import type { ActivePurchase } from '../../services/purchases.ts';
import type { AppThunk } from '../../store/index.ts';
import { premiumUntil, selectIsPremium } from './entitlement.ts';

const REFUSAL_CODES = ['purchase_invalid', 'purchase_expired', 'purchase_in_use'];

export type EntitlementStatus = 'active' | 'none' | 'other-account';
type Entitlement = { expiresAt: Date | null; isOtherAccount: boolean };

/**
 * Stores the entitlement: the store's for a guest, and the server's for an account. It rejects and
 * changes nothing when either cannot be reached, so that Premium lasts offline until it expires.
 */
export function refreshEntitlement(
  user: User | null,
  signal?: AbortSignal,
): AppThunk<Promise<EntitlementStatus>> {
  return async (dispatch, getState, { purchases, http, clock }) => {
    // An account's Premium needs no store: it may have been bought on another phone.
    if (user?.isPremium && user.premiumUntil && user.premiumUntil > (premiumUntil.select(getState()) ?? '')) {
      dispatch(premiumUntil.save(user.premiumUntil));
    }
    const activePurchases = await purchases.getActivePurchases();
    const { expiresAt, isOtherAccount } = user
      ? await verifyPurchases(http, user, activePurchases)
      : getGuestEntitlement(activePurchases);

    const currentDate = clock.getCurrentDate();
    const isActive = expiresAt !== null && expiresAt > currentDate;
    const hasChanged = isActive
      ? expiresAt.toISOString() !== premiumUntil.select(getState())
      : selectIsPremium(getState(), currentDate);
    if (hasChanged && !signal?.aborted)
      dispatch(isActive ? premiumUntil.save(expiresAt.toISOString()) : premiumUntil.remove());
    return isActive ? 'active' : isOtherAccount ? 'other-account' : 'none';
  };
}

function getGuestEntitlement(purchases: ActivePurchase[]): Entitlement {
  return {
    expiresAt: purchases.length > 0 ? max(purchases.map(({ expiresAt }) => expiresAt)) : null,
    isOtherAccount: false,
  };
}

async function verifyPurchases(
  http: AxiosInstance,
  user: User,
  purchases: ActivePurchase[],
): Promise<Entitlement> {
  let expiry = user.premiumUntil;
  let isOtherAccount = false;
  for (const { store, token } of purchases) {
    try {
      expiry = purchaseResponseSchema.parse(
        (await http.post('/purchases', { store, token })).data,
      ).premiumUntil;
    } catch (error) {
      const { code = '' } = toRequestError(error);
      if (!REFUSAL_CODES.includes(code)) throw error;
      isOtherAccount ||= code === 'purchase_in_use';
    }
  }
  return { expiresAt: expiry === null ? null : new Date(expiry), isOtherAccount };
}
