import type { MedicationRecord } from '@alpha-gal/domain';

import { buildMedicationRecord } from '../../packages/domain/test/builders.ts';
import type { MedicationSource } from '../../apps/mobile/src/services/medication-source.ts';
import { createMemoryMedicationSource } from '../../apps/mobile/src/services/memory-medication-source.ts';

/** Samples, not real products: one for each kind of verdict. */
const SAMPLE_RECORDS: MedicationRecord[] = [
  buildMedicationRecord({ sourceId: 'sample-plain', name: 'Sample plain tablet' }),
  buildMedicationRecord({
    sourceId: 'sample-gelatin',
    name: 'Sample gelatin capsule',
    form: 'CAPSULE',
    inactiveIngredientNames: ['GELATIN', 'WATER'],
  }),
  buildMedicationRecord({
    sourceId: 'sample-trace',
    name: 'Sample trace tablet',
    inactiveIngredientNames: ['MAGNESIUM STEARATE', 'LACTOSE MONOHYDRATE'],
  }),
  buildMedicationRecord({
    sourceId: 'sample-partial',
    name: 'Sample incomplete tablet',
    ingredientCompleteness: 'partial',
  }),
  buildMedicationRecord({
    sourceId: 'sample-urgent',
    name: 'Sample heparin',
    route: 'INTRAVENOUS',
    form: 'INJECTION',
    activeIngredientNames: ['HEPARIN SODIUM'],
  }),
];

export function createFakeMedicationSource(): MedicationSource {
  return createMemoryMedicationSource(SAMPLE_RECORDS);
}
