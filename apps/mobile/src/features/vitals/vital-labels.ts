import type { VitalType } from '@alpha-gal/domain';

import type { Health } from '../../services/health.ts';

export const VITAL_TYPES: VitalType[] = ['heartRate', 'hrv'];
export const VITAL_UNITS: Record<VitalType, string> = { heartRate: 'bpm', hrv: 'ms' };

export function getVitalLabel(type: VitalType, { hrvMethod }: Health): string {
  return type === 'heartRate' ? 'Heart rate' : `HRV (${hrvMethod})`;
}
