import type { MedicationRecord } from '@alpha-gal/domain';

import { EMERGENCY_MEDICATIONS, HIGH_RISK_MEDICATIONS } from './bundled.ts';
import allergyAndRespiratory from './common/allergy-and-respiratory.json' with { type: 'json' };
import digestive from './common/digestive.json' with { type: 'json' };
import heart from './common/heart.json' with { type: 'json' };
import hormonesAndOther from './common/hormones-and-other.json' with { type: 'json' };
import ibuprofen from './common/ibuprofen.json' with { type: 'json' };
import infection from './common/infection.json' with { type: 'json' };
import mentalHealthAndNeurology from './common/mental-health-and-neurology.json' with { type: 'json' };
import pain from './common/pain.json' with { type: 'json' };

// JSON imports widen string literals; a test validates every record against the schema.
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
