import type { AggregationStep, VitalAggregate, VitalSample, VitalType } from '@alpha-gal/domain';
import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';

import type { Health, HealthAccess } from '../services/health.ts';

const HEALTH_APP_URL = 'x-apple-health://';

/** Implemented in modules/vitals. */
type VitalsModule = {
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<void>;
  getLatestSample(type: VitalType, earliestTime: number): Promise<VitalSample | null>;
  getAggregates(
    type: VitalType,
    startTime: number,
    endTime: number,
    stepUnit: AggregationStep['unit'],
    stepCount: number,
  ): Promise<VitalAggregate[]>;
};

export function createHealthKit(): Health {
  const vitals = requireNativeModule<VitalsModule>('Vitals');
  return {
    storeName: 'Apple Health',
    hrvMethod: 'SDNN',
    getAccess: () => vitals.getAccess(),
    requestAccess: () => vitals.requestAccess(),
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    getLatestSample: (type, earliestTime) => vitals.getLatestSample(type, earliestTime),
    getAggregates: (type, { startTime, endTime, step }) =>
      vitals.getAggregates(type, startTime, endTime, step.unit, step.count),
  };
}
