import {
  canOpenDetail,
  countDetail,
  getRemainingDetailCount,
  type MedicationSummary,
  type SearchQuota,
} from '@alpha-gal/domain';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { useCurrentDate } from '../../../services/index.ts';
import { type AppThunk, defineSetting, type RootState, useAppSelector } from '../../../store/index.ts';
import { selectIsPremium } from '../../premium/index.ts';
import { selectIsBundled } from '../bundled-medications.ts';
import { savedMedications } from '../saved/records.ts';

export type QuotaSubject = Pick<MedicationSummary, 'sourceId' | 'isEmergency'>;

const UNUSED_QUOTA: SearchQuota = { date: '', medicationIds: [] };

export const searchQuota = defineSetting({
  name: 'search-quota',
  label: 'today’s search count',
  schema: z.object({ date: z.iso.date(), medicationIds: z.array(z.string()) }),
});

export function useRemainingDetailCount(): number {
  return getRemainingDetailCount(useAppSelector(selectQuota), useCurrentDate());
}

/** Returns whether the user may open the detail of `product` now. */
export function checkDetailAccess(product: QuotaSubject): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) =>
    isQuotaExempt(getState(), product, clock.getCurrentDate()) ||
    canOpenDetail(selectQuota(getState()), product.sourceId, clock.getCurrentDate());
}

export function recordDetailOpened(product: QuotaSubject): AppThunk {
  return (dispatch, getState, { clock }) => {
    const currentDate = clock.getCurrentDate();
    if (isQuotaExempt(getState(), product, currentDate)) return;
    // A full disk must not hide a verdict.
    attempt(() =>
      dispatch(searchQuota.save(countDetail(selectQuota(getState()), product.sourceId, currentDate))),
    );
  };
}

function isQuotaExempt(
  state: RootState,
  { sourceId, isEmergency }: QuotaSubject,
  currentDate: Date,
): boolean {
  return (
    isEmergency ||
    selectIsBundled(state, sourceId) ||
    savedMedications.selectById(state, sourceId) !== undefined ||
    selectIsPremium(state, currentDate)
  );
}

function selectQuota(state: RootState): SearchQuota {
  return searchQuota.select(state) ?? UNUSED_QUOTA;
}
