import { format } from 'date-fns/format';

export function toLocalDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
