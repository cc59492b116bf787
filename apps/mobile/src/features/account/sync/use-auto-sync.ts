import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { type AppThunk, type Collection, useAppDispatch, useAppSelector } from '../../../store/index.ts';
import { useShowToast } from '../../../ui/index.ts';
import { healthProfile } from '../../sensitivity/index.ts';
import { currentAccount, syncProgress } from '../records.ts';
import { refreshUser } from '../session/session.ts';
import { countChanges } from './changes.ts';
import { syncRecords } from './sync-records.ts';
import { createSyncScheduler, type SyncActivity, type SyncScheduler } from './sync-scheduler.ts';

const PULL_INTERVAL_MINUTES = 5;

export type SyncControl = { activity: SyncActivity; requestSync(): void };

/** While a user is signed in: syncs at start-up, on reconnecting, after a local change, and every few minutes. */
export function useAutoSync(collections: Collection[]): SyncControl {
  const { clock, connectivity } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const account = useAppSelector(currentAccount.select);
  const signInId = account && !account.isExpired ? account.signInId : null;
  const queuedCount = useAppSelector((state) => (signInId ? countChanges(state, collections, undefined) : 0));
  const syncedAt = useAppSelector(syncProgress.select)?.syncedAt;
  const [activity, setActivity] = useState<SyncActivity>('idle');
  const schedulerRef = useRef<SyncScheduler>(null);

  const runSync = useEffectEvent(() =>
    dispatch(
      syncAccount(collections, (level) =>
        showToast({ message: `Your level is now ${level}, as in your account.` }),
      ),
    ),
  );
  const handleClockTick = useEffectEvent(() => {
    const isDue =
      !syncedAt || Math.abs(differenceInMinutes(clock.getCurrentDate(), syncedAt)) >= PULL_INTERVAL_MINUTES;
    if (isDue && activity === 'idle') schedulerRef.current?.requestSync();
  });

  useEffect(() => {
    if (signInId === null) return;
    const scheduler = createSyncScheduler(() => runSync(), setActivity);
    schedulerRef.current = scheduler;
    scheduler.requestSync();
    const unsubscribeFromClock = clock.subscribe(() => handleClockTick());
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      if (connectivity.isOnline()) scheduler.requestSync();
    });
    return () => {
      scheduler.stop();
      unsubscribeFromClock();
      unsubscribeFromConnectivity();
    };
  }, [signInId, clock, connectivity]);

  useEffect(() => {
    if (queuedCount > 0) schedulerRef.current?.requestSync();
  }, [queuedCount]);

  return { activity, requestSync: () => schedulerRef.current?.requestSync() };
}

/** A level that arrives from the account changes every verdict, so `onLevelChange` reports it. */
function syncAccount(
  collections: Collection[],
  onLevelChange: (level: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(refreshUser());
    const previousLevel = healthProfile.select(getState())?.sensitivityLevel;
    try {
      await dispatch(syncRecords(collections));
    } finally {
      const level = healthProfile.select(getState())?.sensitivityLevel;
      if (level !== undefined && level !== previousLevel) onLevelChange(level);
    }
  };
}
