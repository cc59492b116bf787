import { toLocalDay } from '../text/local-day.ts';

export const DAILY_DETAIL_LIMIT = 5;

export type SearchQuota = {
  /** The local calendar day of `medicationIds`, as yyyy-MM-dd. */
  date: string;
  medicationIds: string[];
};

export function getRemainingDetailCount(quota: SearchQuota, currentDate: Date): number {
  return Math.max(0, DAILY_DETAIL_LIMIT - getOpenedIds(quota, currentDate).length);
}

export function canOpenDetail(quota: SearchQuota, medicationId: string, currentDate: Date): boolean {
  return isDetailCounted(quota, medicationId, currentDate) || getRemainingDetailCount(quota, currentDate) > 0;
}

function isDetailCounted(quota: SearchQuota, medicationId: string, currentDate: Date): boolean {
  return getOpenedIds(quota, currentDate).includes(medicationId);
}

export function countDetail(quota: SearchQuota, medicationId: string, currentDate: Date): SearchQuota {
  return {
    date: toLocalDay(currentDate),
    medicationIds: [...new Set([...getOpenedIds(quota, currentDate), medicationId])],
  };
}

function getOpenedIds(quota: SearchQuota, currentDate: Date): string[] {
  return quota.date === toLocalDay(currentDate) ? quota.medicationIds : [];
}
