import type { MedicationRecord } from '@alpha-gal/domain';

import emergency from './emergency.json' with { type: 'json' };
import antivenoms from './high-risk/antivenoms.json' with { type: 'json' };
import highRiskDrugs from './high-risk/drugs.json' with { type: 'json' };
import surgical from './high-risk/surgical.json' with { type: 'json' };
import vaccines from './high-risk/vaccines.json' with { type: 'json' };

// JSON imports widen string literals; a test validates every record against the schema.

/** In the order of the emergency screen. */
export const EMERGENCY_MEDICATIONS = emergency as MedicationRecord[];

export const HIGH_RISK_MEDICATIONS = [
  ...highRiskDrugs,
  ...vaccines,
  ...antivenoms,
  ...surgical,
] as MedicationRecord[];
