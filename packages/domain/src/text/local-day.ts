import { format } from 'date-fns';

export function toLocalDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
