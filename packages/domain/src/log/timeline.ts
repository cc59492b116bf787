import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { uniqBy } from 'es-toolkit';

import { getLogEntries, groupEntriesByDay, type LogDay, type LogEntry, type LogRecords } from './entries.ts';
import { getDayInterval, getIntervalFraction, type TimeInterval } from './history.ts';
import type { AggregationStep, VitalType } from './vitals.ts';

/** Entries of one kind that are closer than this share of the axis would be drawn on top of each other. */
const MARKER_SLOT_COUNT = 60;

export type TimelineDayCount = 1 | 7 | 30 | 365;
export type TimeTick = { time: number; label: string };

export type Timeline = {
  dayCount: TimelineDayCount;
  interval: TimeInterval;
  entries: LogEntry[];
  days: LogDay[];
  /** The entries that the chart's lane draws. */
  markers: LogEntry[];
  ticks: TimeTick[];
};

/** Watches measure HRV only a few times a day, so its steps are longer. */
export const AGGREGATION_STEPS: Record<TimelineDayCount, Record<VitalType, AggregationStep>> = {
  1: { heartRate: { unit: 'minute', count: 20 }, hrv: { unit: 'minute', count: 120 } },
  7: { heartRate: { unit: 'minute', count: 180 }, hrv: { unit: 'minute', count: 360 } },
  30: { heartRate: { unit: 'day', count: 1 }, hrv: { unit: 'day', count: 1 } },
  365: { heartRate: { unit: 'day', count: 5 }, hrv: { unit: 'day', count: 5 } },
};

export function createTimeline(records: LogRecords, lastDate: Date, dayCount: TimelineDayCount): Timeline {
  const interval = getDayInterval(lastDate, dayCount);
  const entries = getLogEntries(records, interval);
  const markers = uniqBy(
    entries,
    ({ kind, time }) => `${kind}/${Math.floor(getIntervalFraction(time, interval) * MARKER_SLOT_COUNT)}`,
  );
  const ticks = getTimeTicks(interval, dayCount);
  return { dayCount, interval, entries, days: groupEntriesByDay(entries), markers, ticks };
}

function getTimeTicks({ startTime, endTime }: TimeInterval, dayCount: TimelineDayCount): TimeTick[] {
  const createTick = (date: Date, pattern: string): TimeTick => ({
    time: date.getTime(),
    label: format(date, pattern),
  });
  switch (dayCount) {
    case 1:
      return [0, 6, 12, 18, 24].map((hour) =>
        createTick(setHours(startTime, hour), hour === 12 ? "'Noon'" : 'h a'),
      );
    case 7:
      return eachDayOfInterval({ start: startTime, end: endTime - 1 }).map((day) =>
        createTick(setHours(day, 12), 'EEE'),
      );
    case 30:
      return [3, 11, 19, 27].map((dayIndex) =>
        createTick(setHours(addDays(startTime, dayIndex), 12), 'MMM d'),
      );
    case 365:
      return eachMonthOfInterval({ start: startTime, end: endTime - 1 })
        .filter((_month, index) => index % 2 === 1)
        .map((month) => createTick(month, 'MMM'));
  }
}
