import { differenceInCalendarDays, format } from 'date-fns';

import { formatDay } from '../../../ui/index.ts';

/** "Today", "Yesterday", then "Friday, Jan 8". */
export function formatDayTitle(time: number, currentDate: Date): string {
  const daysAgo = differenceInCalendarDays(currentDate, time);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : `${format(time, 'EEEE')}, ${formatDay(new Date(time), currentDate)}`;
}
