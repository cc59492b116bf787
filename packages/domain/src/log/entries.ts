import { startOfDay } from 'date-fns/startOfDay';

import { isTimeInInterval, type TimeInterval } from './history.ts';
import type { LoggedExposure, Meal, Reaction } from './types.ts';

export type LogRecords = { meals: Meal[]; reactions: Reaction[]; exposures: LoggedExposure[] };

export type LogEntry =
  | { kind: 'meal'; time: number; record: Meal }
  | { kind: 'reaction'; time: number; record: Reaction }
  | { kind: 'exposure'; time: number; record: LoggedExposure };

export type LogDay = { startTime: number; entries: LogEntry[] };

/** Returns the entries in `interval`, newest first. */
export function getLogEntries(
  { meals, reactions, exposures }: LogRecords,
  interval: TimeInterval,
): LogEntry[] {
  const entries: LogEntry[] = [];
  for (const record of meals) {
    const time = Date.parse(record.eatenAt);
    if (isTimeInInterval(time, interval)) entries.push({ kind: 'meal', time, record });
  }
  for (const record of reactions) {
    const time = Date.parse(record.onsetAt);
    if (isTimeInInterval(time, interval)) entries.push({ kind: 'reaction', time, record });
  }
  for (const record of exposures) {
    const time = Date.parse(record.occurredAt);
    if (isTimeInInterval(time, interval)) entries.push({ kind: 'exposure', time, record });
  }
  return entries.sort((left, right) => right.time - left.time);
}

export function countEntriesBefore({ meals, reactions, exposures }: LogRecords, time: number): number {
  const isEarlier = (isoTime: string): boolean => Date.parse(isoTime) < time;
  return (
    meals.filter(({ eatenAt }) => isEarlier(eatenAt)).length +
    reactions.filter(({ onsetAt }) => isEarlier(onsetAt)).length +
    exposures.filter(({ occurredAt }) => isEarlier(occurredAt)).length
  );
}

/** Groups `entries`, which must be sorted newest first, by local calendar day. */
export function groupEntriesByDay(entries: LogEntry[]): LogDay[] {
  const days: LogDay[] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    if (day && entry.time >= day.startTime) day.entries.push(entry);
    else days.push({ startTime: startOfDay(entry.time).getTime(), entries: [entry] });
  }
  return days;
}
