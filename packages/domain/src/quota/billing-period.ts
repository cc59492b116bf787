import { addMonths } from 'date-fns/addMonths';

/** Returns the end of the billing period that `currentDate` falls in. */
export function getPeriodEnd(purchaseDate: Date, monthsPerPeriod: number, currentDate: Date): Date {
  let monthCount = monthsPerPeriod;
  while (addMonths(purchaseDate, monthCount) <= currentDate) monthCount += monthsPerPeriod;
  return addMonths(purchaseDate, monthCount);
}
