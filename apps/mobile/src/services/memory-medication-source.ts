import {
  createMedicationSource,
  createMemoryStore,
  type MedicationRecord,
  type MedicationSource,
  resolveMedication,
} from '@alpha-gal/domain';

/** Serves a short list of records without a connection. It resolves and indexes them, so create it on first use. */
export function createMemoryMedicationSource(records: MedicationRecord[]): MedicationSource {
  return createMedicationSource(
    createMemoryStore(records.map((record) => ({ record, ingredientList: resolveMedication(record) }))),
  );
}
