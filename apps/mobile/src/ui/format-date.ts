import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** "just now", "5 min ago", "2 h ago", then the local date. A future time reads "just now". */
export function formatRelativeTime(date: Date, currentDate: Date): string {
  const minuteCount = differenceInMinutes(currentDate, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const hourCount = differenceInHours(currentDate, date);
  return hourCount < 24 ? `${hourCount} h ago` : formatDay(date, currentDate);
}

export function formatDay(date: Date, currentDate: Date): string {
  return format(date, isSameYear(date, currentDate) ? 'MMM d' : 'MMM d, yyyy');
}

/** "2026-11-22" gives "November 2026". */
export function formatMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM yyyy');
}
