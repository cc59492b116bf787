import {
  type AggregateQuery,
  aggregateSamples,
  getDayInterval,
  type TimeInterval,
  type VitalAggregate,
  type VitalSample,
  type VitalType,
} from '@alpha-gal/domain';
import { maxBy } from 'es-toolkit';
import * as HealthConnect from 'react-native-health-connect';

import type { Health } from '../services/health.ts';

const RECORD_TYPES = { heartRate: 'HeartRate', hrv: 'HeartRateVariabilityRmssd' } as const;
const MAX_PAGE_SIZE = 5000;
/** Reads reach this far back without the history permission, whose state the library does not report. */
const DEFAULT_HISTORY_DAYS = 30;

export function createHealthConnect(): Health {
  // Health Connect lists granted permissions only, so a refusal is known just for this launch.
  let hasRequestedAccess = false;
  return {
    storeName: 'Health Connect',
    hrvMethod: 'RMSSD',

    async getAccess() {
      const status = await HealthConnect.getSdkStatus();
      if (status !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
      if ((await isGranted('heartRate')) || (await isGranted('hrv'))) return 'requested';
      return hasRequestedAccess ? 'denied' : 'not-requested';
    },

    async requestAccess() {
      await HealthConnect.initialize();
      await HealthConnect.requestPermission([
        { accessType: 'read', recordType: RECORD_TYPES.heartRate },
        { accessType: 'read', recordType: RECORD_TYPES.hrv },
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      hasRequestedAccess = true;
    },

    openSettings: async () => HealthConnect.openHealthConnectSettings(),

    async getLatestSample(type, earliestTime) {
      if (!(await isGranted(type))) return null;
      const options: HealthConnect.ReadRecordsOptions = {
        timeRangeFilter: { operator: 'after', startTime: new Date(earliestTime).toISOString() },
        ascendingOrder: false,
        pageSize: 1,
      };
      const samples =
        type === 'heartRate'
          ? (await HealthConnect.readRecords(RECORD_TYPES.heartRate, options)).records.flatMap(
              getHeartRateSamples,
            )
          : (await HealthConnect.readRecords(RECORD_TYPES.hrv, options)).records.map(getHrvSample);
      return maxBy(samples, ({ time }) => time) ?? null;
    },

    async getAggregates(type, query) {
      if (!(await isGranted(type))) return [];
      const readAggregates = type === 'heartRate' ? readHeartRateAggregates : readHrvAggregates;
      try {
        return await readAggregates(query);
      } catch (error) {
        const { startTime } = getDayInterval(new Date(), DEFAULT_HISTORY_DAYS);
        if (query.startTime >= startTime) throw error;
        return query.endTime > startTime ? readAggregates({ ...query, startTime }) : [];
      }
    },
  };
}

async function isGranted(type: VitalType): Promise<boolean> {
  // Every other call rejects before this one, and an export reads without calling `getAccess`.
  await HealthConnect.initialize();
  const permissions = await HealthConnect.getGrantedPermissions();
  return permissions.some(({ recordType }) => recordType === RECORD_TYPES[type]);
}

async function readHeartRateAggregates(query: AggregateQuery): Promise<VitalAggregate[]> {
  const request = { recordType: RECORD_TYPES.heartRate, timeRangeFilter: createTimeRangeFilter(query) };
  const { unit, count: length } = query.step;
  const groups = await (unit === 'day'
    ? HealthConnect.aggregateGroupByPeriod({ ...request, timeRangeSlicer: { period: 'DAYS', length } })
    : HealthConnect.aggregateGroupByDuration({
        ...request,
        timeRangeSlicer: { duration: 'MINUTES', length },
      }));
  // The library reports an empty step as an average of 0. Period limits have no offset, and parse as local time.
  return groups
    .filter(({ result }) => result.MEASUREMENTS_COUNT > 0)
    .map(({ startTime, endTime, result }) => ({
      startTime: Date.parse(startTime),
      endTime: Date.parse(endTime),
      average: result.BPM_AVG,
      min: result.BPM_MIN,
      max: result.BPM_MAX,
    }));
}

/** Health Connect has no aggregate for HRV. */
async function readHrvAggregates(query: AggregateQuery): Promise<VitalAggregate[]> {
  const samples: VitalSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords(RECORD_TYPES.hrv, {
      timeRangeFilter: createTimeRangeFilter(query),
      pageSize: MAX_PAGE_SIZE,
      pageToken,
    });
    samples.push(...page.records.map(getHrvSample));
    // Before Android 14, the last page's token is an empty string.
    pageToken = page.pageToken;
  } while (pageToken);
  return aggregateSamples(samples, query);
}

function getHeartRateSamples({ samples }: HealthConnect.RecordResult<'HeartRate'>): VitalSample[] {
  return samples.map(({ time, beatsPerMinute }) => ({ time: Date.parse(time), value: beatsPerMinute }));
}

function getHrvSample(record: HealthConnect.RecordResult<'HeartRateVariabilityRmssd'>): VitalSample {
  return { time: Date.parse(record.time), value: record.heartRateVariabilityMillis };
}

function createTimeRangeFilter(interval: TimeInterval): HealthConnect.ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(interval.startTime).toISOString(),
    endTime: new Date(interval.endTime).toISOString(),
  };
}
