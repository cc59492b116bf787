import { millisecondsInHour } from 'date-fns/constants';

import { getLogEntries, type LogEntry, type LogRecords } from './entries.ts';
import { isTimeInInterval, type TimeInterval } from './history.ts';

export const LOOKBACK_HOURS = 12;
/** https://alphagalinformation.org/symptoms/ gives this as the typical delay after eating. */
export const TYPICAL_DELAY_HOURS = { min: 2, max: 8 };

export type PrecedingEntry = { entry: LogEntry; delayMs: number; isTypicalDelay: boolean };

/** The meals and exposures of the 12 elapsed hours up to `onsetTime`, newest first. */
export function findPrecedingEntries(records: LogRecords, onsetTime: number): PrecedingEntry[] {
  const typicalInterval = getTypicalDelayInterval(onsetTime);
  return getLogEntries({ ...records, reactions: [] }, getIntervalBefore(onsetTime, 0, LOOKBACK_HOURS)).map(
    (entry) => ({
      entry,
      delayMs: onsetTime - entry.time,
      isTypicalDelay: isTimeInInterval(entry.time, typicalInterval),
    }),
  );
}

export function getTypicalDelayInterval(onsetTime: number): TimeInterval {
  return getIntervalBefore(onsetTime, TYPICAL_DELAY_HOURS.min, TYPICAL_DELAY_HOURS.max);
}

/** Includes both limits. */
function getIntervalBefore(time: number, minHours: number, maxHours: number): TimeInterval {
  return {
    startTime: time - maxHours * millisecondsInHour,
    endTime: time - minHours * millisecondsInHour + 1,
  };
}
