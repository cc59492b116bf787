import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { getDayInterval, PREMIUM_HISTORY_DAYS, type TimeInterval } from '../../log/history.ts';

export type ExportRange = {
  interval: TimeInterval;
  /** Sentences for the user. `interval` is valid only when both are undefined. */
  firstDayError?: string;
  lastDayError?: string;
};

/** The local days from `firstDate` to `lastDate`, both included. */
export function createExportRange(firstDate: Date, lastDate: Date, currentDate: Date): ExportRange {
  const dayCount = differenceInCalendarDays(lastDate, firstDate) + 1;
  const emptyInterval = getDayInterval(currentDate, 0);
  if (differenceInCalendarDays(currentDate, firstDate) >= PREMIUM_HISTORY_DAYS)
    return {
      interval: emptyInterval,
      firstDayError: `Choose a day within the last ${PREMIUM_HISTORY_DAYS} days.`,
    };
  if (differenceInCalendarDays(lastDate, currentDate) > 0)
    return { interval: emptyInterval, lastDayError: 'Choose today or an earlier day.' };
  if (dayCount < 1)
    return { interval: emptyInterval, lastDayError: 'The last day can’t be before the first.' };
  return { interval: getDayInterval(lastDate, dayCount) };
}

/** "Dec 12, 2026 – Jan 10, 2027" or "Jan 3 – Jan 9, 2027". */
export function formatDayInterval({ startTime, endTime }: TimeInterval): string {
  const lastTime = endTime - 1;
  if (isSameDay(startTime, lastTime)) return format(startTime, 'PP');
  return `${format(startTime, isSameYear(startTime, lastTime) ? 'MMM d' : 'PP')} – ${format(lastTime, 'PP')}`;
}

/** "Alpha-gal meals 2026-12-12 to 2027-01-10.csv". */
export function createExportFileName(
  subject: string,
  { startTime, endTime }: TimeInterval,
  extension: string,
): string {
  return `Alpha-gal ${subject} ${format(startTime, 'yyyy-MM-dd')} to ${format(endTime - 1, 'yyyy-MM-dd')}.${extension}`;
}
