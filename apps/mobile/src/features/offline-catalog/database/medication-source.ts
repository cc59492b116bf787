import {
  medicationAlternativesSchema,
  medicationCodeLookupSchema,
  medicationDetailSchema,
  medicationMatchListSchema,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import { createMedicationSource, type MedicationSource } from '@alpha-gal/domain';
import { once } from 'es-toolkit';
import { z } from 'zod';

import { createMedicationStore } from './medication-store.ts';
import type { SelectRows } from './select-rows.ts';

// Uncompiled, validation takes longer than the search itself.
const getSearchSchema = once(() => z.compile(medicationSearchResponseSchema));
const getMatchListSchema = once(() => z.compile(medicationMatchListSchema));
const getAlternativesSchema = once(() => z.compile(medicationAlternativesSchema));

/** Validates like the backend source, so that a value this app does not know fails instead of dropping a trigger. */
export function createOfflineMedicationSource(
  selectRows: SelectRows,
  productCount: number,
): MedicationSource {
  const source = createMedicationSource(createMedicationStore(selectRows, productCount));
  return {
    searchMedications: async (term, offset) =>
      getSearchSchema().parse(await source.searchMedications(term, offset)),
    listMatches: async (term) => getMatchListSchema().parse(await source.listMatches(term)),
    getIngredients: async (id) => medicationDetailSchema.parse(await source.getIngredients(id)),
    listAlternatives: async (id) => getAlternativesSchema().parse(await source.listAlternatives(id)),
    lookUpCode: async (value) => medicationCodeLookupSchema.parse(await source.lookUpCode(value)),
  };
}
