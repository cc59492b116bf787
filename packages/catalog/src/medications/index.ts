import type { MedicationRecord } from '@alpha-gal/domain';

import commonRecords from './common.json' with { type: 'json' };
import emergencyRecords from './emergency.json' with { type: 'json' };
import highRiskRecords from './high-risk.json' with { type: 'json' };

// JSON imports widen string literals; a test validates every record against the schema.
export const EMERGENCY_MEDICATIONS = emergencyRecords as MedicationRecord[];
export const HIGH_RISK_MEDICATIONS = highRiskRecords as MedicationRecord[];
export const CURATED_MEDICATIONS = [
  ...EMERGENCY_MEDICATIONS,
  ...HIGH_RISK_MEDICATIONS,
  ...(commonRecords as MedicationRecord[]),
];
