import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatDay } from '../../../ui/index.ts';

/** "Today", "Yesterday", then "Friday, Jan 8". */
export function formatDayTitle(time: number, currentDate: Date): string {
  const daysAgo = differenceInCalendarDays(currentDate, time);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : `${format(time, 'EEEE')}, ${formatDay(new Date(time), currentDate)}`;
}
