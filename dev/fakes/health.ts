import { aggregateSamples, type TimeInterval, type VitalSample, type VitalType } from '@alpha-gal/domain';
import { noop, range } from 'es-toolkit';

import type { Health, HealthAccess } from '../../apps/mobile/src/services/health.ts';

const MINUTE_MS = 60_000;
const SAMPLE_INTERVALS_MS = { heartRate: 10 * MINUTE_MS, hrv: 60 * MINUTE_MS };

export type FakeHealth = Health & {
  access: HealthAccess;
  /** The reading at `time`, or null while the watch is off. */
  getValue(type: VitalType, time: number): number | null;
  getCurrentTime(): number;
};

export function createFakeHealth(): FakeHealth {
  function getSamples(type: VitalType, { startTime, endTime }: TimeInterval): VitalSample[] {
    const intervalMs = SAMPLE_INTERVALS_MS[type];
    const firstTime = Math.ceil(startTime / intervalMs) * intervalMs;
    return range(firstTime, Math.min(endTime, health.getCurrentTime()), intervalMs).flatMap((time) => {
      const value = health.getValue(type, time);
      return value === null ? [] : { time, value };
    });
  }

  const health: FakeHealth = {
    storeName: 'Apple Health',
    hrvMethod: 'SDNN',
    access: 'not-requested',
    getValue: getSampleValue,
    getCurrentTime: Date.now,
    getAccess: async () => health.access,
    async requestAccess() {
      if (health.access === 'not-requested') health.access = 'requested';
    },
    openSettings: async () => noop(),
    getLatestSample: async (type, startTime) =>
      getSamples(type, { startTime, endTime: Infinity }).at(-1) ?? null,
    getAggregates: async (type, query) => aggregateSamples(getSamples(type, query), query),
  };
  return health;
}

/** A daily rhythm with slower drifts. The watch charges at 9 each morning, and is off for 3 days in 23. */
function getSampleValue(type: VitalType, time: number): number | null {
  const date = new Date(time);
  const hour = date.getHours() + date.getMinutes() / 60;
  const day = time / (24 * 60 * MINUTE_MS);
  if (date.getHours() === 9 || Math.floor(day) % 23 < 3) return null;
  const activity =
    Math.sin(((hour - 9) / 12) * Math.PI) +
    0.3 * Math.sin(day * 61) +
    0.25 * Math.sin(day * 1.3) +
    0.3 * Math.sin(day / 19);
  return Math.round(type === 'heartRate' ? 73 + 13 * activity : 46 - 10 * activity);
}
