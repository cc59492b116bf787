import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { round } from 'es-toolkit';

import { getLogEntries, type LogEntry } from '../../log/entries.ts';
import type { VitalAggregate } from '../../log/vitals.ts';
import { describeReactionFields, formatTriggerNames } from './describe-records.ts';
import { type CsvCell, formatCsv } from './format-csv.ts';
import type { ExportContent } from './types.ts';

export type CsvTable = 'meals' | 'exposures' | 'symptoms' | 'vitals';

const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_HEADERS = ['Date', 'Time', 'UTC offset (hours)'];

const ROW_BUILDERS: Record<CsvTable, (content: ExportContent) => CsvCell[][]> = {
  meals: createMealRows,
  exposures: createExposureRows,
  symptoms: createSymptomRows,
  vitals: createVitalRows,
};

/** A header row, then the rows of the interval, oldest first. */
export function formatCsvTable(table: CsvTable, content: ExportContent): string {
  return formatCsv(ROW_BUILDERS[table](content));
}

function createMealRows(content: ExportContent): CsvCell[][] {
  const { labels } = content;
  const rows = getEntriesOldestFirst(content)
    .filter((entry) => entry.kind === 'meal')
    .flatMap(({ time, record }) => {
      const timeCells = createTimeCells(time);
      return record.items.map((item) => [
        ...timeCells,
        item.name,
        labels.buckets[item.bucketShown],
        formatTriggerNames({ items: [item] }),
        item.restaurantName ?? null,
        labels.methods[record.method],
        record.notes,
        record.symptomNote,
      ]);
    });
  const headers = [
    'Item',
    'Rating at own level',
    'Possible triggers',
    'Restaurant',
    'Logged by',
    'Notes',
    'Symptom note',
  ];
  return [[...TIME_HEADERS, ...headers], ...rows];
}

function createExposureRows(content: ExportContent): CsvCell[][] {
  const rows = getEntriesOldestFirst(content)
    .filter((entry) => entry.kind === 'exposure')
    .map(({ time, record }) => [
      ...createTimeCells(time),
      content.labels.exposures[record.kind],
      record.name,
      record.notes,
    ]);
  return [[...TIME_HEADERS, 'Kind', 'Name', 'Notes'], ...rows];
}

function createSymptomRows(content: ExportContent): CsvCell[][] {
  const rows = getEntriesOldestFirst(content)
    .filter((entry) => entry.kind === 'reaction')
    .map(({ time, record }) => {
      const { symptoms, severity, treatments, doseTimes, cofactors } = describeReactionFields(
        record,
        content.labels,
      );
      return [...createTimeCells(time), symptoms, severity, treatments, doseTimes, cofactors, record.notes];
    });
  const headers = ['Symptoms', 'Severity', 'Treatment', 'Epinephrine given at', 'Cofactors', 'Notes'];
  return [[...TIME_HEADERS, ...headers], ...rows];
}

/** A day without readings has empty cells. */
function createVitalRows({ interval, vitals }: ExportContent): CsvCell[][] {
  if (!vitals) throw new Error('content.vitals must not be null for the vitals table');
  const heartRateByDate = indexByDate(vitals.aggregates.heartRate);
  const hrvByDate = indexByDate(vitals.aggregates.hrv);
  const rows = eachDayOfInterval({ start: interval.startTime, end: interval.endTime - 1 }).map((day) => {
    const date = lightFormat(day, DATE_PATTERN);
    return [date, ...createVitalCells(heartRateByDate.get(date)), ...createVitalCells(hrvByDate.get(date))];
  });
  const statistics = ['average', 'minimum', 'maximum'];
  const headers = [
    'Date',
    ...statistics.map((statistic) => `Heart rate ${statistic} (bpm)`),
    ...statistics.map((statistic) => `HRV ${vitals.hrvMethod} ${statistic} (ms)`),
  ];
  return [headers, ...rows];
}

function indexByDate(aggregates: VitalAggregate[]): Map<string, VitalAggregate> {
  return new Map(aggregates.map((aggregate) => [lightFormat(aggregate.startTime, DATE_PATTERN), aggregate]));
}

function createVitalCells(aggregate: VitalAggregate | undefined): CsvCell[] {
  if (!aggregate) return [null, null, null];
  return [aggregate.average, aggregate.min, aggregate.max].map((value) => round(value, 1));
}

function getEntriesOldestFirst({ records, interval }: ExportContent): LogEntry[] {
  return getLogEntries(records, interval).reverse();
}

function createTimeCells(time: number): CsvCell[] {
  const date = new Date(time);
  return [lightFormat(date, DATE_PATTERN), lightFormat(date, 'HH:mm'), -date.getTimezoneOffset() / 60];
}
