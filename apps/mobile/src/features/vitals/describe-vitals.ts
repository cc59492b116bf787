import { isTimeInInterval, type TimeInterval, type VitalAggregate } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { maxBy, minBy } from 'es-toolkit';

/** The lowest and highest reading. */
export function describeRange(aggregates: VitalAggregate[], unit: string): string {
  if (aggregates.length === 0) return 'No readings';
  const lowest = Math.round(Math.min(...aggregates.map(({ min }) => min)));
  const highest = Math.round(Math.max(...aggregates.map(({ max }) => max)));
  return lowest === highest ? `${lowest} ${unit}` : `Range ${lowest}–${highest} ${unit}`;
}

export function describeValueAt(aggregates: VitalAggregate[], unit: string, time: number): string {
  const aggregate = aggregates.find((candidate) => isTimeInInterval(time, candidate));
  return aggregate ? `${Math.round(aggregate.average)} ${unit} average` : 'No reading';
}

/** What a screen reader says in place of the line: its range, and when it is lowest and highest. */
export function describeLine(aggregates: VitalAggregate[], unit: string, interval: TimeInterval): string {
  const range = `${describeRange(aggregates, unit)}.`;
  const lowest = minBy(aggregates, ({ average }) => average);
  const highest = maxBy(aggregates, ({ average }) => average);
  if (!lowest || !highest || lowest.average === highest.average) return range;
  const pattern = isSameDay(interval.startTime, interval.endTime - 1) ? 'p' : 'MMMM d';
  const describePoint = ({ average, startTime }: VitalAggregate): string =>
    `${Math.round(average)} around ${format(startTime, pattern)}`;
  return `${range} Lowest average ${describePoint(lowest)}, highest ${describePoint(highest)}.`;
}
