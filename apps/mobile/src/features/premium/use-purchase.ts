import type { PremiumPeriod } from '@alpha-gal/api';
import { useState } from 'react';

import { useServices } from '../../services/index.ts';
import { useAppDispatch } from '../../store/index.ts';
import { useSignedInUser } from '../account/index.ts';
import { refreshEntitlement } from './refresh-entitlement.ts';

const MESSAGES = {
  pending: 'Your payment is waiting for approval. Premium starts as soon as it goes through.',
  cancelled: 'The purchase was cancelled, and you were not charged.',
  failed: 'The purchase didn’t go through. Check your payment method in the store, then try again.',
  unconfirmed:
    'We couldn’t confirm your subscription yet. We’ll try again, or you can tap Restore purchase later.',
  none: 'We found no active subscription for this store account.',
  'other-account':
    'This subscription belongs to another Alpha-Gal Safety account. Sign in with that one to use it.',
};

type Result = keyof typeof MESSAGES | 'active';

type PurchaseControl = {
  isBusy: boolean;
  /** Why the last attempt did not end with Premium. */
  message: string | null;
  purchasePlan: (period: PremiumPeriod) => void;
  restorePurchase: () => void;
};

export function usePurchase(onActivated: () => void): PurchaseControl {
  const { purchases, haptics } = useServices();
  const dispatch = useAppDispatch();
  const user = useSignedInUser();
  const [isBusy, setIsBusy] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  async function runAttempt(attempt: () => Promise<Result>): Promise<void> {
    setIsBusy(true);
    setMessage(null);
    const result = await attempt().catch((): Result => 'unconfirmed');
    setIsBusy(false);
    if (result !== 'active') return setMessage(MESSAGES[result]);
    haptics.playSuccess();
    onActivated();
  }

  async function requestPurchase(period: PremiumPeriod): Promise<Result> {
    const outcome = await purchases.purchase(period, user?.id ?? null).catch(() => 'failed' as const);
    if (outcome !== 'purchased') return outcome;
    const status = await dispatch(refreshEntitlement(user));
    return status === 'none' ? 'unconfirmed' : status;
  }

  async function requestRestore(): Promise<Result> {
    await purchases.restore();
    return dispatch(refreshEntitlement(user));
  }

  return {
    isBusy,
    message,
    purchasePlan: (period) => void runAttempt(() => requestPurchase(period)),
    restorePurchase: () => void runAttempt(requestRestore),
  };
}
