import { PREMIUM_HISTORY_DAYS } from '@alpha-gal/domain';

export const DEFAULT_DAY_COUNT = 90;

export const DAY_RANGES = [
  { value: 30, label: '30 days' },
  { value: DEFAULT_DAY_COUNT, label: '90 days' },
  { value: PREMIUM_HISTORY_DAYS, label: 'Year' },
];

/** The range that a route's `dayCount` parameter names, or the default. */
export function parseDayCount(dayCount: string | undefined): number {
  return DAY_RANGES.find(({ value }) => value === Number(dayCount))?.value ?? DEFAULT_DAY_COUNT;
}
