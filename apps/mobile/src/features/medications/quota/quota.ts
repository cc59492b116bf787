import {
  canOpenDetail,
  countDetail,
  getRemainingDetailCount,
  isEmergencyProduct,
  type MedicationRecord,
  type SearchQuota,
} from '@alpha-gal/domain';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { useCurrentDate } from '../../../services/index.ts';
import { type AppThunk, defineSetting, type RootState, useAppSelector } from '../../../store/index.ts';
import { selectIsPremium } from '../../premium/index.ts';
import { isBundledMedication } from '../bundled-medications.ts';

const UNUSED_QUOTA: SearchQuota = { date: '', medicationIds: [] };

export const searchQuota = defineSetting({
  name: 'search-quota',
  label: 'today’s search count',
  schema: z.object({ date: z.iso.date(), medicationIds: z.array(z.string()) }),
});

export function useRemainingDetailCount(): number {
  return getRemainingDetailCount(useAppSelector(selectQuota), useCurrentDate());
}

/** Returns whether the user may open the detail of `record` now. */
export function checkDetailAccess(record: MedicationRecord): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) =>
    isQuotaExempt(record) ||
    selectIsPremium(getState(), clock.getCurrentDate()) ||
    canOpenDetail(selectQuota(getState()), record.sourceId, clock.getCurrentDate());
}

export function recordDetailOpened(record: MedicationRecord): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (isQuotaExempt(record) || selectIsPremium(getState(), clock.getCurrentDate())) return;
    // A full disk must not hide a verdict.
    attempt(() =>
      dispatch(
        searchQuota.save(countDetail(selectQuota(getState()), record.sourceId, clock.getCurrentDate())),
      ),
    );
  };
}

function isQuotaExempt(record: MedicationRecord): boolean {
  return isEmergencyProduct(record) || isBundledMedication(record.sourceId);
}

function selectQuota(state: RootState): SearchQuota {
  return searchQuota.select(state) ?? UNUSED_QUOTA;
}
