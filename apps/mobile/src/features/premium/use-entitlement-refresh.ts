import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useCurrentDate, useIsOnline, useServices } from '../../services/index.ts';
import { useAppDispatch, useAppSelector } from '../../store/index.ts';
import { useSignedInUser } from '../account/index.ts';
import { premiumUntil } from './entitlement.ts';
import { refreshEntitlement } from './refresh-entitlement.ts';

/** Follows the store and the account: at start-up, on reconnecting, on a change of either, and at the expiry. */
export function useEntitlementRefresh(): void {
  const { purchases } = useServices();
  const dispatch = useAppDispatch();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  const expiry = useAppSelector(premiumUntil.select);
  const isExpired = expiry !== undefined && new Date(expiry) <= currentDate;

  useEffect(() => {
    const controller = new AbortController();
    const runRefresh = (): void => void dispatch(refreshEntitlement(user, controller.signal)).catch(noop);
    const unsubscribe = purchases.subscribe(runRefresh);
    // An offline store can answer that nothing is owned.
    if (isOnline) runRefresh();
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [dispatch, purchases, user, isOnline, isExpired]);
}
