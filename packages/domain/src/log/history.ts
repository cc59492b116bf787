import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const FREE_HISTORY_DAYS = 30;
export const PREMIUM_HISTORY_DAYS = 365;

/** Milliseconds since the epoch; `endTime` is exclusive. */
export type TimeInterval = { startTime: number; endTime: number };

/** The `dayCount` local calendar days that end with the day of `lastDate`. A day can last 23 or 25 hours. */
export function getDayInterval(lastDate: Date, dayCount: number): TimeInterval {
  return {
    startTime: startOfDay(subDays(lastDate, dayCount - 1)).getTime(),
    endTime: startOfDay(addDays(lastDate, 1)).getTime(),
  };
}

/** The days that the user's tier shows. Older entries stay stored. */
export function getHistoryInterval(currentDate: Date, isPremium: boolean): TimeInterval {
  return getDayInterval(currentDate, isPremium ? PREMIUM_HISTORY_DAYS : FREE_HISTORY_DAYS);
}

export function isTimeInInterval(time: number, { startTime, endTime }: TimeInterval): boolean {
  return time >= startTime && time < endTime;
}

/** 0 at the start of `interval` and 1 at its end. */
export function getIntervalFraction(time: number, { startTime, endTime }: TimeInterval): number {
  return (time - startTime) / (endTime - startTime);
}
