import type { LogRecords, TimeInterval } from '@alpha-gal/domain';
import { millisecondsInDay } from 'date-fns/constants';

/**
 * The records within a day of `interval`, which covers every reaction's lookback period. Stored times are
 * UTC, so they are compared as text: parsing each time in years of records takes ten times as long.
 */
export function narrowLogRecords(records: LogRecords, { startTime, endTime }: TimeInterval): LogRecords {
  const start = new Date(startTime - millisecondsInDay).toISOString();
  const end = new Date(endTime + millisecondsInDay).toISOString();
  return {
    meals: records.meals.filter(({ eatenAt }) => eatenAt >= start && eatenAt < end),
    reactions: records.reactions.filter(({ onsetAt }) => onsetAt >= start && onsetAt < end),
    exposures: records.exposures.filter(({ occurredAt }) => occurredAt >= start && occurredAt < end),
  };
}
