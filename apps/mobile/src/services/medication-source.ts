import {
  medicationAlternativesSchema,
  medicationCodeLookupSchema,
  medicationDetailSchema,
  medicationMatchListSchema,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import type { MedicationSource } from '@alpha-gal/domain';
import type { AxiosInstance } from 'axios';

export type { MedicationSource };

/** A list of all matches can be a few megabytes, which a weak signal cannot deliver in the default timeout. */
const MATCH_LIST_TIMEOUT_MS = 20_000;

export function createBackendMedicationSource(http: AxiosInstance): MedicationSource {
  return {
    async searchMedications(term, offset) {
      const response = await http.get('/medications', { params: { term, offset } });
      return medicationSearchResponseSchema.parse(response.data);
    },
    async listMatches(term) {
      const response = await http.get('/medications/matches', {
        params: { term },
        timeout: MATCH_LIST_TIMEOUT_MS,
      });
      return medicationMatchListSchema.parse(response.data);
    },
    async getIngredients(id) {
      const response = await http.get(`/medications/${encodeURIComponent(id)}`);
      return medicationDetailSchema.parse(response.data);
    },
    async listAlternatives(id) {
      const response = await http.get(`/medications/${encodeURIComponent(id)}/alternatives`);
      return medicationAlternativesSchema.parse(response.data);
    },
    async lookUpCode(value) {
      const response = await http.get(`/medications/codes/${encodeURIComponent(value)}`);
      return medicationCodeLookupSchema.parse(response.data);
    },
  };
}
