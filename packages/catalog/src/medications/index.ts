import type { MedicationRecord } from '@alpha-gal/domain';

import allergyAndRespiratory from './common/allergy-and-respiratory.json' with { type: 'json' };
import digestive from './common/digestive.json' with { type: 'json' };
import heart from './common/heart.json' with { type: 'json' };
import hormonesAndOther from './common/hormones-and-other.json' with { type: 'json' };
import ibuprofen from './common/ibuprofen.json' with { type: 'json' };
import infection from './common/infection.json' with { type: 'json' };
import mentalHealthAndNeurology from './common/mental-health-and-neurology.json' with { type: 'json' };
import pain from './common/pain.json' with { type: 'json' };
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

const COMMON_MEDICATIONS = [
  ...allergyAndRespiratory,
  ...digestive,
  ...heart,
  ...hormonesAndOther,
  ...ibuprofen,
  ...infection,
  ...mentalHealthAndNeurology,
  ...pain,
] as MedicationRecord[];

export const CURATED_MEDICATIONS = [
  ...EMERGENCY_MEDICATIONS,
  ...HIGH_RISK_MEDICATIONS,
  ...COMMON_MEDICATIONS,
];
