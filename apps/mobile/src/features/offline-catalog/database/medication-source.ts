import {
  medicationAlternativesSchema,
  medicationCodeLookupSchema,
  medicationDetailSchema,
  medicationMatchListSchema,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import { createMedicationSource, type MedicationSource } from '@alpha-gal/domain';

import { createMedicationStore } from './medication-store.ts';
import type { SelectRows } from './select-rows.ts';

/** Validates like the backend source, so that a value this app does not know fails instead of dropping a trigger. */
export function createOfflineMedicationSource(
  selectRows: SelectRows,
  productCount: number,
): MedicationSource {
  const source = createMedicationSource(createMedicationStore(selectRows, productCount));
  return {
    searchMedications: async (term, offset) =>
      medicationSearchResponseSchema.parse(await source.searchMedications(term, offset)),
    listMatches: async (term) => medicationMatchListSchema.parse(await source.listMatches(term)),
    getIngredients: async (id) => medicationDetailSchema.parse(await source.getIngredients(id)),
    listAlternatives: async (id) => medicationAlternativesSchema.parse(await source.listAlternatives(id)),
    lookUpCode: async (value) => medicationCodeLookupSchema.parse(await source.lookUpCode(value)),
  };
}
