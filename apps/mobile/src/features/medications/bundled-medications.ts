import { EMERGENCY_MEDICATIONS, HIGH_RISK_MEDICATIONS } from '@alpha-gal/catalog';

import { createMemoryMedicationSource } from '../../services/memory-medication-source.ts';

const records = [...EMERGENCY_MEDICATIONS, ...HIGH_RISK_MEDICATIONS];

/** The emergency products and high-risk warnings, which need no connection and no quota. */
export const bundledMedicationSource = createMemoryMedicationSource(records);

export function isBundledMedication(id: string): boolean {
  return records.some(({ sourceId }) => sourceId === id);
}
