import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useCurrentDate, useIsOnline } from '../../services/index.ts';
import { type AppThunk, useAppDispatch } from '../../store/index.ts';
import { refreshBundledRecords } from '../emergency/index.ts';
import { medicationApi } from './queries.ts';
import { savedMedications } from './saved/records.ts';

/** Refreshes the bundled records and the saved medications at launch, on reconnecting, and on each new day. */
export function useMedicationRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const day = useCurrentDate().toDateString();
  useEffect(() => {
    if (isOnline) void dispatch(refreshMedications());
  }, [dispatch, isOnline, day]);
}

function refreshMedications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // After a failure the last good copy stays in use, so the user has nothing to act on.
    await dispatch(refreshBundledRecords()).catch(noop);
    for (const { id } of savedMedications.selectAll(getState())) {
      await dispatch(
        medicationApi.endpoints.getMedication.initiate(id, { subscribe: false, forceRefetch: true }),
      );
    }
  };
}
