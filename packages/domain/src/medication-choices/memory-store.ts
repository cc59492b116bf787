import { createMemoryIndex } from '../medications/search/memory-index.ts';
import type { Medication, MedicationStore } from './medication-source.ts';
import { getSubstitution } from './substitution-key.ts';
import { createSummary, type FormulationSummary } from './summary.ts';

/** A store for at most a few hundred products. Each product is a formulation of its own. */
export function createMemoryStore(medications: Medication[]): MedicationStore {
  const medicationsById = new Map(medications.map((medication) => [medication.record.sourceId, medication]));
  const findAll = (ids: string[]): Medication[] => ids.flatMap((id) => medicationsById.get(id) ?? []);

  return {
    ...createMemoryIndex(medications),
    countProducts: async () => medications.length,
    findSearchResults: async (ids) => findAll(ids).map((medication) => ({ ...medication, labelerCount: 1 })),
    findSummaries: async (ids) => findAll(ids).map(summarizeMedication),

    async findDetail(id) {
      const medication = medicationsById.get(id);
      return medication && { ...medication, equivalentProducts: [medication.record] };
    },

    async findAlternatives(id) {
      const medication = medicationsById.get(id);
      if (!medication) return undefined;
      const { key } = getSubstitution(medication.record);
      return medications
        .filter(
          (other) => other !== medication && key !== undefined && getSubstitution(other.record).key === key,
        )
        .map(summarizeMedication)
        .map((summary) => ({
          ...summary,
          labels: [{ labeler: summary.labeler, productNdc: summary.productNdc }],
        }));
    },
  };
}

function summarizeMedication({ record, ingredientList }: Medication): FormulationSummary {
  return { ...createSummary(record, ingredientList), labelerCount: 1 };
}
