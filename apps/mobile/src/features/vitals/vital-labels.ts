import type { VitalType } from '@alpha-gal/domain';

import type { Health } from '../../services/health.ts';

export const VITAL_TYPES: VitalType[] = ['heartRate', 'hrv'];
export const VITAL_UNITS: Record<VitalType, string> = { heartRate: 'bpm', hrv: 'ms' };

export const ACCESS_INSTRUCTIONS: Record<Health['storeName'], string> = {
  'Apple Health':
    'In the Health app, tap your picture, then Apps, then Alpha-Gal Safety, and turn on both categories.',
  'Health Connect': 'In Health Connect, tap App permissions, then Alpha-Gal Safety, and allow both.',
};

export function getVitalLabel(type: VitalType, { hrvMethod }: Health): string {
  return type === 'heartRate' ? 'Heart rate' : `HRV (${hrvMethod})`;
}
