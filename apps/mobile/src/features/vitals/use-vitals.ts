import type {
  AggregationStep,
  TimeInterval,
  VitalAggregate,
  VitalSample,
  VitalType,
} from '@alpha-gal/domain';
import { subDays } from 'date-fns/subDays';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Health, HealthAccess } from '../../services/health.ts';
import { useServices } from '../../services/index.ts';

/** Without a reading this recent, the app explains how to allow access. */
const LATEST_SAMPLE_DAYS = 28;

export type VitalSeries = { latestSample: VitalSample | null; aggregates: VitalAggregate[] };
export type MissingVitalsCause = Exclude<HealthAccess, 'requested'> | 'no-data' | 'failed';

export type Vitals =
  | { status: 'loading' }
  | { status: 'missing'; cause: MissingVitalsCause }
  | { status: 'ready'; series: Record<VitalType, VitalSeries> };

type Steps = Record<VitalType, AggregationStep>;

/**
 * Reads the health store when the screen gains focus and when the app returns to the foreground.
 * The values stay in component state, so that nothing can persist, sync or log them. `steps` must be a constant.
 */
export function useVitals(
  { startTime, endTime }: TimeInterval,
  steps: Steps,
): { vitals: Vitals; reloadVitals: () => void } {
  const { health, clock } = useServices();
  const [result, setResult] = useState<{ steps: Steps; vitals: Vitals } | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const reloadVitals = useCallback(() => setReloadCount(reloadCount + 1), [reloadCount]);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      void readVitals(health, { startTime, endTime }, steps, clock.getCurrentDate()).then((vitals) => {
        if (isCurrent) setResult({ steps, vitals });
      });
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') reloadVitals();
      });
      return () => {
        isCurrent = false;
        subscription.remove();
      };
    }, [health, clock, startTime, endTime, steps, reloadVitals]),
  );

  // The previous result stays on screen during a reload, unless it has the steps of another range.
  const isUsable = result !== null && (result.steps === steps || result.vitals.status === 'missing');
  return { vitals: isUsable ? result.vitals : { status: 'loading' }, reloadVitals };
}

async function readVitals(
  health: Health,
  interval: TimeInterval,
  steps: Steps,
  currentDate: Date,
): Promise<Vitals> {
  async function readSeries(type: VitalType): Promise<VitalSeries> {
    const [latestSample, aggregates] = await Promise.all([
      health.getLatestSample(type, subDays(currentDate, LATEST_SAMPLE_DAYS).getTime()),
      health.getAggregates(type, { ...interval, step: steps[type] }),
    ]);
    return { latestSample, aggregates };
  }

  try {
    const access = await health.getAccess();
    if (access !== 'requested') return { status: 'missing', cause: access };
    const [heartRate, hrv] = await Promise.all([readSeries('heartRate'), readSeries('hrv')]);
    const hasData = [heartRate, hrv].some(
      ({ latestSample, aggregates }) => latestSample || aggregates.length > 0,
    );
    return hasData
      ? { status: 'ready', series: { heartRate, hrv } }
      : { status: 'missing', cause: 'no-data' };
  } catch {
    return { status: 'missing', cause: 'failed' };
  }
}
