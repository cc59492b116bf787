import type { Medication } from '@alpha-gal/api';
import {
  createMemoryIndex,
  findMedications,
  type MedicationRecord,
  resolveMedication,
} from '@alpha-gal/domain';
import { once } from 'es-toolkit';

import type { MedicationSource } from './medication-source.ts';

/** Serves a short list of records without a connection. It resolves them on first use. */
export function createMemoryMedicationSource(records: MedicationRecord[]): MedicationSource {
  const getMedications = once((): Medication[] =>
    records.map((record) => ({ record, ingredientList: resolveMedication(record) })),
  );
  const getIndex = once(() => createMemoryIndex(getMedications()));

  function getMedication(id: string): Medication {
    const medication = getMedications().find(({ record }) => record.sourceId === id);
    if (!medication) throw new Error(`No record in memory has id ${id}`);
    return medication;
  }

  return {
    async searchMedications(term) {
      const { candidates, ...matches } = await findMedications(term, getIndex());
      const results = candidates.map(({ id }) => ({ ...getMedication(id), labelerCount: 1 }));
      return { ...matches, results, nextOffset: null, catalogProductCount: records.length };
    },
    async getIngredients(id) {
      const medication = getMedication(id);
      return { ...medication, equivalentProducts: [medication.record] };
    },
  };
}
